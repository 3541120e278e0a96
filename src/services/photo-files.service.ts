import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { PHOTOS } from '#domain/limits';
import type { PickedPhoto } from './photo-picker.service';

/** iOS moves this folder at each update, so only names within it are stored. */
const FOLDER = `${DocumentDirectoryPath}/photos`;
const JPEG_QUALITY = 85;

/** As JPEG its clear parts would be black. As PNG, the server whitens them. */
const MAY_BE_TRANSPARENT = /\.(png|webp|gif)$/i;

const uriOf = (name: string) => `file://${FOLDER}/${name}`;

async function removeFile(uri: string): Promise<void> {
  if (await exists(uri)) {
    await unlink(uri);
  }
}

/**
 * Keeps an upright copy, resized and without metadata, and gives its name.
 * Rejects if the file is not a picture.
 */
export async function keepPhoto({ uri }: PickedPhoto): Promise<string> {
  await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  const rotation = 0;
  const keepMetadata = false;
  const { name } = await ImageResizer.createResizedImage(
    uri,
    PHOTOS.longEdgePx,
    PHOTOS.longEdgePx,
    MAY_BE_TRANSPARENT.test(uri) ? 'PNG' : 'JPEG',
    JPEG_QUALITY,
    rotation,
    FOLDER,
    keepMetadata,
    { onlyScaleDown: true },
  );
  await removeFile(uri);
  return name;
}

/** For an Image's `source`. Undefined if the file is gone. */
export async function keptPhotoUri(name: string): Promise<string | undefined> {
  return (await exists(uriOf(name))) ? uriOf(name) : undefined;
}

/** For `FormData.append`. Undefined if the file is gone. */
export async function keptPhotoPart(name: string) {
  const uri = await keptPhotoUri(name);
  const type = MAY_BE_TRANSPARENT.test(name) ? 'image/png' : 'image/jpeg';
  return uri ? { uri, name, type } : undefined;
}

export function removeKeptPhoto(name: string): Promise<void> {
  return removeFile(uriOf(name));
}
