import {useIntl} from 'react-intl';

import {useSnackBar} from '@context/snack_bar';
import {formatError} from '@i18n/error_messages';
import {toAppError} from '@utils/errors';

import type {SerializedError} from '@reduxjs/toolkit';
import type {AppError} from '@typings/result';

/** Returns the function that explains an error in a snack bar. */
export function useErrorSnackBar() {
    const intl = useIntl();
    const showSnackBar = useSnackBar();

    return function showError(error: AppError | SerializedError) {
        showSnackBar({tone: 'error', text: formatError(intl, toAppError(error))});
    };
}
