import '@test/native_modules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {MAX_PAGE_BYTES} from '@contract/limits';
import {createApp} from '@init/create_app';
import {buildCameraFrame, matchCorners, PAGE_CORNERS} from '@test/camera_frames';
import {buildDocumentType, buildPage, buildSession} from '@test/factories';
import {createFakeServer} from '@test/fake_server';
import {fileSizesByUri} from '@test/native/expo_file_system';
import {ImageManipulator} from '@test/native/expo_image_manipulator';
import {installFakeNetwork} from '@test/native/network';
import {emitNativeFrame, getCameraProps, useCameraPermission} from '@test/native/vision_camera';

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

/** Returns a function that lists the uploaded parts of one field. */
async function openScanForUpload(status) {
    const receivedParts = [];
    await openScan({status}, {
        'POST /documents/:source': ({parts}) => {
            receivedParts.push(...parts.map((part) => ({...part, byteCount: fileSizesByUri.get(part.uri)})));
            return {documentId: 'document-1', displayId: 'DOC-2025-00001', version: 1, folderName: 'Contracts'};
        },
    });
    return (fieldName) => receivedParts.filter((part) => part.fieldName === fieldName);
}

async function capturePages(pageCount) {
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
        await pressByTestId('scan.shutter.button');
        await screen.findByText(new RegExp(`^${pageNumber} page`));
    }
    await pressByTestId('scan.next.button');
    await pressByTestId('scan.review.next.button');
}

/** Resolves with the snack bar's text element. */
async function uploadContract(contractNumber) {
    await pressByTestId('scan.type.select');
    await fireEventAsync.press(await screen.findByRole('radio', {name: 'Contract'}));
    await typeByTestId('metadata.contractNumber.input', contractNumber);
    await pressByTestId('scan.upload.button');
    return screen.findByText(/was filed in/);
}

describe('the app on native services', () => {
    it('should upload three captured pages of at most 2 MB each', async () => {
        const getParts = await openScanForUpload('authorized');

        await capturePages(3);
        await uploadContract('K-118');

        expect(getParts('pages').map(({byteCount}) => byteCount <= MAX_PAGE_BYTES)).toEqual([true, true, true]);
    });

    it('should name the folder in which the server filed a scan', async () => {
        await openScanForUpload('authorized');

        await capturePages(1);

        expect(await uploadContract('A-7')).toHaveTextContent('DOC-2025-00001 was filed in Contracts.');
    });

    it('should upload the corners found in a rotated frame with padded rows', async () => {
        const getParts = await openScanForUpload('authorized');

        await act(async () => emitNativeFrame(buildCameraFrame({orientation: 'left'})));
        await capturePages(1);
        await uploadContract('K-118');

        expect(JSON.parse(getParts('pageCorners')[0].string)).toEqual([matchCorners(PAGE_CORNERS)]);
    });

    it('should upload a chosen file when camera permission is denied', async () => {
        const getParts = await openScanForUpload('denied');

        await pressByTestId('scan.choose_file.button');
        await uploadContract('K-118');

        expect(getParts('file')).toMatchObject([{byteCount: 5000}]);
        expect(getParts('fileName')).toMatchObject([{string: 'Рахунок №5.pdf'}]);
    });

    it('should delete a photo that cannot be compressed', async () => {
        await openScan({status: 'authorized'});
        fileSizesByUri.set('file:///cache/photo.jpg', 1000);
        jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
        jest.spyOn(ImageManipulator, 'manipulate').mockImplementationOnce(() => {
            throw new Error('out of memory');
        });

        await pressByTestId('scan.shutter.button');

        await screen.findByTestId('snack_bar');
        expect(fileSizesByUri.has('file:///cache/photo.jpg')).toBe(false);
    });

    it('should turn the torch on', async () => {
        await openScan({status: 'authorized'});
        await act(async () => getCameraProps().onStarted());

        await pressByTestId('scan.torch.button');

        expect(getCameraProps().torchMode).toBe('on');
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

describe('the native camera preview', () => {
    function renderPreview(props) {
        return renderAsync(<nativeServices.camera.Preview {...props}/>);
    }

    it('should not set the torch before the session has started', async () => {
        await renderPreview({isTorchOn: false});

        expect(getCameraProps().torchMode).toBeUndefined();
    });

    it('should skip a frame that arrives within the interval', async () => {
        const onFrame = jest.fn();
        await renderPreview({frameIntervalMs: 3_600_000, onFrame});

        [buildCameraFrame(), buildCameraFrame()].forEach(emitNativeFrame);

        expect(onFrame).toHaveBeenCalledTimes(1);
    });

    it('should dispose both processed and skipped frames', async () => {
        await renderPreview({frameIntervalMs: 3_600_000, onFrame: jest.fn()});

        const frames = [buildCameraFrame(), buildCameraFrame()].map(emitNativeFrame);

        expect(frames.map((frame) => frame.dispose.mock.calls.length)).toEqual([1, 1]);
    });
});

describe('the native cipher', () => {
    it('should decrypt the Ukrainian text that it encrypted', async () => {
        const {generateKey, encryptText, decryptText} = nativeServices.cipher;
        const key = await generateKey();

        expect(await decryptText(await encryptText('Договір №5', key), key)).toBe('Договір №5');
    });
});
