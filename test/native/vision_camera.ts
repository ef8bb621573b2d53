const photoOutput = {capturePhotoToFile: jest.fn(async () => ({filePath: '/cache/photo.jpg'}))};

export const Camera = jest.fn(() => null);
export const useCameraPermission = jest.fn();
export const usePhotoOutput = () => photoOutput;
