import { expect, test } from 'vitest';
import { suggestCategories } from './category-suggestions';

test.each([
  ['Crib, barely used', ['kids']],
  [
    'COUCHES/drills & kids’ dresses!',
    ['furniture', 'tools', 'kids', 'clothing'],
  ],
  ["Children's books", ['kids', 'books']],
  ['Décor', ['home']],
  ['Moving sale, whole house', []],
  ['Toyota parts under blue skies', []],
  ['', []],
])('"%s" suggests %j', (text, categories) => {
  expect(suggestCategories(text)).toEqual(categories);
});
