import { PHOTOS } from '#domain/limits';
import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { afterAll, describe, expect, test } from 'vitest';
import {
  claimingSize,
  downloadPhoto,
  fetchPhoto,
  lookAlike,
  metadataIn,
  NO_REAL_PHOTOS,
  realPhotoPaths,
} from '../../testing/photos';
import { startTestServer } from '../../testing/server';

const server = await startTestServer();
const seller = await server.register();
afterAll(() => server.stop());

const canvas = (width, height, background = '#C83214') =>
  sharp({ create: { width, height, background, channels: 4 } });

const noise = () =>
  sharp({
    create: {
      width: 300,
      height: 200,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });

async function stored(file) {
  const details = await seller.call('uploadPhoto', { file });
  return { ...details, full: await downloadPhoto(server, details.url) };
}

async function expectColour(picture, colour, tolerance) {
  const { channels } = await sharp(picture).stats();
  expect(channels).toHaveLength(3);
  channels.forEach(({ mean }, index) =>
    expect(Math.abs(mean - colour[index])).toBeLessThan(tolerance),
  );
}

test('a photo is stored in three sizes that may be cached for good', async () => {
  const photo = await stored(await canvas(4000, 3000).jpeg().toBuffer());
  expect(photo).toMatchObject({ width: 1600, height: 1200 });

  for (const [size, width] of Object.entries({
    full: 1600,
    card: 720,
    thumb: 360,
  })) {
    const response = await fetchPhoto(server, photo.url, size);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(response.headers.get('cache-control')).toContain('immutable');
    const header = await sharp(await response.arrayBuffer()).metadata();
    expect(header).toMatchObject({
      format: 'jpeg',
      width,
      height: width * 0.75,
    });
  }
  const { r, b } = thumbHashToAverageRGBA(
    Buffer.from(photo.placeholder, 'base64'),
  );
  expect(r).toBeCloseTo(200 / 255, 1);
  expect(b).toBeCloseTo(20 / 255, 1);
});

test.each([
  ['a small photo is not scaled up', [300, 200], [300, 200]],
  ['a panorama keeps its shape', [12_000, 1500], [1600, 200]],
  ['a sliver keeps a pixel of height', [8000, 1], [1600, 1]],
])('%s', async (_name, size, [width, height]) => {
  const photo = await stored(
    await canvas(...size)
      .jpeg()
      .toBuffer(),
  );
  expect(photo).toMatchObject({ width, height });
});

test.each([
  ['WebP', image => image.webp()],
  ['a progressive JPEG', image => image.jpeg({ progressive: true })],
  ['a CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ['a 16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['a palette PNG', image => image.png({ palette: true })],
  ['a Display P3 JPEG', image => image.withIccProfile('p3').jpeg()],
])(
  '%s keeps its colours, whatever the file is called',
  async (_name, encode) => {
    const { full } = await stored(await encode(canvas(60, 40)).toBuffer());
    await expectColour(full, [200, 50, 20], 25);
    expect(await metadataIn(full)).toEqual([]);
  },
);

test.each([
  ['PNG', image => image.png()],
  ['16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['greyscale PNG', image => image.toColourspace('b-w').png()],
  ['WebP', image => image.webp()],
])('what is transparent in a %s turns white', async (_name, encode) => {
  const { full } = await stored(
    await encode(canvas(60, 40, '#0000')).toBuffer(),
  );
  await expectColour(full, [255, 255, 255], 2);
});

test.each(range(1, 9))(
  'orientation %i comes out upright, without its location',
  async orientation => {
    const corner = {
      input: await canvas(40, 10, 'blue').png().toBuffer(),
      gravity: 'northwest',
    };
    const file = await canvas(60, 40)
      .composite([corner])
      .withExif({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 22/1 2700/100' },
      })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    expect(await metadataIn(file)).toContain('exif');

    const { full, width } = await stored(file);
    expect(width).toBe(orientation < 5 ? 60 : 40);
    expect(
      await lookAlike(full, await sharp(file).autoOrient().toBuffer()),
    ).toBe(true);
    expect(await lookAlike(full, file)).toBe(orientation === 1);
    expect(await metadataIn(full)).toEqual([]);
  },
);

describe('photos from real cameras', () => {
  const read = name =>
    readFileSync(realPhotoPaths.find(path => path.includes(name)));

  test('come out upright and with no metadata', async ({ skip }) => {
    skip(realPhotoPaths.length === 0, NO_REAL_PHOTOS);
    for (const path of realPhotoPaths) {
      const { full, width, height } = await stored(readFileSync(path));
      const upright = (await sharp(path).metadata()).autoOrient;
      expect(width / height).toBeCloseTo(upright.width / upright.height, 2);
      expect(await metadataIn(full)).toEqual([]);
      expect(await lookAlike(full, read('Landscape_1'))).toBe(
        path.includes('Landscape'),
      );
    }
  });

  test('are refused when a HEIC is cut short', async ({ skip }) => {
    skip(realPhotoPaths.length === 0, NO_REAL_PHOTOS);
    const whole = read('.heic');
    const file = whole.subarray(0, whole.length / 2);
    expect(await seller.refusal('uploadPhoto', { file })).toMatchObject({
      status: 400,
    });
  });
});

describe('a refusal names the photo and the cause', () => {
  async function expectRefusal(file, status, cause) {
    const refusal = await seller.refusal('uploadPhoto', { file });
    expect(refusal).toMatchObject({
      status,
      fields: { photo: expect.stringContaining(cause) },
    });
  }

  test.each([
    ['an empty file', ''],
    ['text', 'A lamp and two chairs'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('for %s', (_name, text) =>
    expectRefusal(Buffer.from(text), 400, 'JPEG, PNG, WebP or HEIC'),
  );

  test.each(['jpeg', 'png', 'webp'])(
    'for a %s that is cut short',
    async format => {
      const whole = await noise().toFormat(format).toBuffer();
      await expectRefusal(
        whole.subarray(0, whole.length / 2),
        400,
        'cut short',
      );
      await expectRefusal(whole.subarray(0, 20), 400, 'cut short');
    },
  );

  test('for one byte more than the limit', async () => {
    const photo = await noise().jpeg().toBuffer();
    const paddedTo = length => Buffer.concat([photo], length);
    await stored(paddedTo(PHOTOS.maxBytes));
    await expectRefusal(paddedTo(PHOTOS.maxBytes + 1), 413, '8 MB');
  });

  test.each([
    [false, 'ffc0', 15_000, '210 megapixels'],
    [true, 'ffc2', 9000, '65 megapixels'],
  ])(
    'for an absurd pixel count (progressive: %s)',
    async (progressive, frameMarker, edge, limit) => {
      const file = await canvas(8, 8).jpeg({ progressive }).toBuffer();
      const frame = file.indexOf(frameMarker, 0, 'hex');
      file.writeUInt16BE(edge, frame + 5);
      file.writeUInt16BE(edge, frame + 7);
      await expectRefusal(file, 413, limit);
    },
  );

  test.each([
    [400_000, 30, 'pixels on one side'],
    [6000, 6000, '32.5 megapixels'],
  ])(
    'for an interlaced 16-bit PNG of %i by %i',
    async (width, height, limit) => {
      const image = canvas(8, 8).toColourspace('rgb16');
      const png = await image.png({ progressive: true }).toBuffer();
      const file = claimingSize(png, width, height);
      await expectRefusal(file, 413, limit);
    },
  );
});
