import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PRICE_CENTS } from './limits';
import { parsePrice, priceTextSchema, toPriceText } from './price';

test.each([
  ['5', 500],
  ['$5', 500],
  [' $ 5. ', 500],
  ['5 €', 500],
  ['＄５', 500],
  ['19.99', 1999],
  ['0.29', 29],
  ['.5', 50],
  ['12,50', 1250],
  ['1,200', 120000],
  ['1,200.50', 120050],
  ['1.200,50', 120050],
  ['1\u202f200,5', 120050],
  ['0', 0],
  ['Free', 0],
])('reads %j as %i cents', (typed, cents) => {
  expect(parsePrice(typed)).toBe(cents);
});

test.each([
  ...['', '$', '.', 'ten', '5 obo', '5-10', '5 10', '-5', '1e3', '0x10', '5k'],
  ...['1.200', '19.999', '0,500', '1,2,3', '12,3456', '1.2.3', '50¢'],
])('refuses %j, and says what it expects', typed => {
  expect(priceTextSchema.safeParse(typed).error.issues[0].message).toBe(
    'Enter a price like 5, 19.99 or free.',
  );
});

test('names the highest price', () => {
  expect(priceTextSchema.parse('100,000')).toBe(MAX_PRICE_CENTS);
  expect(priceTextSchema.safeParse('100000.01').error.issues[0].message).toBe(
    'The highest price is 100000.',
  );
});

test('reads any price back from the ways that countries write it', () => {
  const formats = [
    ['en-US', 'USD'],
    ['en-GB', 'GBP'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
  ].map(
    ([locale, currency]) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }),
  );
  fc.assert(
    fc.property(fc.nat(MAX_PRICE_CENTS), cents => {
      expect(parsePrice(toPriceText(cents))).toBe(cents);
      for (const format of formats) {
        expect(parsePrice(format.format(cents / 100))).toBe(cents);
      }
    }),
  );
});

test('never gives away something whose price has a digit above zero', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[$0-9., ]{0,3}[1-9][0-9., ]{0,4}$/),
      typed => {
        expect(parsePrice(typed)).not.toBe(0);
      },
    ),
  );
});
