import {useIntl} from 'react-intl';

import {getShareableFile} from '@client/rest/file_resources';
import {Button} from '@components/button';
import {EmptyState} from '@components/empty_state';
import {useShareFile} from '@hooks/use_share_file';
import {defineMessages} from '@i18n/define_messages';
import {fileMessages, unavailableReasonMessages} from '@i18n/file_messages';

import type {DocumentFile} from '@typings/api';

type Props = {
    documentId: string;
    file: DocumentFile;
};

const messages = defineMessages({
    unavailableTitle: {id: 'viewer.unavailable.title', defaultMessage: 'No preview'},
    pendingDescription: {id: 'viewer.pending.description', defaultMessage: 'The preview appears here as soon as it is ready. You can already download the file.'},
});

/** Shown for a file that has no preview, or whose text preview is still being extracted. */
export function NoPreview({documentId, file}: Props) {
    const intl = useIntl();
    const [shareFile, isDownloading] = useShareFile(getShareableFile(documentId, file));
    const reasonMessage = file.unavailableReason && unavailableReasonMessages[file.unavailableReason];

    return (
        <EmptyState
            icon={reasonMessage ? 'eye-off-outline' : 'clock-outline'}
            title={intl.formatMessage(reasonMessage ? messages.unavailableTitle : fileMessages.textPending)}
            description={intl.formatMessage(reasonMessage ?? messages.pendingDescription)}
        >
            <Button
                label={intl.formatMessage(fileMessages.download)}
                icon='download-outline'
                isLoading={isDownloading}
                onPress={shareFile}
            />
        </EmptyState>
    );
}
