import type { DateBlock } from './sale-dates';
import {
  addDays,
  atTime,
  daysBetween,
  timeOf,
  weekdayOf,
  withoutOffset,
} from './wall-clock';

// Every time here is on the sale's wall clock, so no clock change shifts one.

const USUAL_HOURS = { opening: '08:00', closing: '13:00' };
const SATURDAY = 6;
export const DAYS_IN_WEEK = 7;

export interface DatePreset {
  name: 'thisSaturday' | 'nextSaturday' | 'weekend' | 'tomorrow';
  dates: DateBlock[];
}

const usualHoursOn = (day: string): DateBlock => ({
  start: atTime(day, USUAL_HOURS.opening),
  end: atTime(day, USUAL_HOURS.closing),
});

export const onWallClock = ({ start, end }: DateBlock): DateBlock => ({
  start: withoutOffset(start),
  end: withoutOffset(end),
});

export const daysLater = ({ start, end }: DateBlock, days: number) =>
  onWallClock({ start: addDays(start, days), end: addDays(end, days) });

/** The first Saturday whose usual hours are not over. */
export function comingSaturday(now: string): DateBlock {
  const block = usualHoursOn(addDays(now, SATURDAY - weekdayOf(now)));
  return block.end > now ? block : daysLater(block, DAYS_IN_WEEK);
}

export function datePresets(now: string): DatePreset[] {
  const saturday = comingSaturday(now);
  const isAWeekAway = daysBetween(now, saturday.start) === DAYS_IN_WEEK;
  return [
    { name: isAWeekAway ? 'nextSaturday' : 'thisSaturday', dates: [saturday] },
    { name: 'weekend', dates: [saturday, nextDaySameHours(saturday)] },
    { name: 'tomorrow', dates: [usualHoursOn(addDays(now, 1))] },
  ];
}

/** The same hours on the first later day that the block leaves free. */
export function nextDaySameHours(block: DateBlock): DateBlock {
  const closesAfterOpeningTime = timeOf(block.end) > timeOf(block.start);
  const days =
    daysBetween(block.start, block.end) + Number(closesAfterOpeningTime);
  return daysLater(block, Math.max(1, days));
}
