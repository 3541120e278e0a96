import { memoize } from 'es-toolkit';
import { CENTS_PER_UNIT } from '#domain/units';
import { t } from '../i18n/i18n';

// A formatter is slow to make, above all on Android.
const formatsOf = memoize((currency: string) => {
  const withDecimals = (digits: number) =>
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  return { whole: withDecimals(0), withCents: withDecimals(2) };
});

/** "Free", "$5", "$1,200.50". */
export function formatPrice(cents: number, currency: string): string {
  if (cents === 0) {
    return t('market.free');
  }
  const { whole, withCents } = formatsOf(currency);
  const format = cents % CENTS_PER_UNIT === 0 ? whole : withCents;
  return format.format(cents / CENTS_PER_UNIT);
}
