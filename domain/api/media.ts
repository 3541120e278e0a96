import * as z from 'zod';
import { photoSchema, photoSizeSchema } from '../photo';
import type { Api } from './endpoint';

export const mediaApi = {
  uploadPhoto: {
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG, PNG, WebP or HEIC photo',
    access: 'active',
    upload: 'photo',
    response: photoSchema,
  },
  getPhoto: {
    method: 'get',
    path: '/media/:id/:size.jpg',
    summary: 'Read one size of a photo',
    access: 'anyone',
    params: z.object({ id: z.hex(), size: photoSizeSchema }),
    produces: 'image/jpeg',
  },
} as const satisfies Api;
