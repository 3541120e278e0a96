import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keywordsOf, parseSearch } from './item-search';

const stemOf = word => parseSearch(word).last.stem;

test.each(
  `chair/chairs box/boxes dress/dresses watch/watches dish/dishes vase/vases
   bus/buses lens/lenses horse/horses battery/batteries hoodie/hoodies toy/toys
   tie/ties shoe/shoes domino/dominoes radio/radios ski/skis tv/tvs 1950/1950s
   shelf/shelves bookshelf/bookshelves knife/knives glove/gloves mouse/mice
   child/childrens woman/women canvas/canvases axe/axes`
    .split(/\s+/)
    .map(pair => pair.split('/')),
)('%s and %s have one stem', (singular, plural) => {
  expect(stemOf(plural)).toBe(stemOf(singular));
});

test.each([
  ['cap', 'cape'],
  ['pan', 'pane'],
  ['bass', 'base'],
  ['brass', 'bra'],
])('%s and %s stay apart', (one, other) => {
  expect(stemOf(one)).not.toBe(stemOf(other));
});

test.each([
  ['  CAFÉ  Table ', 'cafe table'],
  ['men’s boots', 'mens boots'],
  ["men's boots", 'mens boots'],
  ['"oak" table!', 'oak table'],
  ['salt&pepper', 'salt and pepper'],
  ['black & decker', 'black+decker'],
])('reads %j as %j', (typed, clean) => {
  expect(parseSearch(typed)).toEqual(parseSearch(clean));
});

test('initials are found without their full stops', () => {
  expect(keywordsOf('G.I. Joe')).toContain('gi');
});

test('punctuation alone is no search', () => {
  expect(parseSearch(' "\\ ')).toBeNull();
});

test('a title has the keywords to be found by its own text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (rare, plain) => {
      const title = `${plain} ${rare} lamps`;
      const { stems, last } = parseSearch(title);
      expect(keywordsOf(title)).toEqual(
        expect.arrayContaining([...stems, last.start, last.stem]),
      );
    }),
  );
});
