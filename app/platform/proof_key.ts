import {CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID} from 'expo-crypto';

import type {ProofKey} from '@typings/platform/sso';

export async function generateProofKey(): Promise<ProofKey> {
    const codeVerifier = randomUUID() + randomUUID();
    const options = {encoding: CryptoEncoding.BASE64};
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, options);
    return {codeVerifier, codeChallenge: digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')};
}
