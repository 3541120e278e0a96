import { salesApi } from '#domain/api/sales';
import { PAGE_SIZE } from '#domain/limits';
import { reminderTimeOf } from '#domain/reveal';
import type { SaleCard } from '#domain/sale';
import { callApi } from '../../services/api.service';
import { push } from '../../services/push.service';
import type { Notice } from '../../types/push.types';
import { serverNow } from '../clock/server-clock';
import { t } from '../i18n/i18n';
import { currentUser } from '../session/session';

const ID_PREFIX = 'reveal-';

let latestSync = 0;

const reminderOf = ({ id, title }: SaleCard): Notice => ({
  id: ID_PREFIX + id,
  title: t('posting.reminder.title'),
  body: t('posting.reminder.body', { title }),
  link: `/sale/${id}`,
});

/**
 * Sets a reminder for each own sale that would open with its address blurred,
 * and withdraws the rest. It runs again whenever the app reconnects.
 */
export async function syncReminders() {
  const sync = ++latestSync;
  const user = currentUser();
  const query = { limit: PAGE_SIZE.max };
  const own = user?.pushEnabled
    ? await callApi(salesApi.listMySales, { query }).catch(() => null)
    : { results: [] };
  const scheduledIds = await push.scheduled();
  if (!own || sync !== latestSync || user?.id !== currentUser()?.id) {
    return;
  }

  for (const id of scheduledIds.filter(each => each.startsWith(ID_PREFIX))) {
    await push.cancel(id);
  }
  for (const sale of own.results) {
    const now = serverNow();
    const time = reminderTimeOf(sale, now);
    if (time) {
      await push.schedule(reminderOf(sale), time - now);
    }
  }
}
