import {setStringAsync} from 'expo-clipboard';

/** Resolves with whether the text was copied. Android throws for text above its transaction size limit. */
export function copyText(text: string) {
    return setStringAsync(text).catch(() => false);
}
