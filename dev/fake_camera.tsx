import {useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';

import {drawSamplePage} from './sample_pages';

import type {CameraFrame, CameraPermission, CameraPreviewProps, CameraService} from '@typings/platform/camera';

const FRAME_HEIGHT = 640;

/** Enough to replace the previous image's outline, and too few for an automatic capture. */
const INITIAL_FRAME_COUNT = 3;
const IMAGE_STYLE = {position: 'absolute', width: '100%', height: '100%', objectFit: 'contain'} as const;
const TOOLS_STYLE = {
    position: 'absolute',
    bottom: 0,
    zIndex: 1,
    display: 'flex',
    alignItems: 'center',
    gap: 12,
    padding: '2px 12px',
    color: 'white',
    background: 'black',
    font: '12px sans-serif',
} as const;

function readFrame(image: HTMLImageElement): CameraFrame {
    const width = Math.round(FRAME_HEIGHT * image.naturalWidth / image.naturalHeight);
    const context = new OffscreenCanvas(width, FRAME_HEIGHT).getContext('2d', {willReadFrequently: true});
    if (!context) {
        throw new Error('the offscreen 2d context is unavailable');
    }
    context.drawImage(image, 0, 0, width, FRAME_HEIGHT);
    const {data} = context.getImageData(0, 0, width, FRAME_HEIGHT);

    // The green channel approximates luminance.
    const pixels = new Uint8Array(width * FRAME_HEIGHT).map((_, index) => data[4 * index + 1] ?? 0);
    return {width, height: FRAME_HEIGHT, pixels, bytesPerRow: width, orientation: 'up'};
}

/**
 * Shows the chosen images one after another, or else the sample pages. It delivers a few frames per image to the real
 * detector. "Hold still" keeps delivering them as a steady phone does, which leads to an automatic capture.
 */
function FakeCameraPreview({ref, isActive, isTorchOn, frameIntervalMs, onFrame}: CameraPreviewProps) {
    const [captureCount, setCaptureCount] = useState(0);
    const [chosenUris, setChosenUris] = useState<string[]>([]);
    const [isHeldStill, setIsHeldStill] = useState(false);
    const frame = useRef<CameraFrame>(undefined);
    const photoUri = useMemo(() => chosenUris[0] ?? drawSamplePage(captureCount), [chosenUris, captureCount]);

    useImperativeHandle(ref, () => ({
        async capturePhoto() {
            setCaptureCount(captureCount + 1);
            setChosenUris(chosenUris.slice(1));
            return photoUri;
        },
    }));

    useEffect(() => {
        if (!isHeldStill || !isActive) {
            return undefined;
        }
        const timer = setInterval(() => frame.current && onFrame(frame.current), frameIntervalMs);
        return () => clearInterval(timer);
    }, [frameIntervalMs, isActive, isHeldStill, onFrame]);

    function deliverFirstFrames(image: HTMLImageElement) {
        frame.current = readFrame(image);
        for (let index = 0; index < INITIAL_FRAME_COUNT; index++) {
            onFrame(frame.current);
        }
    }

    return (
        <>
            <img
                src={photoUri}
                alt=''
                style={{...IMAGE_STYLE, filter: isTorchOn ? 'brightness(1.3)' : undefined}}
                onLoad={({currentTarget}) => deliverFirstFrames(currentTarget)}
            />
            <div style={TOOLS_STYLE}>
                <label>
                    <u>Preview camera: choose images</u>
                    <input
                        type='file'
                        accept='image/*'
                        multiple={true}
                        hidden={true}
                        onChange={({target}) => setChosenUris(Array.from(target.files ?? [], URL.createObjectURL))}
                        data-testid='fake_camera.images.input'
                    />
                </label>
                <label>
                    <input
                        type='checkbox'
                        checked={isHeldStill}
                        onChange={({target}) => setIsHeldStill(target.checked)}
                        data-testid='fake_camera.hold_still.input'
                    />
                    Hold still
                </label>
            </div>
        </>
    );
}

export function createFakeCamera(status: CameraPermission['status']): CameraService {
    const permission = {status, requestPermission: async () => undefined};
    return {usePermission: () => permission, useHasTorch: () => true, Preview: FakeCameraPreview};
}
