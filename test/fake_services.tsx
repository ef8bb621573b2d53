import {createHash, randomUUID} from 'node:crypto';

import {createElement, useImperativeHandle} from 'react';

import {createFakeLinks, createFakeNotifications} from '../dev/fake_notifications';
import {createFakePushGateway} from '../dev/fake_push_gateway';

import {createFakeFiles} from './fake_files';

function createMemoryStorage() {
    const values = new Map();
    return {
        values,
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => values.set(key, value),
        removeItem: async (key) => values.delete(key),
        getAllKeys: async () => [...values.keys()],
    };
}

function createFakeCamera() {
    let photoCount = 0;
    return {
        usePermission: () => ({status: 'granted'}),
        useHasTorch: () => true,
        Preview({ref, ...props}) {
            useImperativeHandle(ref, () => ({capturePhoto: async () => `file:///photo-${++photoCount}.jpg`}));
            return createElement('FakeCameraPreview', {...props, testID: 'fake_camera.preview'});
        },
    };
}

async function generateProofKey() {
    const codeVerifier = randomUUID();
    return {codeVerifier, codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url')};
}

function createObservable(initialValue) {
    const listeners = new Set();
    let value = initialValue;
    return {
        subscribe(listener) {
            listeners.add(listener);
            listener(value);
            return () => listeners.delete(listener);
        },
        setValue(newValue) {
            value = newValue;
            listeners.forEach((listener) => listener(value));
        },
    };
}

/** In-memory `Services`, plus `setOnline` and `setForeground` for driving the device state. */
export function createFakeServices(server, overrides = {}) {
    const connectivity = createObservable(true);
    const foreground = createObservable(true);

    return {
        fetch: server.fetch,
        uploadMultipart: server.uploadMultipart,
        storage: createMemoryStorage(),
        secureStorage: createMemoryStorage(),
        cipher: {
            generateKey: async () => randomUUID(),
            encryptText: async (text, key) => key + Buffer.from(text).toString('base64'),
            decryptText: async (text, key) => Buffer.from(text.replace(key, ''), 'base64').toString(),
        },
        files: createFakeFiles(),
        ViewerWebView: () => null,
        SsoWebView: () => null,
        deviceSecurity: {
            authenticateOwner: async () => 'authenticated',
            setScreenProtection: async () => undefined,
            clearCookies: () => undefined,
        },
        pickFile: async () => ({uri: 'file:///picked.pdf', name: 'Appendix.pdf', mimeType: 'application/pdf'}),
        camera: createFakeCamera(),
        images: {encodeJpeg: async (uri) => ({uri, width: 1654, height: 2339})},
        notifications: createFakeNotifications('granted'),
        pushGateway: createFakePushGateway(),
        subscribeToLinks: createFakeLinks(null),
        datePicker: {presentation: 'dialog', pickDate: async (initialDate) => initialDate},
        copyText: async () => true,
        playHapticFeedback: () => undefined,
        generateId: randomUUID,
        generateProofKey,
        getDeviceLanguage: () => 'en',
        openSystemSettings: async () => undefined,
        subscribeToConnectivity: connectivity.subscribe,
        subscribeToForeground: foreground.subscribe,
        setOnline: connectivity.setValue,
        setForeground: foreground.setValue,
        ...overrides,
    };
}
