import {useIntl} from 'react-intl';

import {shareDocumentFile} from '@actions/remote/files';
import {useSnackBar} from '@context/snack_bar';
import {formatError} from '@i18n/error_messages';

import {useAppDispatch} from './store';
import {useSubmit} from './use_submit';

import type {DocumentFile} from '@typings/api';

/** Returns the function that downloads and shares `file`, and whether it is running. */
export function useShareFile(documentId: string, file: DocumentFile) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const showSnackBar = useSnackBar();

    return useSubmit(async () => {
        const {error} = await dispatch(shareDocumentFile(documentId, file));
        if (error) {
            showSnackBar({tone: 'error', text: formatError(intl, error)});
        }
    });
}
