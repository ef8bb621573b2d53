import {IconTile} from '../icon_tile';

import type {Notification} from '@typings/api';
import type {ComponentProps} from 'react';

type Props = {
    event: Notification['event'];
};

const SUCCESS_COLORS = {color: 'text', backgroundColor: 'successTint'} as const;
const WARNING_COLORS = {color: 'text', backgroundColor: 'warningTint'} as const;
const ERROR_COLORS = {color: 'error', backgroundColor: 'errorTint'} as const;
const NEUTRAL_COLORS = {color: 'secondaryText', backgroundColor: 'chip'} as const;

const TILES_BY_EVENT: Record<Notification['event'], ComponentProps<typeof IconTile>> = {
    assigned: {icon: 'inbox'},
    due_soon: {icon: 'clock-outline', ...WARNING_COLORS},
    overdue: {icon: 'clock-outline', ...ERROR_COLORS},
    stage_approved: {icon: 'check', ...SUCCESS_COLORS},
    approved: {icon: 'check-circle-outline', ...SUCCESS_COLORS},
    rejected: {icon: 'close-circle-outline', ...ERROR_COLORS},
    submitted: {icon: 'send-outline', ...NEUTRAL_COLORS},
    withdrawn: {icon: 'reply-outline', ...NEUTRAL_COLORS},
    archived: {icon: 'archive-outline', ...NEUTRAL_COLORS},
    restored: {icon: 'archive-arrow-up-outline', ...NEUTRAL_COLORS},
    changed_after_approval: {icon: 'pencil-outline', ...WARNING_COLORS},
    commented: {icon: 'message-text-outline'},
    message_posted: {icon: 'forum-outline'},
};

export function NotificationIcon({event}: Props) {
    return <IconTile {...TILES_BY_EVENT[event]}/>;
}
