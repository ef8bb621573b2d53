import type {Services} from '@typings/platform/services';

const ENCRYPTION_KEY_NAME = 'paraph.encryption_key';

export type EncryptedStorage = ReturnType<typeof createEncryptedStorage>;

/** The value and the key were both read, but the key does not decrypt the value. */
export class DecryptionError extends Error {}

/** Wraps `services.storage` with encryption. The key stays in secure storage and survives sign-out. */
export function createEncryptedStorage({storage, secureStorage, cipher}: Services) {
    let encryptionKey: string | null = null;
    let lastOperation: Promise<unknown> = Promise.resolve();

    // A failed read rejects here. Generating a key in that case would make the stored outbox unreadable.
    async function loadEncryptionKey() {
        encryptionKey ??= await secureStorage.getItem(ENCRYPTION_KEY_NAME);
        if (encryptionKey === null) {
            const generatedKey = await cipher.generateKey();
            await secureStorage.setItem(ENCRYPTION_KEY_NAME, generatedKey);
            encryptionKey = generatedKey;
        }
        return encryptionKey;
    }

    async function decryptValue(key: string, ciphertext: string) {
        return cipher.decryptText(ciphertext, await loadEncryptionKey()).catch((cause) => {
            throw new DecryptionError(`the value of key ${key} cannot be decrypted`, {cause});
        });
    }

    // Encryption is asynchronous, so without this queue a write could complete after a later delete.
    function runInOrder<Value>(operation: () => Promise<Value>) {
        const result = lastOperation.then(operation);
        lastOperation = result.catch(() => undefined);
        return result;
    }

    return {
        getAllKeys: () => runInOrder(() => storage.getAllKeys()),
        removeItem: (key: string) => runInOrder(() => storage.removeItem(key)),

        getItem: (key: string) => runInOrder(async () => {
            const ciphertext = await storage.getItem(key);
            return ciphertext === null ? null : decryptValue(key, ciphertext);
        }),

        setItem: (key: string, value: string) => runInOrder(async () => {
            await storage.setItem(key, await cipher.encryptText(value, await loadEncryptionKey()));
        }),
    };
}
