import { hasEnded } from '#domain/sale-state';
import type { ShownSale } from '../../types/sale.types';
import { t } from '../i18n/i18n';
import { withZone } from '../utils/hours.utils';
import { formatWhen } from '../utils/time.utils';

/** "Pikesville, approximate area". */
export function describeArea({ town }: { town: string }): string {
  return town ? t('sale.where.area', { town }) : t('sale.where.unnamedArea');
}

/** When or how a shopper who has no address will get one. */
export function describeLock(sale: ShownSale, now: number): string {
  const { revealAt, timeZone } = sale;
  if (hasEnded(sale, now)) {
    return t('sale.where.lockedForGood');
  }
  if (revealAt === null) {
    return t('sale.where.unlocksBySeller');
  }
  if (Date.parse(revealAt) <= now) {
    return t('sale.where.unlocksOnline');
  }
  const when = formatWhen(revealAt, now);
  return withZone(t('sale.where.unlocksAt', { when }), revealAt, timeZone);
}

/** Reminds a seller, who sees their own address, of what others see. */
export function describeOwnBlur(sale: ShownSale, now: number): string {
  const { revealAt, timeZone } = sale;
  if (revealAt === null || hasEnded(sale, now)) {
    return t('sale.where.ownBlurred');
  }
  const when = formatWhen(revealAt, now);
  return withZone(t('sale.where.ownUnlocksAt', { when }), revealAt, timeZone);
}
