import type { mediaApi } from '#domain/api/media';
import type { Routes } from '../route';
import { readPhoto, storePhoto } from './media.service';

export const mediaRoutes: Routes<typeof mediaApi> = {
  uploadPhoto: ({ context, viewer, file }) =>
    storePhoto(context, viewer.id, file),

  getPhoto: async ({ context, params }) => ({
    body: await readPhoto(context, params),
    headers: { 'Cache-Control': 'public, max-age=31536000, immutable' },
  }),
};
