import { expect, test } from 'vitest';
import { remainingWindow } from './date-filter';
import { instantOf, wallClockAt } from './wall-clock';

const ZONE = 'America/Los_Angeles';

test.each([
  ['today', '2027-05-13T23:30', '2027-05-13T23:30', '2027-05-14T00:00'],
  ['weekend', '2027-05-10T09:00', '2027-05-15T00:00', '2027-05-17T00:00'],
  ['weekend', '2027-05-14T23:59', '2027-05-15T00:00', '2027-05-17T00:00'],
  ['weekend', '2027-05-15T06:45', '2027-05-15T06:45', '2027-05-17T00:00'],
  ['weekend', '2027-05-16T22:00', '2027-05-16T22:00', '2027-05-17T00:00'],
  ['weekend', '2027-03-12T12:00', '2027-03-13T00:00', '2027-03-15T00:00'],
  ['today', '2027-11-07T00:30', '2027-11-07T00:30', '2027-11-08T00:00'],
])('%s at %s runs from %s to %s', (filter, now, from, to) => {
  const { start, end } = remainingWindow(filter, instantOf(now, ZONE), ZONE);
  expect([wallClockAt(start, ZONE), wallClockAt(end, ZONE)]).toEqual([
    from,
    to,
  ]);
});
