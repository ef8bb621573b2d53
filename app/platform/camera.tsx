import {useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraPermission, usePhotoOutput} from 'react-native-vision-camera';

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

function CameraPreview({ref, isActive, onError}: CameraPreviewProps) {
    const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

    useImperativeHandle(ref, () => ({
        async capturePhoto() {
            const {filePath} = await photoOutput.capturePhotoToFile({}, {});
            return `file://${filePath}`;
        },
    }), [photoOutput]);

    return (
        <Camera
            style={StyleSheet.absoluteFill}
            device='back'
            isActive={isActive}
            outputs={[photoOutput]}
            resizeMode='contain'
            enableNativeTapToFocusGesture={true}
            onError={onError}
        />
    );
}

export const camera: CameraService = {usePermission, Preview: CameraPreview};
