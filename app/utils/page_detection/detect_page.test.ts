import {runInNewContext} from 'node:vm';

import {buildCameraFrame, matchCorners, PAGE_CORNERS} from '@test/camera_frames';

import {isValidCrop, mapFrameToPreview, mapPreviewToPhoto} from '../camera_coordinates';
import {fitRectangle, IMAGE_CORNERS} from '../geometry';

import {detectPage} from './detect_page';
import {isSamePage} from './fingerprint';

const toCorners = (...pairs) => pairs.map(([x, y]) => ({x, y}));

function detectScene(options) {
    const frame = buildCameraFrame(options);
    return detectPage(frame, frame.bytesPerRow);
}

/** Rebuilds a worklet from its serialized code and closure in a new context, as a worklet runtime does. */
function transferWorklet(value) {
    if (typeof value !== 'function') {
        return value;
    }
    const entries = Object.entries(value.__closure).map(([name, captured]) => [name, transferWorklet(captured)]);
    return runInNewContext(`(${value.__initData.code})`).bind({__closure: Object.fromEntries(entries)});
}

describe('detectPage', () => {
    it.each([
        ['a sheet', PAGE_CORNERS],
        ['a receipt', toCorners([0.4, 0.1], [0.7, 0.12], [0.6, 0.9], [0.3, 0.88])],
        ['a tilted sheet', toCorners([0.3, 0.3], [0.7, 0.3], [0.95, 0.8], [0.05, 0.8])],
        ['a sheet away from the center', toCorners([0.05, 0.05], [0.45, 0.05], [0.45, 0.45], [0.05, 0.45])],
    ])('should find the corners of %s', (_name, corners) => {
        expect(detectScene({corners}).corners).toEqual(matchCorners(corners));
    });

    it('should find a sheet on a light desk', () => {
        expect(detectScene({deskLuminance: 212}).corners).toEqual(matchCorners(PAGE_CORNERS));
    });

    it.each([
        ['continues below the frame', toCorners([0.1, 0.3], [0.9, 0.3], [0.9, 1.3], [0.1, 1.3])],
        ['fills the frame', IMAGE_CORNERS],
        ['is outside the frame', toCorners([2, 2], [3, 2], [3, 3], [2, 3])],
    ])('should return no outline when the sheet %s', (_name, corners) => {
        expect(detectScene({corners})).toBeUndefined();
    });

    it('should run with only the values that its worklets capture', () => {
        const frame = buildCameraFrame();

        expect(transferWorklet(detectPage)(frame, frame.bytesPerRow)).toEqual(detectScene());
    });
});

describe('isSamePage', () => {
    it.each(['up', 'left', 'down', 'right'])('should recognize a page in orientation %s', (orientation) => {
        expect(isSamePage(detectScene().fingerprint, detectScene({orientation}).fingerprint)).toBe(true);
    });

    it('should distinguish pages with different text', () => {
        expect(isSamePage(detectScene().fingerprint, detectScene({text: 'other'}).fingerprint)).toBe(false);
    });
});

describe('the coordinates of a detected page', () => {
    it.each(['up', 'left', 'down', 'right'])('should map from frame orientation %s to the photo', (orientation) => {
        const frame = buildCameraFrame({orientation});
        const {corners} = detectPage(frame, frame.bytesPerRow);

        const outline = mapFrameToPreview({corners, imageSize: frame}, orientation);

        expect(outline).toEqual({corners: matchCorners(PAGE_CORNERS), imageSize: {width: 150, height: 200}});
        expect(mapPreviewToPhoto(outline, {width: 1754, height: 2339})).toEqual(matchCorners(PAGE_CORNERS));
    });

    it('should be offset by the bars around the preview', () => {
        const bounds = fitRectangle({width: 150, height: 200}, {width: 300, height: 600});

        expect(bounds).toEqual({left: 0, top: 100, width: 300, height: 400});
    });

    it('should map from a 16:9 frame to the center of a 4:3 photo', () => {
        const outline = {corners: IMAGE_CORNERS, imageSize: {width: 720, height: 1280}};

        const corners = mapPreviewToPhoto(outline, {width: 3000, height: 4000});

        expect(corners).toEqual(toCorners([0.125, 0], [0.875, 0], [0.875, 1], [0.125, 1]));
    });

    it('should not map from a portrait preview to a landscape photo', () => {
        const outline = {corners: PAGE_CORNERS, imageSize: {width: 480, height: 640}};

        expect(mapPreviewToPhoto(outline, {width: 4000, height: 3000})).toBeNull();
    });

    it.each([
        ['mirrored', PAGE_CORNERS.toReversed()],
        ['concave', toCorners([0.7, 0.7], [1, 0], [1, 1], [0, 1])],
        ['nearly coincident', toCorners([0, 0], [0.05, 0], [0.05, 0.05], [0, 0.05])],
    ])('should be invalid when they are %s', (_name, corners) => {
        expect(isValidCrop(corners)).toBe(false);
    });
});
