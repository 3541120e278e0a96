import { steadyRows } from './steady-rows';

const sales = ids => [...ids].map(id => ({ id }));
const rows = ids => sales(ids).map(sale => ({ id: sale.id, sale }));

const layOut = (held, latest, listed) =>
  steadyRows(rows(held), sales(latest), sales(listed))
    .map(row => row.sale?.id ?? '_')
    .join('');

test.each([
  ['nothing held follows the server', '', 'cab', 'abc', 'cab'],
  ['a nearer arrival goes last', 'ab', 'xab', 'abx', 'abx'],
  ['a reveal that changes a distance moves no row', 'ab', 'ba', 'ab', 'ab'],
  ['a withdrawn sale leaves its place', 'abc', 'ac', 'ac', 'a_c'],
  ['a sale pushed off the page stays', 'ab', 'xa', 'abx', 'abx'],
])('%s', (_, held, latest, listed, expected) => {
  expect(layOut(held, latest, listed)).toBe(expected);
});

test('a second change moves neither a gap nor the first arrival', () => {
  const first = steadyRows(rows('ab'), sales('xb'), sales('bx'));
  const second = steadyRows(first, sales('yxb'), sales('bxy'));
  expect(second.map(row => row.sale?.id)).toEqual([undefined, 'b', 'x', 'y']);
});

test('a held row shows its latest card', () => {
  const edited = { id: 'a', title: 'Edited' };
  expect(steadyRows(rows('a'), [edited], sales('a'))).toEqual([
    { id: 'a', sale: edited },
  ]);
});
