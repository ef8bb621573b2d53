import type {ComponentType, Ref} from 'react';

export type CameraPermission = {
    status: 'undetermined' | 'granted' | 'denied';
    requestPermission: () => Promise<unknown>;
};

export type CameraHandle = {

    /** Resolves with the URI of a temporary photo file. */
    capturePhoto(): Promise<string>;
};

export type CameraPreviewProps = {
    ref: Ref<CameraHandle>;
    isActive: boolean;
    onError: (error: Error) => void;
};

export type CameraService = {
    usePermission: () => CameraPermission;
    Preview: ComponentType<CameraPreviewProps>;
};

export type EncodedImage = {uri: string; width: number; height: number};

export type ImageService = {

    /** Writes an upright temporary JPEG whose long side is at most `maxSidePixels`. `quality` is from 0 to 1. */
    encodeJpeg(uri: string, options: {maxSidePixels: number; quality: number}): Promise<EncodedImage>;
};
