import { createStore, del, get, set } from 'idb-keyval';
import { v4 as uuid } from 'uuid';
import { PHOTOS } from '#domain/limits';
import type { PickedPhoto } from './photo-picker.service.web';

/** Bytes, because a private window in Safari refuses to store a Blob. */
interface KeptPhoto {
  bytes: ArrayBuffer;
  type: string;
}

const JPEG_QUALITY = 0.85;
const HEIC_SIGNATURE = /^ftyp(hei[cxms]|hev[cx]|mif1|msf1)$/;

const store = createStore('yard-sale-photos', 'photos');
const objectUrls = new Map<string, string>();

/** An image that is never drawn is read only as far as its header. */
async function countPixels(file: File): Promise<number> {
  const image = new Image();
  await new Promise(resolve => {
    image.onload = image.onerror = resolve;
    image.src = URL.createObjectURL(file);
  });
  URL.revokeObjectURL(image.src);
  return image.naturalWidth * image.naturalHeight;
}

async function shrink(file: File): Promise<Blob> {
  if ((await countPixels(file)) > PHOTOS.maxPixels) {
    throw new RangeError('The photo has too many pixels');
  }
  const picture = await createImageBitmap(file);
  const longEdge = Math.max(picture.width, picture.height);
  const scale = Math.min(1, PHOTOS.longEdgePx / longEdge);
  const width = Math.max(1, Math.round(picture.width * scale));
  const height = Math.max(1, Math.round(picture.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser has no room to draw the photo');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Most browsers cannot decode HEIC, which the server then converts. */
async function shrinkUnlessHeic(file: File): Promise<Blob> {
  try {
    return await shrink(file);
  } catch (error) {
    if (HEIC_SIGNATURE.test(await file.slice(4, 12).text())) {
      return new Blob([file], { type: 'image/heic' });
    }
    throw error;
  }
}

export async function keepPhoto({ file }: PickedPhoto): Promise<string> {
  const photo = await shrinkUnlessHeic(file);
  const kept: KeptPhoto = {
    bytes: await photo.arrayBuffer(),
    type: photo.type,
  };
  const name = uuid();
  await set(name, kept, store);
  return name;
}

export async function keptPhotoUri(name: string): Promise<string | undefined> {
  const file = objectUrls.has(name) ? undefined : await keptPhotoPart(name);
  if (file) {
    objectUrls.set(name, URL.createObjectURL(file));
  }
  return objectUrls.get(name);
}

export async function keptPhotoPart(name: string): Promise<File | undefined> {
  const kept = await get<KeptPhoto>(name, store);
  return kept && new File([kept.bytes], name, { type: kept.type });
}

export async function removeKeptPhoto(name: string): Promise<void> {
  const url = objectUrls.get(name);
  if (url) {
    URL.revokeObjectURL(url);
    objectUrls.delete(name);
  }
  await del(name, store);
}
