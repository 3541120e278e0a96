import { photoUrlAt } from '#domain/photo';
import { meanBy, range } from 'es-toolkit';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { packagePath } from '../platform/package-files';

const REAL_PHOTOS = packagePath('..', 'shared', 'data', 'photos', 'formats');

/** Photos from real cameras. They are kept outside the project, and may be absent. */
export const realPhotoPaths = (
  existsSync(REAL_PHOTOS) ? readdirSync(REAL_PHOTOS) : []
)
  .filter(name => /\.(jpg|heic)$/.test(name))
  .map(name => join(REAL_PHOTOS, name));

export const NO_REAL_PHOTOS = '../shared/data/photos/formats is absent';

export const fetchPhoto = (server, url, size = 'full') =>
  fetch(server.url + photoUrlAt(url, size));

export async function downloadPhoto(server, url, size = 'full') {
  const response = await fetchPhoto(server, url, size);
  return Buffer.from(await response.arrayBuffer());
}

/** Rewrites the size in a PNG's header, leaving its pixels as they are. */
export function claimingSize(png, width, height) {
  const header = png.subarray(png.indexOf('IHDR'));
  header.writeUInt32BE(width, 4);
  header.writeUInt32BE(height, 8);
  header.writeUInt32BE(crc32(header.subarray(0, 17)), 17);
  return png;
}

/** The kinds of metadata that a picture carries. */
export async function metadataIn(picture) {
  const header = await sharp(picture).metadata();
  return ['exif', 'icc', 'iptc', 'xmp', 'orientation', 'comments'].filter(
    kind => header[kind],
  );
}

/** Whether two pictures show the same scene the same way up. */
export async function lookAlike(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map(picture =>
      sharp(picture).resize(8, 8, { fit: 'fill' }).raw().toBuffer(),
    ),
  );
  return meanBy(range(a.length), index => Math.abs(a[index] - b[index])) < 6;
}
