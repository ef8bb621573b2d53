import {logError} from '@utils/logger';

import {DecryptionError, type EncryptedStorage} from './encrypted_storage';

const STATE_KEY = 'persist:paraph';

export type PersistStorage = ReturnType<typeof createPersistStorage>;

/**
 * The storage engine of redux-persist, which overwrites the stored state when its read rejects.
 * `loadState` does that read in advance, so that a failure stops the start and nothing is written.
 */
export function createPersistStorage(storage: EncryptedStorage) {
    let storedState: string | null = null;

    return {
        getItem: async () => storedState,
        setItem: (_key: string, state: string) => storage.setItem(STATE_KEY, state),
        removeItem: () => storage.removeItem(STATE_KEY),

        async loadState() {
            try {
                storedState = await storage.getItem(STATE_KEY);
            } catch (cause) {
                if (!(cause instanceof DecryptionError)) {
                    throw cause;
                }

                // A backup restored to another phone lacks the key, and no later start could read this state.
                logError('discarding the stored state', cause);
            }
        },
    };
}
