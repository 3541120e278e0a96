import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datePresets, nextDaySameHours } from './date-presets';
import { findDateProblems, toSpan } from './sale-dates';
import { anyMinutes, hours, nearClockChange } from './testing/times';
import { addDays, timeOf, wallClockAt } from './wall-clock';

test.each([
  ['late on Friday', '05-14T23:59', 'thisSaturday', '05-15', '05-15'],
  ["during Saturday's hours", '05-15T12:59', 'thisSaturday', '05-15', '05-16'],
  ["after Saturday's hours", '05-15T13:00', 'nextSaturday', '05-22', '05-16'],
  ['on Sunday', '05-16T07:00', 'thisSaturday', '05-22', '05-17'],
])('the presets %s', (_name, now, name, saturday, tomorrow) => {
  expect(datePresets(`2027-${now}`)).toEqual([
    { name, dates: [hours(saturday)] },
    {
      name: 'weekend',
      dates: [hours(saturday), nextDaySameHours(hours(saturday))],
    },
    { name: 'tomorrow', dates: [hours(tomorrow)] },
  ]);
});

test('every preset can be published, at any time in any zone', () => {
  fc.assert(
    fc.property(nearClockChange, ({ now, timeZone }) => {
      for (const { dates } of datePresets(wallClockAt(now, timeZone))) {
        const spans = dates.map(block => toSpan(block, timeZone));
        expect(findDateProblems(spans, { now, timeZone, settled: [] })).toEqual(
          [],
        );
      }
    }),
  );
});

test('the same hours follow on the first day that is free', () => {
  fc.assert(
    fc.property(nearClockChange, anyMinutes(1, 6000), ({ now }, length) => {
      const block = {
        start: wallClockAt(now, 'UTC'),
        end: wallClockAt(now + length, 'UTC'),
      };
      const next = nextDaySameHours(block);
      expect(Object.values(next).map(timeOf)).toEqual(
        Object.values(block).map(timeOf),
      );
      expect(next.start >= block.end).toBe(true);
      expect(addDays(next.start, -1) < block.end).toBe(true);
    }),
  );
});
