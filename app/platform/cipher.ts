import {toByteArray} from 'base64-js';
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
        const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
        return new TextDecoder().decode(await aesDecryptAsync(sealedData, encryptionKey));
    },
};
