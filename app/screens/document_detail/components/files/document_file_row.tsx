import {useIntl} from 'react-intl';

import {getShareableFile} from '@client/rest/file_resources';
import {DownloadButton} from '@components/download_button';
import {FileRow} from '@components/file_row';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {fileMessages, unavailableReasonMessages} from '@i18n/file_messages';

import type {DocumentFile} from '@typings/api';

type Props = {
    documentId: string;
    file: DocumentFile;
};

function getTextStatusMessage({textExtractionStatus, unavailableReason}: DocumentFile) {
    if (unavailableReason) {
        return unavailableReasonMessages[unavailableReason];
    }
    return textExtractionStatus === 'ready' ? fileMessages.textReady : fileMessages.textPending;
}

export function DocumentFileRow({documentId, file}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();

    return (
        <FileRow
            fileName={file.fileName}
            byteCount={file.byteCount}
            note={intl.formatMessage(getTextStatusMessage(file))}
            trailing={<DownloadButton file={getShareableFile(documentId, file)}/>}
            onPress={() => navigation.navigate('Viewer', {documentId, fileId: file.id})}
            testID='document_detail.file.row'
        />
    );
}
