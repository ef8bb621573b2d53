import {randomUUID} from 'node:crypto';

import {fileSizesByUri} from './expo_file_system';

export const SaveFormat = {JPEG: 'jpeg'};

/** Every photo is 3000 by 4000 pixels and encodes to `compress` bytes per pixel. */
export const ImageManipulator = {
    manipulate() {
        let size = {width: 3000, height: 4000};
        return {
            release: jest.fn(),
            resize({height}) {
                size = {width: Math.round(size.width * height / size.height), height};
            },
            renderAsync: async () => ({
                ...size,
                release: jest.fn(),
                async saveAsync({compress}) {
                    const uri = `file:///cache/${randomUUID()}.jpg`;
                    fileSizesByUri.set(uri, size.width * size.height * compress);
                    return {uri, ...size};
                },
            }),
        };
    },
};
