import { foldAddress } from './street-words';

/** Wider than this, "37-62" is one number, as in Queens. */
const WIDEST_SPAN = 8;

/** One spelling for "12 B", "12-b" and "012B". */
export function parseHouseNumber(typed: string): string {
  return foldAddress(typed)
    .replace(/ +1\/2/, '½')
    .replace(/\s|-(?=[a-z])/g, '')
    .replace(/^0+(?=\d)/, '');
}

/** 12, 14 and 16 for the building at "12-16"; nothing for other numbers. */
export function numbersInSpan(number: string): string[] {
  const [, first, last] = /^(\d+)-(\d+)$/.exec(number) ?? [];
  const width = Number(last) - Number(first);
  if (!(width > 0 && width <= WIDEST_SPAN)) {
    return [];
  }
  const step = width % 2 === 0 ? 2 : 1;
  return Array.from({ length: width / step + 1 }, (_, index) =>
    String(Number(first) + index * step),
  );
}

/** What a map may call the building of a typed number, likeliest first. */
export function buildingNumbers(number: string, country: string): string[] {
  const [, beforeDash, afterDash] = /^(\d+)-(\d.*)$/.exec(number) ?? [];
  if (afterDash && country === 'CA') {
    // Canada Post writes the unit first: 12-345 Main Street.
    return [number, ...buildingNumbers(afterDash, country)];
  }
  if (beforeDash && country === 'US' && numbersInSpan(number).length === 0) {
    return [number, number.replace('-', '')];
  }
  return [...new Set([number, number.replace(/\D.*/, '')])];
}
