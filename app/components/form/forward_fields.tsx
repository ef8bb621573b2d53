import {useIntl} from 'react-intl';

import {defineMessages} from '@i18n/define_messages';

import {SelectField} from './select_field';

import type {ForwardTarget} from '@typings/api';
import type {ForwardChoice} from '@utils/forward_choice';

type Props = {
    targets: ForwardTarget[];

    /** A result of `resolveForwardChoice`. */
    choice: ForwardChoice;
    isValidated: boolean;
    onChange: (choice: ForwardChoice) => void;
};

const messages = defineMessages({
    stage: {id: 'forward.stage', defaultMessage: 'Next stage'},
    stageRequired: {id: 'forward.stage_required', defaultMessage: 'Choose a stage.'},
    assignee: {id: 'forward.assignee', defaultMessage: 'Assignee'},
    assigneeRequired: {id: 'forward.assignee_required', defaultMessage: 'Choose an assignee.'},
});

export function ForwardFields({targets, choice: {stageId, assigneeId}, isValidated, onChange}: Props) {
    const intl = useIntl();
    const selectedTarget = targets.find((target) => target.stageId === stageId);

    return (
        <>
            <SelectField
                label={intl.formatMessage(messages.stage)}
                options={targets.map((target) => ({value: target.stageId, label: target.stageName}))}
                value={stageId}
                error={isValidated && !stageId ? intl.formatMessage(messages.stageRequired) : undefined}
                onChange={(value) => onChange({stageId: value})}
                testID='forward.stage.select'
            />
            {selectedTarget && (
                <SelectField
                    label={intl.formatMessage(messages.assignee)}
                    options={selectedTarget.assignees.map(({id, displayName}) => ({value: id, label: displayName}))}
                    value={assigneeId}
                    error={isValidated && !assigneeId ? intl.formatMessage(messages.assigneeRequired) : undefined}
                    onChange={(value) => onChange({stageId, assigneeId: value})}
                    testID='forward.assignee.select'
                />
            )}
        </>
    );
}
