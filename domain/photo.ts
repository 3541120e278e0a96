import * as z from 'zod';
import { PHOTOS } from './limits';

export const photoSizeSchema = z.enum(['thumb', 'card', 'full']);

export type PhotoSize = z.infer<typeof photoSizeSchema>;

/** The long edge of each stored size, in pixels. */
export const PHOTO_SIZES: Record<PhotoSize, number> = {
  thumb: 360,
  card: 720,
  full: PHOTOS.longEdgePx,
};

const FULL_SIZE_URL = /^\/media\/([0-9a-f]{32})\/full\.jpg$/;

export const photoUrlSchema = z
  .string()
  .regex(FULL_SIZE_URL, 'Expected the url that POST /media gave.');

export const photoSchema = z.object({
  url: photoUrlSchema,
  width: z.int(),
  height: z.int(),
  placeholder: z.string().describe('A ThumbHash, in base64'),
});

export const coverSchema = photoSchema.pick({ url: true, placeholder: true });

export type PhotoDetails = z.infer<typeof photoSchema>;
export type Cover = z.infer<typeof coverSchema>;

export const photoUrlOf = (id: string) => `/media/${id}/full.jpg`;
export const photoIdOf = (url: string) => url.replace(FULL_SIZE_URL, '$1');

/** Any other URL, such as a draft's local file, has only the one size. */
export function photoUrlAt(url: string, size: PhotoSize): string {
  return url.replace(FULL_SIZE_URL, `/media/$1/${size}.jpg`);
}
