import { t } from '../i18n/i18n';
import type { Problem } from './problem';
import type { DraftPhotos, FormPhoto } from './useDraftPhotos';

const field = 'photos';

/** Offline, the uploads are left to the outbox and hold nothing up. */
export function findPhotoProblems(
  { photos, isAdding }: DraftPhotos,
  canUpload: boolean,
): Problem[] {
  const countOf = (status: FormPhoto['upload']['status']) =>
    photos.filter(photo => photo.upload.status === status).length;

  if (isAdding) {
    return [{ field, kind: 'pending', reason: t('posting.reasons.adding') }];
  }
  if (photos.length === 0) {
    const reason = t('posting.reasons.noPhotos');
    return [
      { field, kind: 'missing', reason, message: t('posting.photos.needed') },
    ];
  }
  if (countOf('refused') > 0) {
    const reason = t('posting.reasons.refused', { count: countOf('refused') });
    return [{ field, kind: 'wrong', reason }];
  }
  const unsent = photos.length - countOf('done');
  if (!canUpload || unsent === 0) {
    return [];
  }
  if (countOf('failed') > 0) {
    const reason = t('posting.reasons.failed', { count: countOf('failed') });
    return [{ field, kind: 'wrong', reason }];
  }
  const reason = t('posting.reasons.uploading', { count: unsent });
  return [{ field, kind: 'pending', reason }];
}
