export type KeyValueStorage = {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
};

export type ListableStorage = KeyValueStorage & {
    getAllKeys(): Promise<readonly string[]>;
};

/** AES-256-GCM. Keys and ciphertexts are base64. */
export type Cipher = {
    generateKey(): Promise<string>;
    encryptText(plaintext: string, key: string): Promise<string>;
    decryptText(ciphertext: string, key: string): Promise<string>;
};
