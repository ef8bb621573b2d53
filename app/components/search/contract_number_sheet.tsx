import {useState} from 'react';

import {MAX_SEARCH_QUERY_LENGTH} from '@contract/limits';

import {TextField} from '../form/text_field';

import {CriterionSheet, type CriterionEditorProps} from './criterion_sheet';

export function ContractNumberSheet({criteria: {contractNumber = ''}, onApply, ...sheetProps}: CriterionEditorProps) {
    const [text, setText] = useState(contractNumber);
    const submitText = () => onApply({contractNumber: text.trim() || undefined});

    return (
        <CriterionSheet
            {...sheetProps}
            hasTypedChanges={text !== contractNumber}
            onSubmit={submitText}
            onClear={() => onApply({contractNumber: undefined})}
        >
            <TextField
                label={sheetProps.title}
                value={text}
                maxLength={MAX_SEARCH_QUERY_LENGTH}
                autoCapitalize='characters'
                autoCorrect={false}
                returnKeyType='done'
                onChangeText={setText}
                onSubmitEditing={submitText}
                testID='criterion_sheet.contract_number.input'
            />
        </CriterionSheet>
    );
}
