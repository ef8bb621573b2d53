import {useIntl} from 'react-intl';

import {statusMessages} from '@i18n/status_messages';

import {Tag, type TagTone} from './tag';

import type {Document, DocumentStatus} from '@typings/api';

type Props = {
    document: Pick<Document, 'status' | 'archivedFromStatus'>;
};

const STATUS_TONES: Record<DocumentStatus, TagTone> = {
    draft: 'warning',
    in_process: 'info',
    approved: 'success',
    rejected: 'error',
    archived: 'neutral',
};

export function StatusTag({document: {status, archivedFromStatus}}: Props) {
    const intl = useIntl();
    const statuses = archivedFromStatus ? [status, archivedFromStatus] : [status];
    return (
        <Tag
            label={statuses.map((name) => intl.formatMessage(statusMessages[name])).join(' · ')}
            tone={STATUS_TONES[status]}
        />
    );
}
