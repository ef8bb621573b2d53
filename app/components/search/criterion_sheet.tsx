import {useIntl} from 'react-intl';

import {ButtonRow} from '../button_row';
import {FormSheet} from '../sheet/form_sheet';

import type {SearchCriteria} from '@typings/api';
import type {ReactNode} from 'react';

/** The props of a sheet that edits one criterion. `onApply` receives the changed fields only. */
export type CriterionEditorProps = {
    title: string;
    criteria: SearchCriteria;
    onApply: (changes: SearchCriteria) => void;
    onClose: () => void;
};

type Props = {
    title: string;
    hasTypedChanges?: boolean;
    onSubmit: () => void;
    onClear: () => void;
    onClose: () => void;
    children: ReactNode;
};

export function CriterionSheet({title, hasTypedChanges = false, onSubmit, onClear, onClose, children}: Props) {
    const intl = useIntl();
    return (
        <FormSheet
            title={title}
            hasChanges={hasTypedChanges}
            onClose={onClose}
        >
            {children}
            <ButtonRow buttons={[{
                label: intl.formatMessage({id: 'search.criterion.clear', defaultMessage: 'Clear'}),
                variant: 'tinted',
                onPress: onClear,
            }, {
                label: intl.formatMessage({id: 'search.criterion.apply', defaultMessage: 'Apply'}),
                onPress: onSubmit,
                testID: 'criterion_sheet.apply.button',
            }]}
            />
        </FormSheet>
    );
}
