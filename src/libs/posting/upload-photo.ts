import { mediaApi } from '#domain/api/media';
import type { PhotoDetails } from '#domain/photo';
import { ApiError } from '../../services/api-error';
import { uploadFile } from '../../services/api.service';
import { keptPhotoPart } from '../../services/photo-files.service';
import { t } from '../i18n/i18n';

export async function uploadKeptPhoto(
  file: string,
  options?: Parameters<typeof uploadFile>[2],
): Promise<PhotoDetails> {
  const part = await keptPhotoPart(file);
  if (!part) {
    const message = t('posting.photos.fileGone');
    throw new ApiError(400, {
      code: 'invalid',
      message,
      fields: { photo: message },
    });
  }
  return uploadFile(mediaApi.uploadPhoto, part, options);
}
