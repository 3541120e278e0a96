import { PHOTOS } from '#domain/limits';
import { MEGABYTE } from '#domain/units';
import { keepPhoto } from '../../services/photo-files.service';
import {
  pickPhotos,
  type PickedPhoto,
} from '../../services/photo-picker.service';
import type { PhotoSource } from '../../types/photo-picker.types';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { explainDenial } from './explain-denial';

/** Opens the system's picker, and tells the user if it could not be used. */
export async function pickOrExplain(
  source: PhotoSource,
  limit: number,
): Promise<PickedPhoto[]> {
  const outcome = await pickPhotos(source, limit);
  if (outcome.status === 'picked') {
    return outcome.photos;
  }
  if (outcome.status === 'denied') {
    await explainDenial(source);
  } else if (outcome.status !== 'cancelled') {
    showToast(t(`posting.picker.${outcome.status}`));
  }
  return [];
}

/**
 * Resizes and keeps up to `limit` photos, one by one to spare memory. Gives a
 * sentence for each that it leaves out.
 */
export async function keepPhotos(
  picked: PickedPhoto[],
  limit: number,
  onKept: (file: string) => void,
): Promise<string[]> {
  const refusals: string[] = [];
  let room = limit;
  for (const [index, photo] of picked.entries()) {
    const name =
      photo.name ?? t('posting.photos.numbered', { number: index + 1 });
    if (room === 0) {
      const count = picked.length - index;
      return [...refusals, t('posting.picker.noRoom', { count })];
    }
    if (photo.bytes > PHOTOS.maxBytes) {
      const megabytes = PHOTOS.maxBytes / MEGABYTE;
      refusals.push(t('posting.picker.tooLarge', { name, megabytes }));
      continue;
    }
    try {
      onKept(await keepPhoto(photo));
      room -= 1;
    } catch (error) {
      const cause =
        error instanceof RangeError ? 'tooManyPixels' : 'unreadable';
      refusals.push(t(`posting.picker.${cause}`, { name }));
    }
  }
  return refusals;
}

/** The names of the kept files. Whatever went wrong has been explained. */
export async function choosePhotos(source: PhotoSource, limit: number) {
  const files: string[] = [];
  const picked = await pickOrExplain(source, limit);
  const refusals = await keepPhotos(picked, limit, file => files.push(file));
  if (refusals.length > 0) {
    showToast(refusals.join(' '));
  }
  return files;
}
