import {useIntl} from 'react-intl';

import {DownloadButton} from '@components/download_button';
import {FileRow} from '@components/file_row';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {useApprovalSheet} from '@hooks/use_approval_sheet';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

/** Shown for an approved document, also once it is archived. */
export function ApprovalSheetRow({document}: Props) {
    const {id: documentId, displayId, version, status, archivedFromStatus} = document;
    const intl = useIntl();
    const navigation = useAppNavigation();
    const sheet = useApprovalSheet(document);

    return (archivedFromStatus ?? status) === 'approved' && (
        <FileRow
            fileName={sheet.fileName}
            note={intl.formatMessage({id: 'approval_sheet.note', defaultMessage: 'Who approved, and when'})}
            trailing={<DownloadButton file={sheet}/>}
            onPress={() => navigation.navigate('ApprovalSheet', {documentId, displayId, version})}
            testID='document_detail.approval_sheet.row'
        />
    );
}
