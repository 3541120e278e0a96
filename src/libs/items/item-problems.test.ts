import { findItemProblems } from './item-problems';
import { BLANK_ITEM } from './item-values';

test.each([
  ['$', 'missing'],
  ['Fr', 'missing'],
  ['$5', undefined],
  ['5 obo', 'wrong'],
  ['200000', 'wrong'],
])('the price %j is %s', (price, kind) => {
  const problems = findItemProblems(
    { ...BLANK_ITEM, price },
    { isEdit: false, ownStreets: [] },
  );
  expect(problems.find(({ field }) => field === 'price')?.kind).toBe(kind);
});
