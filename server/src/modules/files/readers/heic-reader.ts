import { readFile } from 'node:fs/promises';

import decodeHeic from 'heic-decode';
import sharp from 'sharp';

import type { FileReader } from './file-reader.ts';
import { resizePage, validateImageSize } from './image-reader.ts';

async function decodeImage(filePath: string) {
  return decodeHeic({ buffer: await readFile(filePath) });
}

/** The prebuilt libvips of sharp has no HEVC decoder. libheif applies the rotation of the image itself. */
export const heicReader: FileReader = {
  async countPages(filePath) {
    const images = await decodeHeic.all({ buffer: await readFile(filePath) });
    images.dispose();
    images.forEach(validateImageSize);
    return 1;
  },

  readPages: async () => [{ text: '', needsOcr: true }],

  async renderPage(filePath, _pageNumber, selectScale) {
    const { data, width, height } = await decodeImage(filePath);
    return resizePage(sharp(data, { raw: { width, height, channels: 4 } }), { width, height }, selectScale);
  },
};
