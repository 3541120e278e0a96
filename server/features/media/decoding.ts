import { PHOTOS } from '#domain/limits';
import { SECOND_MS } from '#domain/units';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp, { type Metadata, type ResizeOptions, type Sharp } from 'sharp';
import { Refusal } from '../../platform/errors';

/** JPEG, PNG, WebP and HEIF. No other parser, such as SVG's, sees an upload. */
const SIGNATURE = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP|.{4}ftyp)/s;
const SIGNATURE_BYTES = 12;
const BOX_LENGTH_BYTES = 4;
const LONG_BOX_HEADER_BYTES = 16;

const MEGAPIXEL = 1_000_000;
/** Only a baseline JPEG is shrunk as it is read. The rest may unpack whole. */
const MAX_UNPACKED_PIXELS = 65 * MEGAPIXEL;
/** Rows are buffered by the hundred, so even a sliver can fill the memory. */
const MAX_EDGE_PX = 32_000;
const HEAVY_PIXELS = 13 * MEGAPIXEL;
const TIMEOUT_SECONDS = 60;

/** Starts a pipeline on the picture: upright, opaque and cheap to read. */
export type Negative = () => Sharp;

export const fitWithin = (longEdge: number): ResizeOptions => ({
  width: longEdge,
  height: longEdge,
  fit: 'inside',
  withoutEnlargement: true,
});

const refuse = (status: number, code: string, message: string) =>
  new Refusal(status, code, message, { photo: message });

export function refuseAsDamaged(): never {
  throw refuse(400, 'invalid', 'This photo is damaged or cut short.');
}

/** Reads only the header, so that a refusal costs no decoding. */
export async function inspectUpload(upload: Buffer) {
  if (!SIGNATURE.test(upload.toString('latin1', 0, SIGNATURE_BYTES))) {
    throw refuse(400, 'invalid', 'Use a JPEG, PNG, WebP or HEIC photo.');
  }
  // Cameras write harmless oddities that count as warnings.
  const read = () =>
    sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const header = await read().metadata().catch(refuseAsDamaged);
  checkDimensions(header);

  const { width, height, compression } = header;
  const isHeic = compression === 'hevc';
  async function open(): Promise<Negative> {
    if (isStreamed(header) && Math.max(width, height) <= PHOTOS.longEdgePx) {
      return () => straighten(read());
    }
    return shrinkOnce(isHeic ? await unpackHeic(upload) : read());
  }

  return { isHeavy: isHeic || width * height > HEAVY_PIXELS, open };
}

const isStreamed = ({ format, isProgressive }: Metadata) =>
  format === 'jpeg' && !isProgressive;

function maxPixelsOf(header: Metadata): number {
  if (isStreamed(header)) {
    return PHOTOS.maxPixels;
  }
  const unpacksTo16Bits = header.isProgressive && header.depth === 'ushort';
  return unpacksTo16Bits ? MAX_UNPACKED_PIXELS / 2 : MAX_UNPACKED_PIXELS;
}

function checkDimensions(header: Metadata) {
  const { width, height } = header;
  const maxPixels = maxPixelsOf(header);
  const refuseOver = (limit: string) =>
    refuse(413, 'too_large', `This photo has more than ${limit}.`);
  if (width * height > maxPixels) {
    throw refuseOver(`${maxPixels / MEGAPIXEL} megapixels`);
  }
  if (Math.max(width, height) > MAX_EDGE_PX) {
    throw refuseOver(`${MAX_EDGE_PX} pixels on one side`);
  }
}

const straighten = (image: Sharp) =>
  image.autoOrient().flatten({ background: 'white' }).toColourspace('srgb');

async function shrinkOnce(image: Sharp): Promise<Negative> {
  const { data, info } = await straighten(image)
    .resize(fitWithin(PHOTOS.longEdgePx))
    .timeout({ seconds: TIMEOUT_SECONDS })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  const { width, height, channels } = info;
  return () => sharp(data, { raw: { width, height, channels } });
}

/** The HEIC decoder paints missing data green, so the length is checked here. */
function endsInsideItsData(heic: Buffer): boolean {
  const box = heic.indexOf('mdat') - BOX_LENGTH_BYTES;
  if (box < 0 || box + LONG_BOX_HEADER_BYTES > heic.length) {
    return true;
  }
  const length = heic.readUInt32BE(box);
  const isLong = length === 1;
  return (
    box + (isLong ? Number(heic.readBigUInt64BE(box + 8)) : length) >
    heic.length
  );
}

/**
 * sharp has no HEVC decoder. The WebAssembly one takes seconds and never gives
 * memory back, so each photo gets a thread of its own.
 */
async function unpackHeic(upload: Buffer): Promise<Sharp> {
  if (endsInsideItsData(upload)) {
    refuseAsDamaged();
  }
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
