import type {RootState} from '@store/create_store';
import type {User} from '@typings/api';

export const selectCurrentUser = (state: RootState) => state.session.user;

/** Returns the account's language, or before the first sign-in the device's. */
export function selectLanguage({session}: RootState, deviceLanguage: string | null): User['language'] {
    return session.user?.language ?? session.lastAccount?.language ?? (deviceLanguage === 'uk' ? 'uk' : 'en');
}
