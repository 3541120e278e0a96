import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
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

test.each(['5/15/2027, 00:05', '5/15/2027, 24:05', '05/15/2027 at 0:05'])(
  'a phone may word the time as %s',
  wording => {
    const format = vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
    onTestFinished(() => format.mockRestore());
    format.mockReturnValue(() => wording);
    expect(formatWithOffset(Date.parse('2027-05-15T04:05:30Z'), NEW_YORK)).toBe(
      '2027-05-15T00:05:30-04:00',
    );
  },
);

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
