import { safetyApi } from '#domain/api/safety';
import type { PublicUser } from '#domain/user';
import { callApi } from '../../services/api.service';
import { askToConfirm } from '../feedback/confirm';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { queryClient, READS } from '../queries/query-client';
import { describeError } from '../utils/error.utils';

type NamedUser = Pick<PublicUser, 'id' | 'displayName'>;

/** Tells how it went. A block changes what almost any call answers. */
async function settle(call: Promise<void>, outcome: string): Promise<boolean> {
  try {
    await call;
  } catch (error) {
    showToast(describeError(error));
    return false;
  }
  void queryClient.invalidateQueries({ queryKey: READS });
  showToast(outcome);
  return true;
}

/** True once the user is blocked. */
export async function confirmAndBlock({ id, displayName: name }: NamedUser) {
  const isConfirmed = await askToConfirm({
    title: t('safety.block.question', { name }),
    message: t('safety.block.effect'),
    confirmLabel: t('safety.block.action'),
    destructive: true,
  });
  if (!isConfirmed) {
    return false;
  }
  return settle(
    callApi(safetyApi.blockUser, { body: { blockedId: id } }),
    t('safety.block.done', { name }),
  );
}

export function unblock({ id, displayName: name }: NamedUser) {
  return settle(
    callApi(safetyApi.unblockUser, { query: { blockedId: id } }),
    t('safety.blocked.unblocked', { name }),
  );
}
