import type {GrayImage} from '../geometry';
import type {ComponentType, Ref} from 'react';

export type CameraPermission = {
    status: 'undetermined' | 'granted' | 'denied';
    requestPermission: () => Promise<unknown>;
};

export type CameraHandle = {

    /** Resolves with the URI of a temporary photo file, which is upright in the same direction as the preview. */
    capturePhoto(): Promise<string>;
};

/** The side of a frame that is at the top of the preview. Frames keep the sensor's orientation. */
export type FrameOrientation = 'up' | 'left' | 'down' | 'right';

export type CameraFrame = GrayImage & {bytesPerRow: number; orientation: FrameOrientation};

export type CameraPreviewProps = {
    ref: Ref<CameraHandle>;
    isActive: boolean;
    isTorchOn: boolean;

    /** The minimum time between two calls of `onFrame`. */
    frameIntervalMs: number;

    /** A worklet that runs on the camera's thread. `frame.pixels` is valid only during the call. */
    onFrame: (frame: CameraFrame) => void;
    onError: (error: Error) => void;
};

export type CameraService = {
    usePermission: () => CameraPermission;
    useHasTorch: () => boolean;

    /** Fills its parent and shows the whole frame, centered. */
    Preview: ComponentType<CameraPreviewProps>;
};

type EncodedImage = {uri: string; width: number; height: number};

export type ImageService = {

    /** Writes an upright temporary JPEG whose long side is at most `maxSidePixels`. `quality` is from 0 to 1. */
    encodeJpeg(uri: string, options: {maxSidePixels: number; quality: number}): Promise<EncodedImage>;
};
