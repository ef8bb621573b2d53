import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {defineMessages} from '@i18n/define_messages';
import {formatDateTime} from '@utils/format';

import {TimelineStep} from './timeline_step';

import type {MovementEvent} from '@typings/api';

type Props = {
    event: MovementEvent;
    isLast: boolean;
};

const actionMessages = defineMessages({
    created: {id: 'timeline.created', defaultMessage: 'Created'},
    approved: {id: 'timeline.approved', defaultMessage: 'Approved: {stageName}'},
    rejected: {id: 'timeline.rejected', defaultMessage: 'Rejected: {stageName}'},
    supplemented: {id: 'timeline.supplemented', defaultMessage: 'Supplemented'},
    forwarded: {id: 'timeline.forwarded', defaultMessage: 'Forwarded'},
    moved: {id: 'timeline.moved', defaultMessage: 'Moved'},
    updated: {id: 'timeline.updated', defaultMessage: 'Edited'},
    submitted: {id: 'timeline.submitted', defaultMessage: 'Submitted'},
    withdrawn: {id: 'timeline.withdrawn', defaultMessage: 'Withdrawn'},
    archived: {id: 'timeline.archived', defaultMessage: 'Archived'},
    restored: {id: 'timeline.restored', defaultMessage: 'Restored'},
    reassigned: {id: 'timeline.reassigned', defaultMessage: 'Reassigned'},
});

export function EventStep({event: {action, stageName, actorName, onBehalfOf, at, note}, isLast}: Props) {
    const intl = useIntl();
    const actor = onBehalfOf ? intl.formatMessage(
        {id: 'timeline.on_behalf_of', defaultMessage: '{actorName} on behalf of {principalName}'},
        {actorName, principalName: onBehalfOf.displayName},
    ) : actorName;

    return (
        <TimelineStep
            kind={action === 'rejected' ? 'rejected' : 'past'}
            title={intl.formatMessage(actionMessages[action], {stageName})}
            caption={`${actor} · ${formatDateTime(intl, at)}`}
            isLast={isLast}
        >
            {note !== null && <AppText size='small'>{note}</AppText>}
        </TimelineStep>
    );
}
