import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePostalCode } from './postal-code';

test.each([
  ['US', ' 21209 ', '21209'],
  ['US', '21209-1234', '21209'],
  ['US', '212091234', '21209'],
  ['US', '21209 – 1234', '21209'],
  ['US', '02134', '02134'],
  ['US', '２１２０９', '21209'],
  ['CA', 'k1a0b1', 'K1A 0B1'],
  ['CA', 'K 1A-0 b1', 'K1A 0B1'],
  ['CA', 'm5v', 'M5V'],
  ['DE', 'D-01067', '01067'],
  ['GB', 'sw1a1aa', 'SW1A 1AA'],
  ['NL', '1012ab', '1012 AB'],
  ['PL', '00-950', '00950'],
])('%s reads %j as %s', (country, typed, code) => {
  expect(parsePostalCode(typed, country)).toBe(code);
});

test.each([
  ['US', ''],
  ['US', '2120'],
  ['US', '212091'],
  ['US', 'K1A 0B1'],
  ['CA', '21209'],
  ['CA', 'K1A 0B'],
  ['AT', 'Wien'],
])('%s refuses %j', (country, typed) => {
  expect(parsePostalCode(typed, country)).toBeNull();
});

test('a parsed code parses to itself', () => {
  const countries = fc.constantFrom('US', 'CA', 'DE', 'GB', 'NL', 'SE');
  const typed = fc.stringMatching(/^[0-9]{2}[0-9 a-]{1,7}$/);
  fc.assert(
    fc.property(typed, countries, (text, country) => {
      const code = parsePostalCode(text, country);
      expect(code && parsePostalCode(code, country)).toBe(code);
    }),
  );
});
