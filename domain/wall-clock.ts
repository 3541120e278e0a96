import { memoize } from 'es-toolkit';
import { DAY_MS, MINUTE_MS } from './units';

/**
 * A wall-clock time is what a clock at the sale reads, with no zone:
 * `2027-05-15T08:00`. A day is its first ten characters. The arithmetic treats
 * both as UTC, so the device's own zone never takes part.
 */

const ENDS_WITH_OFFSET = /(Z|[+-]\d\d:\d\d)$/;
const DAY_LENGTH = 'YYYY-MM-DD'.length;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const WITH_SECONDS_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

const clockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

/**
 * Goes by the digits of `5/15/2027, 08:00` alone. Hermes leaves the wording of
 * an offset to the phone's system, and may call the hour after midnight 24.
 */
function offsetMsAt(time: number, timeZone: string): number {
  const numbers = clockIn(timeZone).format(time).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] =
    numbers.map(Number);
  const reading = Date.UTC(year, month - 1, day, hour % 24, minute);
  return reading - wholeMinutes(time);
}

export const wholeMinutes = (time: number) =>
  Math.floor(time / MINUTE_MS) * MINUTE_MS;

const utcText = (time: number, length: number) =>
  new Date(time).toISOString().slice(0, length);

export const dayOf = (wallClock: string) => wallClock.slice(0, DAY_LENGTH);

/** `08:00` */
export const timeOf = (wallClock: string) =>
  wallClock.slice(DAY_LENGTH + 1, WALL_CLOCK_LENGTH);

export const atTime = (day: string, time: string) => `${dayOf(day)}T${time}`;

/** Sunday is 0. */
export const weekdayOf = (wallClock: string) =>
  new Date(dayOf(wallClock)).getUTCDay();

export const daysBetween = (from: string, to: string) =>
  (Date.parse(dayOf(to)) - Date.parse(dayOf(from))) / DAY_MS;

/** Moves a day or a wall-clock time, keeping the time of day. */
export function addDays(wallClock: string, days: number): string {
  const midnight = Date.parse(dayOf(wallClock)) + days * DAY_MS;
  return utcText(midnight, DAY_LENGTH) + wallClock.slice(DAY_LENGTH);
}

/** The wall-clock part of a time that the server gave with the sale's offset. */
export const withoutOffset = (saleTime: string) =>
  saleTime.slice(0, WALL_CLOCK_LENGTH);

export function wallClockAt(time: number, timeZone: string): string {
  return utcText(time + offsetMsAt(time, timeZone), WALL_CLOCK_LENGTH);
}

/** `2027-05-15T08:00:00-04:00` */
export function formatWithOffset(time: number, timeZone: string): string {
  const offset = offsetMsAt(time, timeZone);
  const sign = offset < 0 ? '-' : '+';
  const size = utcText(Math.abs(offset), WALL_CLOCK_LENGTH).slice(-5);
  return utcText(time + offset, WITH_SECONDS_LENGTH) + sign + size;
}

/**
 * The instant of a time given with an offset or on the zone's wall clock. When
 * clocks go back it takes the first of two readings; a reading that clocks skip
 * moves forward with them.
 */
export function instantOf(saleTime: string, timeZone: string): number {
  if (ENDS_WITH_OFFSET.test(saleTime)) {
    return Date.parse(saleTime);
  }
  const reading = Date.parse(`${saleTime}Z`);
  const byEarlierOffset = reading - offsetMsAt(reading - DAY_MS, timeZone);
  const byLaterOffset = reading - offsetMsAt(reading + DAY_MS, timeZone);
  const showsReading = (time: number) =>
    time + offsetMsAt(time, timeZone) === reading;
  return [byEarlierOffset, byLaterOffset].find(showsReading) ?? byEarlierOffset;
}

export const withOffset = (saleTime: string, timeZone: string) =>
  formatWithOffset(instantOf(saleTime, timeZone), timeZone);

/** The same time of day, `days` later, whatever the clocks do in between. */
export function sameTimeLater(time: number, days: number, timeZone: string) {
  const withinMinute = time % MINUTE_MS;
  const later = addDays(wallClockAt(time, timeZone), days);
  return instantOf(later, timeZone) + withinMinute;
}
