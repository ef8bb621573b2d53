import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createJpeg } from '../../../../test/factories.ts';
import { uploadSampleScan, writeTemporaryFile } from '../../../../test/sample-files.ts';
import { prepareScanPage } from './prepare-scan-page.ts';

const PHOTO_SIZE = { width: 300, height: 400 };
const [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
const IMAGE_CORNERS = [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT];

/** Projects a position on an A4 page that is tilted by 40 degrees to fractions of the photo. */
function projectTiltedPage({ x, y }) {
  const tilt = (40 * Math.PI) / 180;
  const [acrossMm, downMm] = [(x - 0.5) * 210, (y - 0.5) * 297];
  const scale = 300 / (330 - downMm * Math.sin(tilt));
  return {
    x: 0.5 + (acrossMm * scale) / PHOTO_SIZE.width,
    y: 0.5 + (downMm * Math.cos(tilt) * scale) / PHOTO_SIZE.height,
  };
}

/** Draws a white page with a black top-left quarter on a black desk. */
function createPhoto(project = (point) => point) {
  const drawRectangle = (size, colour) => {
    const corners = IMAGE_CORNERS.map(({ x, y }) => project({ x: x * size, y: y * size }));
    return `<polygon fill="${colour}" points="${corners.map(({ x, y }) => [x * PHOTO_SIZE.width, y * PHOTO_SIZE.height])}"/>`;
  };
  const shapes = drawRectangle(1, 'white') + drawRectangle(0.5, 'black');
  return sharp(Buffer.from(`<svg width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}">${shapes}</svg>`)).jpeg();
}

async function preparePhoto(photo, corners) {
  return prepareScanPage({ filePath: await writeTemporaryFile(await photo.toBuffer()), corners });
}

/** Returns the brightness of each quarter in reading order, from 0 to 10. */
async function measureQuarters(jpeg) {
  const { data, info } = await sharp(jpeg).grayscale().raw().toBuffer({ resolveWithObject: true });
  const sums = [0, 0, 0, 0];
  data.forEach((value, index) => {
    sums[(index < data.length / 2 ? 0 : 2) + (index % info.width < info.width / 2 ? 0 : 1)] += value;
  });
  return sums.map((sum) => Math.round((40 * sum) / (255 * data.length)));
}

describe('prepareScanPage', () => {
  it.each([[null], [IMAGE_CORNERS]])('keeps the bytes of an upright photo with the corners %j', async (corners) => {
    expect(await preparePhoto(createPhoto(), corners)).toEqual(await createPhoto().toBuffer());
  });

  it.each([
    [1, [0, 10, 10, 10], 300],
    [2, [10, 0, 10, 10], 300],
    [3, [10, 10, 10, 0], 300],
    [4, [10, 10, 0, 10], 300],
    [5, [0, 10, 10, 10], 400],
    [6, [10, 0, 10, 10], 400],
    [7, [10, 10, 10, 0], 400],
    [8, [10, 10, 0, 10], 400],
  ])('applies EXIF orientation %i', async (orientation, expectedQuarters, expectedWidth) => {
    const page = await preparePhoto(createPhoto().withMetadata({ orientation }), null);

    expect(await measureQuarters(page)).toEqual(expectedQuarters);
    expect((await sharp(page).metadata()).width).toBe(expectedWidth);
  });

  it('straightens a tilted page', async () => {
    const page = await preparePhoto(createPhoto(projectTiltedPage), IMAGE_CORNERS.map(projectTiltedPage));

    expect(await measureQuarters(page)).toEqual([0, 10, 10, 10]);
  });

  it('restores the proportions of a tilted page', async () => {
    const page = await preparePhoto(createPhoto(projectTiltedPage), IMAGE_CORNERS.map(projectTiltedPage));

    const { width, height } = await sharp(page).metadata();
    expect(width / height).toBeCloseTo(210 / 297, 2);
  });

  it('rotates the page when the corners are shifted', async () => {
    const page = await preparePhoto(createPhoto(), [BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT]);

    expect(await measureQuarters(page)).toEqual([10, 0, 10, 10]);
  });

  it('applies the corners after the EXIF orientation', async () => {
    const topHalf = [TOP_LEFT, TOP_RIGHT, { x: 1, y: 0.5 }, { x: 0, y: 0.5 }];

    const page = await preparePhoto(createPhoto().withMetadata({ orientation: 6 }), topHalf);

    expect(await measureQuarters(page)).toEqual([10, 0, 10, 0]);
  });
});

describe('pageCorners of POST /documents/scan', () => {
  it('reaches the page that it describes', async () => {
    const jpeg = await createPhoto().toBuffer();
    const { client, getFileUrl } = await uploadSampleScan(
      [jpeg, jpeg, jpeg],
      [null, null, [BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT]],
    );

    const response = await client.get(`${await getFileUrl()}/pages/3/thumbnail`);

    const { width, height } = await sharp(response.body).metadata();
    expect(width / height).toBeCloseTo(297 / 210, 2);
  });

  it.each([
    ['a wrong entry count', [null, null]],
    ['three points', [[TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT]]],
    ['a point outside the image', [[TOP_LEFT, { x: 1.5, y: 0 }, BOTTOM_RIGHT, BOTTOM_LEFT]]],
    ['crossed edges', [[TOP_LEFT, BOTTOM_RIGHT, TOP_RIGHT, BOTTOM_LEFT]]],
    ['counterclockwise order', [IMAGE_CORNERS.toReversed()]],
    ['coincident points', [[TOP_LEFT, TOP_LEFT, BOTTOM_RIGHT, BOTTOM_LEFT]]],
  ])('is refused with %s', async (_description, pageCorners) => {
    const { response } = await uploadSampleScan([await createJpeg()], pageCorners);

    expect(response.body.code).toBe('validation_failed');
  });
});
