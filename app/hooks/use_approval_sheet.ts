import {useIntl} from 'react-intl';

import {fileMessages} from '@i18n/file_messages';
import {selectLanguage} from '@selectors/session';

import {useAppSelector} from './store';

import type {ShareableFile} from '@client/rest/file_resources';
import type {DocumentDetail} from '@typings/api';

/** The sheet is not a stored file. This id names its cache directory and its download progress. */
const SHEET_FILE_ID = 'approval-sheet';

/** Returns the approval sheet of one document version, in the user's language. */
export function useApprovalSheet(document: Pick<DocumentDetail, 'id' | 'displayId' | 'version'>): ShareableFile {
    const {id: documentId, displayId, version} = document;
    const intl = useIntl();
    const language = useAppSelector((state) => selectLanguage(state, null));

    return {
        resource: {kind: 'approvalSheet', documentId, fileId: SHEET_FILE_ID, version, language},
        fileName: `${intl.formatMessage(fileMessages.approvalSheet)} ${displayId}.pdf`,
        mimeType: 'application/pdf',
    };
}
