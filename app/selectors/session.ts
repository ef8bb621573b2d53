import type {RootState} from '@store/create_store';
import type {User} from '@typings/api';

export const selectCurrentUser = (state: RootState) => state.session.user;

export function selectIsSignedInAs({session}: RootState, user: User) {
    return session.user?.id === user.id && session.user.envHost === user.envHost;
}

/** Returns the account's language, or before the first sign-in the device's. */
export function selectLanguage({session}: RootState, deviceLanguage: string | null): User['language'] {
    return session.user?.language ?? session.lastAccount?.language ?? (deviceLanguage === 'uk' ? 'uk' : 'en');
}
