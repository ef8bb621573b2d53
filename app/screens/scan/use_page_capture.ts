import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {saveScanPage} from '@actions/local/scan';
import {useServices} from '@context/services';
import {MAX_SCAN_PAGE_COUNT} from '@contract/limits';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {useErrorSnackBar} from '@hooks/use_error_snack_bar';
import {useSubmit} from '@hooks/use_submit';
import {logError} from '@utils/logger';

import {usePageTracking} from './use_page_tracking';

import type {ScanPage} from '@typings/outbox';
import type {CameraHandle} from '@typings/platform/camera';
import type {Result} from '@typings/result';

type Options = {capturedPages: ScanPage[]; isActive: boolean; onCapture: (page: ScanPage) => void};

/** Captures a page on `capturePage`, and automatically when a page that is not in `capturedPages` is steady. */
export function usePageCapture({capturedPages, isActive, onCapture}: Options) {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const showError = useErrorSnackBar();
    const {playHapticFeedback} = useServices();
    const camera = useRef<CameraHandle>(null);
    const {trackedPage, steadyPageKind, processFrame} = usePageTracking(capturedPages);

    // A failure suspends automatic capture, which would repeat it, until the shutter succeeds.
    const [hasFailed, setHasFailed] = useState(false);
    const isAutomatic = useAppSelector((state) => !state.settings.isManualCapture) && !hasFailed;
    const isFull = capturedPages.length >= MAX_SCAN_PAGE_COUNT;

    function reportCameraError(cause: unknown) {
        logError('the camera failed', cause);
        showError({code: 'camera_failed'});
    }

    async function createPage(): Promise<Result<ScanPage>> {
        if (isFull) {
            return {error: {code: 'too_many_pages'}};
        }
        const photoUri = await camera.current?.capturePhoto().catch((cause) => logError('capturePhoto failed', cause));
        return photoUri ? dispatch(saveScanPage(photoUri, trackedPage)) : {error: {code: 'camera_failed'}};
    }

    const [capturePage, isCapturing] = useSubmit(async () => {
        const {data: page, error} = await createPage();
        setHasFailed(error !== undefined);
        if (error) {
            showError(error);
        } else if (navigation.isFocused()) {
            // Without the focus check, a capture that ends after Discard would start a new draft.
            onCapture(page);
            playHapticFeedback('capture');
        }
    });

    const shouldCapture = isAutomatic && isActive && !isFull && !isCapturing && steadyPageKind === 'new';
    const captureSteadyPage = useEffectEvent(capturePage);
    useEffect(() => {
        if (shouldCapture) {
            captureSteadyPage();
        }
    }, [shouldCapture]);

    function getStatus() {
        if (isFull) {
            return 'full';
        }
        if (!trackedPage) {
            return 'searching';
        }
        if (steadyPageKind === 'captured') {
            return 'captured';
        }
        return isAutomatic && steadyPageKind !== 'unknown' ? 'waiting' : 'manual';
    }

    const previewProps = {ref: camera, onFrame: processFrame, onError: reportCameraError};
    return {previewProps, trackedPage, status: getStatus(), isCapturing, capturePage} as const;
}
