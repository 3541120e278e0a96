import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { isAndroid, nativeError, requireInNode } from './bridge';
import { disk, pathOf } from './files';

interface Picture {
  name?: string;
  width?: number;
  height?: number;
  /** The file's content. Without it, a plain picture is drawn. */
  bytes?: Buffer;
}

const sharp = (...args) => requireInNode('sharp')(...args);

async function toAsset(picture: Picture) {
  const { name = 'IMG_0001.jpg', width = 2000, height = 1500 } = picture;
  const format = extname(name).slice(1);
  const create = { width, height, channels: 3, background: 'peru' };
  const bytes =
    picture.bytes ?? (await sharp({ create }).toFormat(format).toBuffer());

  const copy = `${randomUUID()}.${format}`;
  await mkdir(disk.temporary, { recursive: true });
  await writeFile(join(disk.temporary, copy), bytes);
  return {
    uri: `file://${join(disk.temporary, copy)}`,
    fileName: isAndroid() ? name : copy,
    fileSize: bytes.length,
    type: `image/${isAndroid() ? format.replace('jpg', 'jpeg') : format}`,
    width,
    height,
  };
}

let answers = [];

/** What happens the next time a picker opens. Left alone, it is cancelled. */
export const photos = {
  choose(...pictures: Picture[]) {
    answers.push(async () => ({
      assets: await Promise.all(pictures.map(toAsset)),
    }));
  },
  fail(errorCode: 'camera_unavailable' | 'permission' | 'others') {
    answers.push(async () => ({ errorCode }));
  },
  reset() {
    answers = [];
  },
};

async function launch(_options, callback) {
  callback((await answers.shift()?.()) ?? { didCancel: true });
}

export const ImagePicker = { launchCamera: launch, launchImageLibrary: launch };

export const ImageResizer = {
  async createResizedImage(uri, width, height, format, quality, ...rest) {
    const [_mode, onlyScaleDown, _rotation, folder] = rest;
    const iosExtension = format === 'PNG' ? 'png' : 'jpg';
    const name = `${randomUUID()}.${isAndroid() ? format : iosExtension}`;
    const path = join(folder, name);
    const written = await sharp(pathOf(uri))
      .autoOrient()
      .resize(width, height, {
        fit: 'inside',
        withoutEnlargement: onlyScaleDown,
      })
      .toFormat(format.toLowerCase(), { quality })
      .toFile(path)
      .catch(() => {
        throw isAndroid()
          ? nativeError('EUNSPECIFIED', 'Unable to load source image from path')
          : nativeError('0', 'Error decoding image data');
      });
    return {
      path,
      name,
      uri: `file://${path}`,
      size: written.size,
      width: written.width,
      height: written.height,
    };
  },
};
