import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import type {ImageService} from '@typings/platform/camera';

export const images: ImageService = {
    async encodeJpeg(uri, {maxSidePixels, quality}) {
        const context = ImageManipulator.manipulate(uri);
        const original = await context.renderAsync();
        if (Math.max(original.width, original.height) > maxSidePixels) {
            context.resize(original.width > original.height ? {width: maxSidePixels} : {height: maxSidePixels});
        }

        const resized = await context.renderAsync();
        try {
            return await resized.saveAsync({format: SaveFormat.JPEG, compress: quality});
        } finally {
            // Decoded bitmaps are native memory, which the JavaScript garbage collector frees too late.
            [original, resized, context].forEach((nativeObject) => nativeObject.release());
        }
    },
};
