import type {KeyValueStorage} from '@typings/platform/storage';

const STORAGE_KEY = 'paraph.credentials';

export type Credentials = {host: string; userId: string; accessToken: string; refreshToken: string};

export type CredentialStorage = ReturnType<typeof createCredentialStorage>;

export function isSameAccount(left: Credentials | undefined, right: Credentials | undefined) {
    return left !== undefined && left.host === right?.host && left.userId === right.userId;
}

/** Keeps the tokens in secure storage, with a copy in memory. Tokens never enter the Redux store. */
export function createCredentialStorage(secureStorage: KeyValueStorage) {
    let credentials: Credentials | undefined;

    return {
        getCredentials: () => credentials,

        async loadCredentials() {
            const json = await secureStorage.getItem(STORAGE_KEY);
            credentials = json ? JSON.parse(json) : undefined;
        },

        async saveCredentials(newCredentials: Credentials) {
            credentials = newCredentials;
            await secureStorage.setItem(STORAGE_KEY, JSON.stringify(newCredentials));
        },

        async clearCredentials() {
            credentials = undefined;
            await secureStorage.removeItem(STORAGE_KEY);
        },
    };
}
