import { PHOTOS } from '#domain/limits';
import { photoIdOf, type PhotoDetails } from '#domain/photo';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/errors';
import type { PhotoHolder } from '../../platform/tables/media';
import {
  addUses,
  claimPhotos,
  removeUses,
  removeUsesByOwner,
} from './media.store';

/** Makes `urls`, which must be the owner's own uploads, the holder's photos. */
export async function attachPhotos(
  context: Context,
  holder: PhotoHolder,
  ownerId: string,
  urls: string[],
): Promise<[PhotoDetails, ...PhotoDetails[]]> {
  const { db } = context;
  const ids = [...new Set(urls.map(photoIdOf))];
  const rows = await claimPhotos(db, ownerId, ids);
  const [cover, ...others] = urls.map((url, index) => {
    const photo = rows.find(row => row.id === photoIdOf(url));
    if (!photo) {
      throw invalid({ [`photos.${index}`]: 'Upload this photo again.' });
    }
    const { width, height, placeholder } = photo;
    return { url, width, height, placeholder };
  });
  if (!cover) {
    throw invalid({ photos: 'Add at least one photo.' });
  }
  await releasePhotos(context, holder);
  await addUses(db, holder, ids);
  return [cover, ...others];
}

/** Its photos stop being served, but stay a while for a draft to use again. */
export function releasePhotos({ db, clock }: Context, holder: PhotoHolder) {
  return removeUses(db, holder, clock.now() + PHOTOS.unusedLifetimeMs);
}

/** Part of the transaction that deletes an account. */
export function discardPhotosOf({ db, clock }: Context, ownerId: string) {
  return removeUsesByOwner(db, ownerId, clock.now());
}
