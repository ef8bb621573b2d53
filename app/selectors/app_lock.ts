import type {RootState} from '@store/create_store';

export const selectIsAppLockRequired = ({session}: RootState) => Boolean(session.user?.environment.requireAppLock);

export const selectIsCaptureBlocked = ({session}: RootState) => Boolean(session.user?.environment.blockScreenCapture);

export function selectIsAppLockEnabled(state: RootState) {
    return selectIsAppLockRequired(state) || Boolean(state.session.user && state.settings.isAppLockEnabled);
}

export const selectIsAppLocked = (state: RootState) => selectIsAppLockEnabled(state) && !state.appLock.isUnlocked;
