import {useIntl} from 'react-intl';

import {Notice} from '@components/notice';

import {taskMessages} from './task_messages';

import type {MovementEvent} from '@typings/api';

type Props = {
    events: MovementEvent[];
};

/** Names the approvals since the last submission that no longer cover the document's content. */
export function ChangedApprovalsNotice({events}: Props) {
    const intl = useIntl();
    const currentEvents = events.slice(events.map(({action}) => action).lastIndexOf('submitted') + 1);
    const approvals = currentEvents.filter(({isChangedAfterApproval}) => isChangedAfterApproval);

    return approvals.length > 0 && (
        <Notice
            tone='warning'
            title={intl.formatMessage(taskMessages.changedAfterApproval)}
            text={approvals.map(({stageName, actorName}) => `${stageName} · ${actorName}`).join('\n')}
        />
    );
}
