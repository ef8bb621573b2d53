import {act, fireEventAsync, screen} from '@testing-library/react-native';

import {MAX_FILE_BYTES, MAX_PAGE_BYTES, MAX_SCAN_PAGE_COUNT} from '@contract/limits';
import {selectOutboxItems} from '@selectors/outbox';
import {buildCameraFrame, matchCorners, PAGE_CORNERS} from '@test/camera_frames';
import {buildDocumentType, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {ScanScreen} from './scan';
import {STEADY_FRAME_COUNT} from './track_page';

const CREATED_DOCUMENT = {documentId: 'document-1', displayId: 'DOC-2025-00001', version: 1, folderName: 'Contracts'};

function renderScan({routes, ...options} = {}) {
    return renderWithProviders(ScanScreen, {
        ...options,
        routes: {
            'GET /document-types': buildPage([buildDocumentType()]),
            'POST /documents/scan': CREATED_DOCUMENT,
            ...routes,
        },
    });
}

/** Opens the screen in a new runtime on the same device storage. */
async function restartScan({runtime, services: {storage, secureStorage, files}}, params) {
    await screen.unmountAsync();
    runtime.stop();
    return renderScan({services: {storage, secureStorage, files}, params});
}

async function pressByTestId(...testIDs) {
    for (const testID of testIDs) {
        await fireEventAsync.press(await screen.findByTestId(testID));
    }
}

const capturePages = (pageCount) => pressByTestId(...Array(pageCount).fill('scan.shutter.button'));

async function emitFrames(frameCount, frameOptions) {
    const frame = buildCameraFrame(frameOptions);
    for (let index = 0; index < frameCount; index++) {
        await act(async () => screen.getByTestId('fake_camera.preview').props.onFrame(frame));
    }
}

async function openReview(pageCount, options) {
    const context = await renderScan(options);
    await capturePages(pageCount);
    await pressByTestId('scan.next.button');
    return context;
}

/** Continues from the review and returns the request's photo numbers and page corners. */
async function uploadScan(server) {
    await pressByTestId('scan.review.next.button', 'scan.type.select');
    await fireEventAsync.press(await screen.findByRole('radio', {name: 'Contract'}));
    await fireEventAsync.changeText(screen.getByTestId('metadata.contractNumber.input'), 'K-118');
    await pressByTestId('scan.upload.button');
    const [{files, fields}] = server.getRequests('POST /documents/scan');
    return {photoNumbers: files.map(({uri}) => Number(/\d+/.exec(uri))), pageCorners: JSON.parse(fields.pageCorners)};
}

describe('the camera step', () => {
    it('should capture each new steady page', async () => {
        await renderScan();

        await emitFrames(STEADY_FRAME_COUNT, {text: 'first'});
        await emitFrames(STEADY_FRAME_COUNT, {text: 'second'});

        expect(screen.getByText('2 pages')).toBeOnTheScreen();
    });

    it('should not capture a page that returns into view', async () => {
        await renderScan();

        for (const text of ['first', 'second', 'first']) {
            await emitFrames(STEADY_FRAME_COUNT, {text});
        }

        expect(screen.getByText('2 pages')).toBeOnTheScreen();
    });

    it('should not capture a moving page', async () => {
        await renderScan();

        await emitFrames(STEADY_FRAME_COUNT - 1);
        await emitFrames(STEADY_FRAME_COUNT - 1, {corners: PAGE_CORNERS.map(({x, y}) => ({x, y: y + 0.05}))});

        expect(screen.queryByTestId('scan.page_count')).not.toBeOnTheScreen();
    });

    it('should not repeat a capture that had no outline', async () => {
        await renderScan();
        await capturePages(1);

        await emitFrames(STEADY_FRAME_COUNT);

        expect(screen.getByText('1 page')).toBeOnTheScreen();
    });

    it('should wait for the shutter when automatic capture is off', async () => {
        await renderScan();
        await pressByTestId('scan.automatic.switch');

        await emitFrames(STEADY_FRAME_COUNT);

        expect(screen.getByText('Page found. Tap the shutter.')).toBeOnTheScreen();
    });

    it('should refuse a page past the limit', async () => {
        await renderScan();

        await capturePages(MAX_SCAN_PAGE_COUNT + 1);

        expect(screen.getByText('A scan can have up to 30 pages.')).toBeOnTheScreen();
    });

    it.each([
        ['scan.shutter.button', MAX_PAGE_BYTES + 1, 'A page can be up to 2 MB.'],
        ['scan.choose_file.button', MAX_FILE_BYTES + 1, 'A file can be up to 100 MB.'],
        ['scan.choose_file.button', 0, 'This file is empty.'],
    ])('should refuse a file from %s of %d bytes', async (testID, byteCount, expectedText) => {
        const {services} = await renderScan();
        services.files.getByteCount = async () => byteCount;

        await pressByTestId(testID);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('should pause the camera in the background', async () => {
        const {services} = await renderScan();

        await act(async () => services.setForeground(false));

        expect(screen.getByTestId('fake_camera.preview').props.isActive).toBe(false);
    });
});

describe('the review step', () => {
    it('should keep the whole photo when there was no outline', async () => {
        const {server} = await openReview(1);

        expect((await uploadScan(server)).pageCorners).toEqual([null]);
    });

    it.each([
        ['rotate', matchCorners([3, 0, 1, 2].map((index) => PAGE_CORNERS[index]))],
        ['crop', null],
    ])('should apply the %s button to the detected corners', async (buttonName, expectedCorners) => {
        const images = {encodeJpeg: async (uri) => ({uri, width: 1500, height: 2000})};
        const {server} = await renderScan({services: {images}});
        await emitFrames(1);

        await pressByTestId('scan.shutter.button', 'scan.next.button', `scan.review.${buttonName}.button`);

        expect((await uploadScan(server)).pageCorners).toEqual([expectedCorners]);
    });

    it('should move a corner of a rotated page', async () => {
        const {server} = await openReview(1);
        const layout = {width: 124, height: 500};
        await fireEventAsync(screen.getByTestId('scan.review.editor'), 'layout', {nativeEvent: {layout}});
        await pressByTestId('scan.review.rotate.button');

        const nativeEvent = {actionName: 'right'};
        await fireEventAsync(screen.getByLabelText('Top left corner'), 'accessibilityAction', {nativeEvent});

        const expectedCorners = [{x: 0, y: 0.9}, {x: 0, y: 0}, {x: 1, y: 0}, {x: 1, y: 1}];
        expect((await uploadScan(server)).pageCorners).toEqual([matchCorners(expectedCorners)]);
    });

    it('should reorder the pages', async () => {
        const {server} = await openReview(3);

        await pressByTestId('scan.review.move_later.button');

        expect((await uploadScan(server)).photoNumbers).toEqual([2, 1, 3]);
    });

    it('should delete a page', async () => {
        const {server} = await openReview(2);

        await pressByTestId('scan.review.delete.button', 'confirm_sheet.confirm.button');

        expect((await uploadScan(server)).photoNumbers).toEqual([2]);
    });

    it('should keep the index of a retaken page', async () => {
        const {server} = await openReview(2);

        await pressByTestId('scan.review.retake.button', 'scan.shutter.button');

        expect((await uploadScan(server)).photoNumbers).toEqual([3, 2]);
    });
});

describe('the scan draft', () => {
    it('should survive a restart', async () => {
        const {server} = await restartScan(await openReview(2));

        expect((await uploadScan(server)).photoNumbers).toEqual([1, 2]);
    });

    it('should resend the pages of a failed scan with the corrected field', async () => {
        const routes = {'POST /documents/scan': new ErrorReply(422, 'metadata_invalid')};
        const context = await openReview(2, {routes});
        await uploadScan(context.server);
        const [item] = selectOutboxItems(context.store.getState());
        const {server} = await restartScan(context, {outboxItemId: item.id});

        await fireEventAsync.changeText(await screen.findByTestId('metadata.amount.input'), '5');
        await pressByTestId('scan.upload.button');

        expect(server.getRequests('POST /documents/scan')).toMatchObject([{
            fields: {metadata: JSON.stringify({contractNumber: 'K-118', amount: 5})},
            files: [{uri: 'file:///photo-1.jpg'}, {uri: 'file:///photo-2.jpg'}],
        }]);
    });
});
