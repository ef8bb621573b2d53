import {updateProfile} from '@actions/remote/profile';
import {useAppDispatch} from '@hooks/store';
import {useErrorSnackBar} from '@hooks/use_error_snack_bar';

import type {ProfileChanges} from '@typings/api';

/** Returns a function that changes an account setting at once, and explains a failure in a snack bar. */
export function useChangeSetting() {
    const dispatch = useAppDispatch();
    const showError = useErrorSnackBar();

    return async function changeSetting(changes: ProfileChanges, previousValues: ProfileChanges) {
        const {error} = await dispatch(updateProfile(changes, previousValues));
        if (error) {
            showError(error);
        }
    };
}
