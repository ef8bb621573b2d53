import {mapFrameToPreview, type ImageOutline} from '@utils/camera_coordinates';
import {isSamePage} from '@utils/page_detection/fingerprint';

import type {Quadrilateral, Size} from '@typings/geometry';
import type {ScanPage} from '@typings/outbox';
import type {FrameOrientation} from '@typings/platform/camera';
import type {DetectedPage} from '@utils/page_detection/detect_page';

type FrameResult = {page: DetectedPage | undefined; imageSize: Size; orientation: FrameOrientation};

/** The page in view, in the coordinates of the upright preview. */
type TrackedPage = ImageOutline & DetectedPage & {

    /** The corners in the first of the consecutive steady frames. Comparing with them also detects a slow drift. */
    initialCorners: Quadrilateral;
    steadyFrameCount: number;
    missedFrameCount: number;
};

export const STEADY_FRAME_COUNT = 10;

/** The outline stays for this many frames without a detection, so that it does not flicker. */
const MAX_MISSED_FRAME_COUNT = 2;
const MAX_DRIFT_FRACTION = 0.03;

export function isSteady(page: TrackedPage) {
    return page.steadyFrameCount >= STEADY_FRAME_COUNT;
}

/** Ignores the order of the corners, which alternates when the page lies at 45 degrees. */
function areCornersNear(first: Quadrilateral, second: Quadrilateral) {
    return first.every(({x, y}) => second.some((other) => Math.hypot(other.x - x, other.y - y) <= MAX_DRIFT_FRACTION));
}

/** The reducer of the detector's results. */
export function trackPage(previous: TrackedPage | undefined, result: FrameResult): TrackedPage | undefined {
    const {page, imageSize, orientation} = result;
    if (!page) {
        const isLost = !previous || previous.missedFrameCount >= MAX_MISSED_FRAME_COUNT;
        return isLost ? undefined : {...previous, missedFrameCount: previous.missedFrameCount + 1};
    }
    const outline = mapFrameToPreview({corners: page.corners, imageSize}, orientation);
    const isUnchanged = previous && areCornersNear(previous.initialCorners, outline.corners) &&
        isSamePage(previous.fingerprint, page.fingerprint);
    if (!isUnchanged) {
        return {...page, ...outline, initialCorners: outline.corners, steadyFrameCount: 1, missedFrameCount: 0};
    }

    // A steady page keeps its fingerprint, so it is compared with the captured pages only once.
    const {fingerprint} = isSteady(previous) ? previous : page;
    return {...previous, ...outline, fingerprint, steadyFrameCount: previous.steadyFrameCount + 1, missedFrameCount: 0};
}

/** The result is `unknown` after a capture without an outline, which may have shown the same page. */
export function classifyPage(fingerprint: number[], capturedPages: ScanPage[]) {
    if (capturedPages.some((page) => page.fingerprint && isSamePage(page.fingerprint, fingerprint))) {
        return 'captured';
    }
    const lastPage = capturedPages.at(-1);
    return lastPage && !lastPage.fingerprint ? 'unknown' : 'new';
}
