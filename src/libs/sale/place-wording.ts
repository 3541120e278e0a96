import type { SaleLocation } from '#domain/sale';
import { hasEnded } from '#domain/sale-state';
import type { ShownSale } from '../../types/sale.types';
import { t } from '../i18n/i18n';
import { withZone } from '../utils/hours.utils';
import { formatWhen } from '../utils/time.utils';

/** "Pikesville, approximate area". */
export function describeArea({ town }: SaleLocation): string {
  return town ? t('sale.where.area', { town }) : t('sale.where.unnamedArea');
}

function describeRevealTime({ revealAt, timeZone }: ShownSale, now: number) {
  return revealAt && withZone(formatWhen(revealAt, now), [revealAt], timeZone);
}

/** When or how a shopper who has no address will get one. */
export function describeLock(sale: ShownSale, now: number): string {
  if (hasEnded(sale, now)) {
    return t('sale.where.lockedForGood');
  }
  if (sale.revealAt === null) {
    return t('sale.where.unlocksBySeller');
  }
  return Date.parse(sale.revealAt) <= now
    ? t('sale.where.unlocksOnline')
    : t('sale.where.unlocksAt', { when: describeRevealTime(sale, now) });
}

/** Reminds a seller, who sees their own address, of what others see. */
export function describeOwnBlur(sale: ShownSale, now: number): string {
  const when = !hasEnded(sale, now) && describeRevealTime(sale, now);
  return when
    ? t('sale.where.ownUnlocksAt', { when })
    : t('sale.where.ownBlurred');
}
