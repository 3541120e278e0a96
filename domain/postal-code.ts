/** Each pattern's groups, joined by a space, are the code as the post writes it. */
const NATIONAL_PATTERNS: Record<string, RegExp> = {
  US: /^(\d{5})(?:\d{4})?$/,
  CA: /^([A-Z]\d[A-Z])(\d[A-Z]\d)?$/,
  DE: /^(?:DE?)?(\d{5})$/,
  FR: /^(?:FR?)?(\d{5})$/,
  GB: /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/,
  NL: /^(\d{4})([A-Z]{2})$/,
};

const ANY_OTHER_PATTERN = /^(?=.*\d)([A-Z\d]{3,10})$/;
const SEPARATORS = /[\s.\u2010-\u2015-]/g;

/**
 * The one spelling of a typed postal code, or null when it is not one in that
 * country. A ZIP+4 gives its five digits; a Canadian prefix may stand alone.
 */
export function parsePostalCode(typed: string, country: string): string | null {
  const compact = typed.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
  const pattern = NATIONAL_PATTERNS[country] ?? ANY_OTHER_PATTERN;
  const parts = pattern.exec(compact)?.slice(1);
  return parts ? parts.filter(Boolean).join(' ') : null;
}

/**
 * The part of a parsed code that covers a neighbourhood: all of a ZIP code,
 * but only the first half where a whole code is one side of one block.
 */
export const districtOf = (postalCode: string) => postalCode.replace(/ .*/, '');
