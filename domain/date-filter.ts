import type { Span } from './sale-dates';
import {
  addDays,
  dayOf,
  instantOf,
  wallClockAt,
  weekdayOf,
} from './wall-clock';

export const DATE_FILTERS = ['any', 'today', 'weekend'] as const;
export type DateFilter = (typeof DATE_FILTERS)[number];

const SUNDAY = 0;
const SATURDAY = 6;

/** What is left of today, or of the current or coming weekend. */
export function remainingWindow(
  filter: Exclude<DateFilter, 'any'>,
  now: number,
  timeZone: string,
): Span {
  const today = dayOf(wallClockAt(now, timeZone));
  const midnightIn = (days: number) =>
    instantOf(`${addDays(today, days)}T00:00`, timeZone);

  if (filter === 'today') {
    return { start: now, end: midnightIn(1) };
  }
  const weekday = weekdayOf(today);
  const daysToSaturday = weekday === SUNDAY ? -1 : SATURDAY - weekday;
  return {
    start: Math.max(now, midnightIn(daysToSaturday)),
    end: midnightIn(daysToSaturday + 2),
  };
}
