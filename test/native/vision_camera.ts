const photoOutput = {capturePhotoToFile: jest.fn(async () => ({filePath: '/cache/photo.jpg'}))};

export const CommonResolutions = {HD_4_3: {width: 768, height: 1024}};
export const Camera = jest.fn(() => null);
export const useCameraDevice = () => ({hasTorch: true});
export const useCameraPermission = jest.fn();
export const usePhotoOutput = () => photoOutput;
export const useFrameOutput = (options) => options;

export function getCameraProps() {
    return Camera.mock.lastCall[0];
}

/** Delivers a result of `buildCameraFrame` to the camera's frame output, and returns the native frame. */
export function emitNativeFrame({pixels, bytesPerRow, ...properties}) {
    const planes = [{bytesPerRow, getPixelBuffer: () => pixels.buffer}];
    const frame = {...properties, getPlanes: jest.fn(() => planes), dispose: jest.fn()};
    getCameraProps().outputs.find((output) => output.pixelFormat === 'yuv').onFrame(frame);
    return frame;
}
