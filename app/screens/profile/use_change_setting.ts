import {useIntl} from 'react-intl';

import {updateProfile} from '@actions/remote/profile';
import {useSnackBar} from '@context/snack_bar';
import {useAppDispatch} from '@hooks/store';
import {formatError} from '@i18n/error_messages';

import type {ProfileChanges} from '@typings/api';

/** Returns a function that changes an account setting at once, and explains a failure in a snack bar. */
export function useChangeSetting() {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const showSnackBar = useSnackBar();

    return async function changeSetting(changes: ProfileChanges, previousValues: ProfileChanges) {
        const {error} = await dispatch(updateProfile(changes, previousValues));
        if (error) {
            showSnackBar({tone: 'error', text: formatError(intl, error)});
        }
    };
}
