import '@test/native_modules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {MAX_PAGE_BYTES} from '@contract/limits';
import {createApp} from '@init/create_app';
import {buildDocumentType, buildPage, buildSession} from '@test/factories';
import {createFakeServer} from '@test/fake_server';
import {fileSizesByUri} from '@test/native/expo_file_system';
import {installFakeNetwork} from '@test/native/network';
import {useCameraPermission} from '@test/native/vision_camera';

import {nativeServices} from './native_services';

let app;

afterEach(async () => {
    app?.runtime.stop();
    await AsyncStorage.clear();
});

async function pressByTestId(testID) {
    await fireEventAsync.press(await screen.findByTestId(testID));
}

async function typeByTestId(testID, text) {
    await fireEventAsync.changeText(await screen.findByTestId(testID), text);
}

/** Starts the app as index.ts does, signs in and opens Scan. */
async function openScan(cameraPermission, routes = {}) {
    useCameraPermission.mockReturnValue(cameraPermission);
    installFakeNetwork(createFakeServer({
        'POST /auth/start': {method: 'code'},
        'POST /auth/verify': buildSession(),
        'GET /tasks': buildPage(),
        'GET /folders': buildPage(),
        'GET /document-types': buildPage([buildDocumentType()]),
        ...routes,
    }));
    app = createApp(nativeServices);
    await renderAsync(<app.App/>);

    await typeByTestId('sign_in.host.input', 'docs.example.test');
    await typeByTestId('sign_in.email.input', 'olena@example.test');
    await pressByTestId('sign_in.submit.button');
    await typeByTestId('sign_in_code.code.input', '123456');
    await pressByTestId('tab_bar.documents.tab');
    await pressByTestId('documents.scan.button');
}

describe('the app on native services', () => {
    it('should upload three captured pages of at most 2 MB each', async () => {
        let pageSizes;
        await openScan({status: 'authorized'}, {
            'POST /documents/scan': ({parts}) => {
                pageSizes = parts.filter((part) => part.fieldName === 'pages').map(({uri}) => fileSizesByUri.get(uri));
                return {documentId: 'document-1', displayId: 'DOC-2025-00001', version: 1, folderName: 'Key contracts'};
            },
        });

        for (const expectedCount of ['1 page', '2 pages', '3 pages']) {
            await pressByTestId('scan.shutter.button');
            await screen.findByText(expectedCount);
        }
        await pressByTestId('scan.next.button');
        await pressByTestId('scan.type.select');
        await fireEventAsync.press(await screen.findByRole('radio', {name: 'Contract'}));
        await typeByTestId('metadata.contractNumber.input', 'K-118');
        await pressByTestId('scan.upload.button');

        expect(await screen.findByText('DOC-2025-00001 was filed in Key contracts.')).toBeOnTheScreen();
        expect(pageSizes.map((byteCount) => byteCount <= MAX_PAGE_BYTES)).toEqual([true, true, true]);
    });

    it('should link to the system settings when camera permission is denied', async () => {
        await openScan({status: 'denied'});

        await fireEventAsync.press(await screen.findByRole('button', {name: 'Open settings'}));

        expect(Linking.openSettings).toHaveBeenCalled();
    });

    it('should request camera permission on the first scan', async () => {
        const requestPermission = jest.fn();

        await openScan({status: 'not-determined', requestPermission});

        expect(requestPermission).toHaveBeenCalledTimes(1);
    });
});

describe('the native cipher', () => {
    it('should decrypt the Ukrainian text that it encrypted', async () => {
        const {generateKey, encryptText, decryptText} = nativeServices.cipher;
        const key = await generateKey();

        expect(await decryptText(await encryptText('Договір №5', key), key)).toBe('Договір №5');
    });
});
