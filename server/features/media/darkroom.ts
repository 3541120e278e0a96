import { PHOTO_SIZES, photoSizeSchema, type PhotoSize } from '#domain/photo';
import { MEGABYTE, SECOND_MS } from '#domain/units';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { perServer } from '../../platform/context';
import { TooManyRequests } from '../../platform/errors';
import { fitWithin, inspectUpload, type Bitmap } from './decoding';

/** sharp shares libuv's four threads with file reads, which must not wait. */
const PHOTOS_AT_ONCE = 2;
const MAX_BYTES_IN_HAND = 128 * MEGABYTE;
const RETRY_AFTER_MS = 5 * SECOND_MS;
const JPEG_QUALITY = 80;
const PLACEHOLDER_SOURCE_PX = 32;

// No picture is read twice, so a cache would only hold memory.
sharp.cache(false);

export interface Print {
  size: PhotoSize;
  bytes: Buffer;
}

const shrink = ({ data, info }: Bitmap, longEdge: number) =>
  sharp(data, { raw: info }).resize(fitWithin(longEdge));

async function print(bitmap: Bitmap, size: PhotoSize): Promise<Print> {
  const bytes = await shrink(bitmap, PHOTO_SIZES[size])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { size, bytes };
}

async function placeholderOf(bitmap: Bitmap): Promise<string> {
  const { data, info } = await shrink(bitmap, PLACEHOLDER_SOURCE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(info.width, info.height, data);
  return Buffer.from(hash).toString('base64');
}

/** Prints are made from bare pixels, so no metadata can reach them. */
async function printEverySize(bitmap: Bitmap) {
  const [placeholder, ...prints] = await Promise.all([
    placeholderOf(bitmap),
    ...photoSizeSchema.options.map(size => print(bitmap, size)),
  ]);
  const { width, height } = bitmap.info;
  return { width, height, placeholder, prints };
}

/** Turns uploads into the stored sizes, within bounds on threads and memory. */
export const darkroomOf = perServer(() => {
  const inTurn = pLimit(PHOTOS_AT_ONCE);
  const alone = pLimit(1);
  let bytesInHand = 0;

  async function develop(upload: Buffer) {
    if (bytesInHand + upload.length > MAX_BYTES_IN_HAND) {
      throw new TooManyRequests(RETRY_AFTER_MS);
    }
    bytesInHand += upload.length;
    try {
      const { isHeavy, decode } = await inspectUpload(upload);
      const work = () => inTurn(async () => printEverySize(await decode()));
      return await (isHeavy ? alone(work) : work());
    } finally {
      bytesInHand -= upload.length;
    }
  }

  return { develop };
});
