import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {Tag} from '@components/tag';
import {formatDateTime} from '@utils/format';

import {formatEventDetails, formatEventTitle} from '../../format_event';
import {taskMessages} from '../task/task_messages';

import {TimelineStep, type StepKind} from './timeline_step';

import type {MovementEvent} from '@typings/api';

type Props = {
    event: MovementEvent;
    isLast: boolean;
};

// Forward must never look like an approval, so it has no check mark.
const STEP_KINDS: Partial<Record<MovementEvent['action'], StepKind>> = {
    rejected: 'rejected',
    forwarded: 'forwarded',
    withdrawn: 'withdrawn',
    supplemented: 'changed',
    updated: 'changed',
};

export function EventStep({event, isLast}: Props) {
    const intl = useIntl();
    const {action, actorName, onBehalfOf, at, note} = event;
    const details = formatEventDetails(intl, event);
    const actor = onBehalfOf ? intl.formatMessage(
        {id: 'timeline.on_behalf_of', defaultMessage: '{actorName} on behalf of {principalName}'},
        {actorName, principalName: onBehalfOf.displayName},
    ) : actorName;

    return (
        <TimelineStep
            kind={STEP_KINDS[action] ?? 'past'}
            title={formatEventTitle(intl, event)}
            caption={`${actor} · ${formatDateTime(intl, at)}`}
            isLast={isLast}
        >
            {event.isChangedAfterApproval && (
                <Tag
                    tone='warning'
                    label={intl.formatMessage(taskMessages.changedAfterApproval)}
                />
            )}
            {details.length > 0 && <AppText size='small'>{details.join('\n')}</AppText>}
            {note !== null && <AppText size='small'>{note}</AppText>}
        </TimelineStep>
    );
}
