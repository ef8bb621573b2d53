import {useCallback, useMemo, useReducer} from 'react';
import {scheduleOnRN} from 'react-native-worklets';

import {detectPage} from '@utils/page_detection/detect_page';

import {classifyPage, isSteady, trackPage} from './track_page';

import type {ScanPage} from '@typings/outbox';
import type {CameraFrame} from '@typings/platform/camera';

/** Pass `processFrame` to the camera. `steadyPageKind` is undefined until a page is steady. */
export function usePageTracking(capturedPages: ScanPage[]) {
    const [trackedPage, reportResult] = useReducer(trackPage, undefined);

    const processFrame = useCallback((frame: CameraFrame) => {
        'worklet';
        const {width, height, bytesPerRow, orientation} = frame;
        scheduleOnRN(reportResult, {page: detectPage(frame, bytesPerRow), imageSize: {width, height}, orientation});
    }, []);

    const fingerprint = trackedPage && isSteady(trackedPage) ? trackedPage.fingerprint : undefined;
    const steadyPageKind = useMemo(
        () => fingerprint && classifyPage(fingerprint, capturedPages),
        [fingerprint, capturedPages],
    );
    return {trackedPage, steadyPageKind, processFrame};
}
