import * as z from 'zod';
import { MAX_PRICE_CENTS } from './limits';
import { CENTS_PER_UNIT } from './units';

const CURRENCY_SIGN = /^[$€£¥₹] ?| ?[$€£¥₹]$/;

/**
 * Whole units, plain or in thousands, then at most two decimals. Three digits
 * after a comma are therefore thousands, and one or two are cents.
 */
const AMOUNTS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/,
  // Without its cents, 1.200 could as well be a slip for 1.20.
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

/** The cents of a price as someone typed it, or null if it is not clearly one. */
export function parsePrice(typed: string): number | null {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text === 'free') {
    return 0;
  }
  const amount = text.replace(CURRENCY_SIGN, '');
  const [, units = '', decimals = ''] =
    AMOUNTS.map(form => form.exec(amount)).find(Boolean) ?? [];
  if (!units && !decimals) {
    return null;
  }
  return Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}

/** True of "$" and "fr", which more typing can make into a price. */
export function isStartOfPrice(typed: string): boolean {
  const isStartOfFree = 'free'.startsWith(typed.trim().toLowerCase());
  return isStartOfFree || parsePrice(`${typed}0`) !== null;
}

/** What to put back in a price field: "5", "19.99". */
export function toPriceText(cents: number): string {
  return (cents / CENTS_PER_UNIT).toFixed(cents % CENTS_PER_UNIT ? 2 : 0);
}

const TOO_HIGH = `The highest price is ${toPriceText(MAX_PRICE_CENTS)}.`;

export const priceCentsSchema = z
  .number()
  .max(MAX_PRICE_CENTS, TOO_HIGH)
  .min(0)
  .int();

export const priceTextSchema = z
  .string()
  .transform(parsePrice)
  .pipe(z.number('Enter a price like 5, 19.99 or free.'))
  .pipe(priceCentsSchema);
