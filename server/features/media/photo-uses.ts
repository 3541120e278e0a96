import { photoIdOf, type PhotoDetails } from '#domain/photo';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/errors';
import type { PhotoHolder } from '../../platform/tables/media';

/** Makes `urls`, which must be the owner's own uploads, the holder's photos. */
export async function attachPhotos(
  context: Context,
  holder: PhotoHolder,
  ownerId: string,
  urls: string[],
): Promise<[PhotoDetails, ...PhotoDetails[]]> {
  const { db } = context;
  const ids = [...new Set(urls.map(photoIdOf))];
  const rows = await db('photos').where({ ownerId }).whereIn('id', ids);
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
  await db('photoUses').insert(ids.map(photoId => ({ ...holder, photoId })));
  return [cover, ...others];
}

export async function releasePhotos({ db }: Context, holder: PhotoHolder) {
  await db('photoUses').where(holder).delete();
}
