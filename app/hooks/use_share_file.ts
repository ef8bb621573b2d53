import {shareDocumentFile} from '@actions/remote/files';

import {useAppDispatch} from './store';
import {useErrorSnackBar} from './use_error_snack_bar';
import {useSubmit} from './use_submit';

import type {ShareableFile} from '@client/rest/file_resources';

/** Returns the function that downloads and shares `file`, and whether it is running. */
export function useShareFile(file: ShareableFile) {
    const dispatch = useAppDispatch();
    const showError = useErrorSnackBar();

    return useSubmit(async () => {
        const {error} = await dispatch(shareDocumentFile(file));
        if (error) {
            showError(error);
        }
    });
}
