import {createCipheriv, createDecipheriv, createHash, randomBytes} from 'node:crypto';

export {randomUUID} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export const CryptoDigestAlgorithm = {SHA256: 'sha256'};
export const CryptoEncoding = {BASE64: 'base64'};

export async function digestStringAsync(algorithm, text, {encoding}) {
    return createHash(algorithm).update(text).digest(encoding);
}

export const AESEncryptionKey = {
    generate: async () => ({encoded: async (encoding) => randomBytes(32).toString(encoding)}),
    import: async (text, encoding) => Buffer.from(text, encoding),
};

// Like Android's implementation, this accepts bytes only.
export const AESSealedData = {fromCombined: (bytes) => Buffer.from(bytes.buffer)};

export async function aesEncryptAsync(plaintext, key) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    const combined = Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    return {combined: async (encoding) => combined.toString(encoding)};
}

export async function aesDecryptAsync(combined, key) {
    const decipher = createDecipheriv('aes-256-gcm', key, combined.subarray(0, IV_BYTES));
    decipher.setAuthTag(combined.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(combined.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
}
