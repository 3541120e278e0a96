import { Linking } from 'react-native';
import { salePagePath, saleCalendarPath } from '#domain/api/share';
import type { SaleCard } from '#domain/sale';
import { hasEnded } from '#domain/sale-state';
import { addressOf } from '#domain/trip';
import { copyText } from '../../services/clipboard.service';
import { settings } from '../../services/settings.service';
import { shareLink } from '../../services/share.service';
import { serverNow } from '../clock/server-clock';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { formatBlock } from '../utils/time.utils';
import { describeArea } from './place-wording';

/** Holds only what a guest may see, even when the sharer knows the address. */
function shareTextOf(sale: SaleCard, now: number): string {
  const isOver = hasEnded(sale, now);
  const hoursLeft = sale.dates.filter(({ end }) => now < Date.parse(end));
  const lines = [
    t('sale.share.heading', { title: sale.title }),
    ...(isOver ? [t('sale.hours.ended')] : hoursLeft.map(formatBlock)),
    sale.addressBlurred || isOver ? describeArea(sale) : addressOf(sale),
    sale.categories.map(each => t(`common.categories.${each}`)).join(', '),
    sale.pricingNotes,
  ];
  return lines.filter(Boolean).join('\n');
}

export async function shareSale(sale: SaleCard, publicUrl?: string | null) {
  const outcome = await shareLink({
    title: sale.title,
    text: shareTextOf(sale, serverNow()),
    url: (publicUrl ?? settings.serverUrl) + salePagePath(sale.id),
  });
  if (outcome === 'copied' || outcome === 'failed') {
    showToast(t(`sale.share.${outcome}`));
  }
}

/** The system's browser hands the file to the calendar app. */
export async function addToCalendar(saleId: string) {
  try {
    await Linking.openURL(settings.serverUrl + saleCalendarPath(saleId));
  } catch {
    showToast(t('sale.hours.calendarFailed'));
  }
}

export async function copyAddress(address: string) {
  const isCopied = await copyText(address);
  showToast(t(isCopied ? 'sale.where.copied' : 'sale.where.copyFailed'));
}
