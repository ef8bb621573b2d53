import {aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData} from 'expo-crypto';

import type {Cipher} from '@typings/platform/storage';

export const cipher: Cipher = {
    async generateKey() {
        return (await AESEncryptionKey.generate()).encoded('base64');
    },

    async encryptText(plaintext, key) {
        const encryptionKey = await AESEncryptionKey.import(key, 'base64');
        const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), encryptionKey);
        return sealedData.combined('base64');
    },

    async decryptText(ciphertext, key) {
        const encryptionKey = await AESEncryptionKey.import(key, 'base64');

        // On Android, fromCombined accepts bytes only.
        const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
        return new TextDecoder().decode(await aesDecryptAsync(AESSealedData.fromCombined(bytes), encryptionKey));
    },
};
