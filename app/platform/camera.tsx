import {useCallback, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
    Camera,
    CommonResolutions,
    useCameraDevice,
    useCameraPermission,
    useFrameOutput,
    usePhotoOutput,
    type Frame,
} from 'react-native-vision-camera';
import {createSynchronizable} from 'react-native-worklets';

import type {CameraPermission, CameraPreviewProps, CameraService} from '@typings/platform/camera';

const PERMISSION_STATUSES = {
    'not-determined': 'undetermined',
    authorized: 'granted',
    denied: 'denied',
    restricted: 'denied',
} as const;

function usePermission(): CameraPermission {
    const {status, requestPermission} = useCameraPermission();
    return {status: PERMISSION_STATUSES[status], requestPermission};
}

function useHasTorch() {
    return useCameraDevice('back')?.hasTorch ?? false;
}

function useLuminanceOutput(onFrame: CameraPreviewProps['onFrame'], frameIntervalMs: number) {
    const [lastFrameTime] = useState(() => createSynchronizable(0));

    const readFrame = useCallback((frame: Frame) => {
        'worklet';
        try {
            if (Date.now() - lastFrameTime.getBlocking() < frameIntervalMs) {
                return;
            }
            lastFrameTime.setBlocking(Date.now());

            // Plane 0 of a YUV frame is its luminance. On Android, the plane's own width includes the row padding.
            const plane = frame.getPlanes()[0];
            if (plane) {
                const {width, height, orientation} = frame;
                const pixels = new Uint8Array(plane.getPixelBuffer());
                onFrame({width, height, orientation, pixels, bytesPerRow: plane.bytesPerRow});
            }
        } finally {
            frame.dispose();
        }
    }, [frameIntervalMs, lastFrameTime, onFrame]);

    return useFrameOutput({
        // The aspect ratio of the preview and the photo.
        targetResolution: CommonResolutions.HD_4_3,
        pixelFormat: 'yuv',
        onFrame: readFrame,

        // Frames that arrive during `onFrame` are dropped by design. The default handler logs a warning for each.
        onFrameDropped: () => undefined,
    });
}

function CameraPreview({ref, isActive, isTorchOn, frameIntervalMs, onFrame, onError}: CameraPreviewProps) {
    const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
    const frameOutput = useLuminanceOutput(onFrame, frameIntervalMs);
    const [isRunning, setIsRunning] = useState(false);

    // Android rejects even 'off' without a torch or a running session, and a stopped session turns the torch off.
    const canSetTorch = useHasTorch() && isRunning;
    const torchMode = isTorchOn ? 'on' : 'off';

    useImperativeHandle(ref, () => ({
        async capturePhoto() {
            const {filePath} = await photoOutput.capturePhotoToFile({}, {});
            return `file://${filePath}`;
        },
    }), [photoOutput]);

    // The default orientation source is the accelerometer, which is unreliable when the phone is level above a desk.
    return (
        <Camera
            style={StyleSheet.absoluteFill}
            device='back'
            isActive={isActive}
            outputs={[photoOutput, frameOutput]}
            orientationSource='interface'
            torchMode={canSetTorch ? torchMode : undefined}
            resizeMode='contain'
            enableNativeTapToFocusGesture={true}
            onStarted={() => setIsRunning(true)}
            onStopped={() => setIsRunning(false)}
            onError={onError}
        />
    );
}

export const camera: CameraService = {usePermission, useHasTorch, Preview: CameraPreview};
