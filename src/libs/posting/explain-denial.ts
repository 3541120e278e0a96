import { openSystemSettings } from '../../services/permissions.service';
import type { PhotoSource } from '../../types/photo-picker.types';
import { askToConfirm } from '../feedback/confirm';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';

/** Says what a refused permission is for, and leads to where it is granted. */
export async function explainDenial(access: PhotoSource | 'location') {
  const title = t(`posting.denied.${access}.title`);
  if (!openSystemSettings) {
    showToast(t('posting.denied.inBrowser', { title }));
    return;
  }
  const wantsSettings = await askToConfirm({
    title,
    message: t(`posting.denied.${access}.why`),
    confirmLabel: t('posting.denied.openSettings'),
  });
  if (wantsSettings) {
    await openSystemSettings();
  }
}
