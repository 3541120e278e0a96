import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nearClockChange, NEW_YORK } from './testing/times';
import {
  addDays,
  daysBetween,
  formatWithOffset,
  instantOf,
  timeOf,
  wallClockAt,
  withOffset,
} from './wall-clock';

test("the wall clock reads as the runtime's own calendar does", () => {
  fc.assert(
    fc.property(nearClockChange, ({ now, timeZone }) => {
      const expected = new Date(now).toLocaleString('sv', { timeZone });
      expect(`${wallClockAt(now, timeZone)}:00`).toBe(
        expected.replace(' ', 'T'),
      );
      expect(Date.parse(formatWithOffset(now, timeZone))).toBe(now);
    }),
  );
});

test('a reading leads back to the first instant that shows it', () => {
  fc.assert(
    fc.property(nearClockChange, ({ now, timeZone }) => {
      const reading = wallClockAt(now, timeZone);
      const instant = instantOf(reading, timeZone);
      expect(wallClockAt(instant, timeZone)).toBe(reading);
      expect(instant).toBeLessThanOrEqual(now);
    }),
  );
});

test('a reading that the clocks skip moves forward with them', () => {
  expect(withOffset('2027-03-14T02:30', NEW_YORK)).toBe(
    '2027-03-14T03:30:00-04:00',
  );
});

test('adding days keeps the time of day', () => {
  fc.assert(
    fc.property(
      nearClockChange,
      fc.integer({ min: -400, max: 400 }),
      ({ now, timeZone }, days) => {
        const reading = wallClockAt(now, timeZone);
        const later = addDays(reading, days);
        expect(daysBetween(reading, later)).toBe(days);
        expect(timeOf(later)).toBe(timeOf(reading));
      },
    ),
  );
});
