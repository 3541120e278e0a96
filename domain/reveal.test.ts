import { expect, test } from 'vitest';
import { reminderTimeOf, revealTimeOf } from './reveal';
import { hours, NEW_YORK } from './testing/times';

test.each([
  ['manual', null],
  ['eveningBefore', '2027-03-13T18:00'],
  ['hourBefore', '2027-03-14T07:00'],
  ['opening', '2027-03-14T08:00'],
])(
  '"%s" goes by the earliest day, also when the clocks change',
  (choice, time) => {
    expect(
      revealTimeOf(choice, [hours('03-20'), hours('03-14')], NEW_YORK),
    ).toBe(time);
    expect(revealTimeOf(choice, [], NEW_YORK)).toBeNull();
  },
);

const at = time => Date.parse(`2027-${time}Z`);
const sale = {
  status: 'active',
  addressBlurred: true,
  revealAt: null,
  dates: [
    hours('05-15', '08:00Z', '13:00Z'),
    hours('05-16', '09:00Z', '13:00Z'),
  ],
};

test('the reminder comes an hour before the next opening', () => {
  expect(reminderTimeOf(sale, at('05-13T10:00'))).toBe(at('05-15T07:00'));
  expect(reminderTimeOf(sale, at('05-15T07:00'))).toBe(at('05-16T08:00'));
  expect(reminderTimeOf(sale, at('05-16T08:00'))).toBeUndefined();
});

test.each([
  { addressBlurred: false },
  { revealAt: '2027-05-15T08:00Z' },
  { status: 'ended' },
  { status: 'draft' },
])('a sale with %o needs no reminder', change => {
  expect(
    reminderTimeOf({ ...sale, ...change }, at('05-13T10:00')),
  ).toBeUndefined();
});
