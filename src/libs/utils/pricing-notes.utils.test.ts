import '#domain/testing/seed';
import fc from 'fast-check';
import { pricingPhrases, splitAtPhrases } from './pricing-notes.utils';

test.each([
  ['Most things $1.50. Cash only.', ['Cash only']],
  ['CASH ONLY\nno early birds, please', ['CASH ONLY', 'no early birds']],
  ['Not cash only: cards are fine', []],
  ['Prices negotiable after noon', []],
])('in %j, what stands out is %j', (notes, phrases) => {
  const runs = splitAtPhrases(notes).filter(run => run.isPhrase);
  expect(runs.map(run => run.text)).toEqual(phrases);
});

test('every character and line break of the notes is kept', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(...pricingPhrases(), '\n', '. ', '<b>', '**'),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const notes = pieces.join('');
      const runs = splitAtPhrases(notes).map(run => run.text);
      expect(runs.join('')).toBe(notes);
    }),
  );
});
