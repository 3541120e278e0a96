import type { SaleCard } from './sale';
import type { DateBlock } from './sale-dates';
import { HOUR_MS } from './units';
import { addDays, dayOf, daysBetween, withoutOffset } from './wall-clock';

/**
 * These rules read times as the server gives them, each with the sale's own
 * offset, so they need no zone database.
 */

export type Schedule = Pick<SaleCard, 'status' | 'dates'>;

/** `block` is the stretch that is open, or else the next to open. */
export type Hours =
  | { phase: 'upcoming' | 'open' | 'paused'; block: DateBlock }
  | { phase: 'ended' };

/** Staying open until this hour is a late night, not another day of the sale. */
const SMALL_HOURS_MS = 6 * HOUR_MS;
const OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** How far the sale's clocks are ahead of UTC at that time, in milliseconds. */
export function offsetOf(saleTime: string): number {
  return Date.parse(saleTime.replace(OFFSET, 'Z')) - Date.parse(saleTime);
}

/** The wall clock at an instant, going by the offset of a sale time near it. */
export function saleClockAt(instant: number, saleTime: string): string {
  return withoutOffset(new Date(instant + offsetOf(saleTime)).toISOString());
}

/** A block that ends at midnight does not touch the next day. */
export function lastDayOf({ end }: DateBlock): string {
  const endsAtMidnight = withoutOffset(end).endsWith('T00:00');
  return addDays(dayOf(end), endsAtMidnight ? -1 : 0);
}

/** A sale does not close between a block and one that starts as it ends. */
function joinTouching(blocks: readonly DateBlock[]): DateBlock[] {
  const joined: DateBlock[] = [];
  for (const { start, end } of blocks) {
    const last = joined[joined.length - 1];
    if (last && Date.parse(last.end) === Date.parse(start)) {
      last.end = end;
    } else {
      joined.push({ start, end });
    }
  }
  return joined;
}

export function hoursAt({ status, dates }: Schedule, now: number): Hours {
  const blocks = joinTouching(dates);
  const block = blocks.find(({ end }) => now < Date.parse(end));
  if (!block || status === 'ended') {
    return { phase: 'ended' };
  }
  if (Date.parse(block.start) <= now) {
    return { phase: 'open', block };
  }
  return { phase: block === blocks[0] ? 'upcoming' : 'paused', block };
}

export function sellingDaysOf({ start, end }: DateBlock): string[] {
  const lastEvening = saleClockAt(Date.parse(end) - SMALL_HOURS_MS - 1, end);
  const length = Math.max(0, daysBetween(start, lastEvening)) + 1;
  return Array.from({ length }, (_, later) => addDays(dayOf(start), later));
}

/** The figures of "Day 2 of 3", on a day of the sale's own calendar. */
export function dayOfSale(dates: readonly DateBlock[], today: string) {
  const days = [...new Set(joinTouching(dates).flatMap(sellingDaysOf))];
  return { day: days.filter(day => day <= today).length, days: days.length };
}
