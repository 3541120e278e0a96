import { PHOTOS } from '#domain/limits';
import { SECOND_MS } from '#domain/units';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp, { type Raw, type ResizeOptions, type Sharp } from 'sharp';
import { Refusal } from '../../platform/errors';

/** JPEG, PNG, WebP and HEIF. No other parser, such as SVG's, sees an upload. */
const SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP|.{4}ftyp)/s;
const SIGNATURE_BYTES = 12;

const MEGAPIXEL = 1_000_000;
/** Only a baseline JPEG is shrunk as it is read. The rest may unpack whole. */
const MAX_UNPACKED_PIXELS = 65 * MEGAPIXEL;
const HEAVY_PIXELS = 13 * MEGAPIXEL;
const TIMEOUT_SECONDS = 60;

/** Upright, opaque sRGB pixels, at most the full size. */
export interface Bitmap {
  data: Buffer;
  info: Raw;
}

export const fitWithin = (longEdge: number): ResizeOptions => ({
  width: longEdge,
  height: longEdge,
  fit: 'inside',
  withoutEnlargement: true,
});

const refuse = (status: number, code: string, message: string) =>
  new Refusal(status, code, message, { photo: message });

function refuseAsDamaged(): never {
  throw refuse(400, 'invalid', 'This photo is damaged or cut short.');
}

/** Reads only the header, so that a refusal costs no decoding. */
export async function inspectUpload(upload: Buffer) {
  if (!SIGNATURE.test(upload.toString('latin1', 0, SIGNATURE_BYTES))) {
    throw refuse(400, 'invalid', 'Use a JPEG, PNG, WebP or HEIC photo.');
  }
  // Cameras write harmless oddities that count as warnings.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const header = await image.metadata().catch(refuseAsDamaged);

  const pixels = header.width * header.height;
  const isStreamed = header.format === 'jpeg' && !header.isProgressive;
  const maxPixels = isStreamed ? PHOTOS.maxPixels : MAX_UNPACKED_PIXELS;
  if (pixels > maxPixels) {
    const limit = `${maxPixels / MEGAPIXEL} megapixels`;
    throw refuse(413, 'too_large', `This photo has more than ${limit}.`);
  }

  const isHeic = header.compression === 'hevc';
  return {
    isHeavy: isHeic || pixels > HEAVY_PIXELS,
    decode: async () => toBitmap(isHeic ? await unpackHeic(upload) : image),
  };
}

async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(fitWithin(PHOTOS.longEdgePx))
    .toColourspace('srgb')
    .timeout({ seconds: TIMEOUT_SECONDS })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  const { width, height, channels } = info;
  return { data, info: { width, height, channels } };
}

/**
 * sharp has no HEVC decoder. The WebAssembly one takes seconds and never gives
 * memory back, so each photo gets a thread of its own.
 */
async function unpackHeic(upload: Buffer): Promise<Sharp> {
  const worker = new Worker(new URL('./heic-worker.js', import.meta.url), {
    workerData: { upload, maxPixels: MAX_UNPACKED_PIXELS },
    // The decoder prints its complaints, which do not belong in the log.
    stdout: true,
  });
  try {
    const signal = AbortSignal.timeout(TIMEOUT_SECONDS * SECOND_MS);
    const [unpacked] = await once(worker, 'message', { signal });
    const { data, width, height } = unpacked ?? refuseAsDamaged();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}
