import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '@components/app_text';
import {OptionRow} from '@components/option_row';
import {Caption} from '@components/secondary_text';
import {createStylesHook} from '@context/theme';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {formatFieldValue} from '@utils/format';

import {Hint} from './hint';

import type {FieldValue} from '@contract/field-values';
import type {FieldDefinition, FieldProposal} from '@typings/api';

type Props = {
    field: FieldDefinition;
    proposal: FieldProposal;
    currentValue: FieldValue | undefined;
    isSelectable: boolean;
    isChecked: boolean;
    onToggle: () => void;
};

const messages = defineMessages({
    current: {id: 'ai.proposal.current', defaultMessage: 'Current value: {value}'},
    unchanged: {id: 'ai.proposal.unchanged', defaultMessage: 'Matches the current value'},
    locked: {id: 'ai.proposal.locked', defaultMessage: 'Differs from the current value, which you cannot change'},
});

const useStyles = createStylesHook((theme) => ({
    fixedValue: {paddingVertical: 8},
    source: {paddingLeft: 8, borderLeftWidth: 2, borderLeftColor: theme.disabled},
}));

export function ProposalRow({field, proposal, currentValue, isSelectable, isChecked, onToggle}: Props) {
    const {value, source} = proposal;
    const intl = useIntl();
    const styles = useStyles();
    const label = `${field.label}: ${formatFieldValue(intl, field.dataType, value)}`;
    const currentText = currentValue === undefined ? '—' : formatFieldValue(intl, field.dataType, currentValue);

    return (
        <View>
            {isSelectable ? (
                <OptionRow
                    role='checkbox'
                    label={label}
                    description={intl.formatMessage(messages.current, {value: currentText})}
                    isChecked={isChecked}
                    onPress={onToggle}
                />
            ) : (
                <View style={styles.fixedValue}>
                    <AppText>{label}</AppText>
                    <Hint message={value === currentValue ? messages.unchanged : messages.locked}/>
                </View>
            )}
            {source && (
                <View style={styles.source}>
                    <Caption>
                        {`${intl.formatMessage(commonMessages.page, {pageNumber: source.pageNumber})}: ${source.text}`}
                    </Caption>
                </View>
            )}
        </View>
    );
}
