import { PHOTO_SIZES, type PhotoSize } from '#domain/photo';
import { MEGABYTE, SECOND_MS } from '#domain/units';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { TooManyRequests } from '../../platform/errors';
import {
  fitWithin,
  inspectUpload,
  refuseAsDamaged,
  type Negative,
} from './decoding';

const MAX_BYTES_IN_HAND = 128 * MEGABYTE;
const RETRY_AFTER_MS = 5 * SECOND_MS;
const JPEG_QUALITY = 80;
const PLACEHOLDER_SOURCE_PX = 32;

/** sharp shares libuv's four threads with file reads, which get to keep one. */
const onThread = pLimit(3);
const twoAtATime = pLimit(2);
const oneAtATime = pLimit(1);
let bytesInHand = 0;

// No picture is uploaded twice, so a cache would only hold memory.
sharp.cache(false);

export interface Print {
  size: PhotoSize;
  bytes: Buffer;
  width: number;
  height: number;
}

/** sharp writes no metadata unless it is asked to. */
async function print(negative: Negative, size: PhotoSize): Promise<Print> {
  const { data, info } = await onThread(() =>
    negative()
      .resize(fitWithin(PHOTO_SIZES[size]))
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true }),
  ).catch(refuseAsDamaged);
  return { size, bytes: data, width: info.width, height: info.height };
}

async function placeholderOf({ bytes }: Print): Promise<string> {
  const { data, info } = await sharp(bytes)
    .resize(fitWithin(PLACEHOLDER_SOURCE_PX))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(info.width, info.height, data);
  return Buffer.from(hash).toString('base64');
}

async function printEverySize(negative: Negative) {
  const thumbnailing = print(negative, 'thumb');
  const [full, card, thumb, placeholder] = await Promise.all([
    print(negative, 'full'),
    print(negative, 'card'),
    thumbnailing,
    thumbnailing.then(placeholderOf),
  ]);
  const { width, height } = full;
  return { width, height, placeholder, prints: [full, card, thumb] };
}

/** Makes the stored sizes, within the process's bounds on threads and memory. */
export async function develop(upload: Buffer) {
  if (bytesInHand + upload.length > MAX_BYTES_IN_HAND) {
    throw new TooManyRequests(RETRY_AFTER_MS);
  }
  bytesInHand += upload.length;
  try {
    const { isHeavy, open } = await inspectUpload(upload);
    const work = () => twoAtATime(() => onThread(open).then(printEverySize));
    return await (isHeavy ? oneAtATime(work) : work());
  } finally {
    bytesInHand -= upload.length;
  }
}
