import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {getLocales} from 'expo-localization';

import {cipher} from './cipher';
import {copyText} from './clipboard';
import {subscribeToConnectivity, subscribeToForeground} from './device_state';
import {pickFile} from './file_picker';
import {playHapticFeedback} from './haptics';
import {images} from './images';
import {generateProofKey} from './proof_key';

import type {Services} from '@typings/platform/services';

/** The services whose libraries run on every platform, so that every entry point can use them. */
export const portableServices = {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
    storage: AsyncStorage,
    cipher,
    images,
    pickFile,
    copyText,
    playHapticFeedback,
    generateId: randomUUID,
    generateProofKey,
    getDeviceLanguage: () => getLocales()[0].languageCode,
    subscribeToConnectivity,
    subscribeToForeground,
} satisfies Partial<Services>;
