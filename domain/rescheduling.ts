import type { DateChangeKind } from './sale';
import { isSameSpan, type Span } from './sale-dates';
import { HOUR_MS } from './units';
import { daysBetween, sameTimeLater, wallClockAt } from './wall-clock';

export interface DateChange {
  kind: DateChangeKind;
  was: Span[];
}

const missingFrom = (spans: readonly Span[], others: readonly Span[]) =>
  spans.filter(span => !others.some(other => isSameSpan(span, other)));

/** What shoppers who planned around the earlier dates need to be told. */
export function describeDateChange(
  before: { dates: readonly Span[]; dateChange: DateChange | null },
  dates: readonly Span[],
  now: number,
): DateChange | null {
  const dropped = missingFrom(before.dates, dates).filter(
    span => span.end > now,
  );
  if (dropped.length > 0) {
    const isReplaced = missingFrom(dates, before.dates).length > 0;
    return { kind: isReplaced ? 'moved' : 'cancelled', was: dropped };
  }
  if (!before.dateChange) {
    return null;
  }
  const stillDropped = missingFrom(before.dateChange.was, dates);
  return stillDropped.length > 0
    ? { ...before.dateChange, was: stillDropped }
    : null;
}

/**
 * A reveal shortly before opening keeps its lead. One on an earlier day, such
 * as the evening before, keeps its time of day.
 */
export function moveReveal(
  revealAt: number,
  opening: { from: number; to: number },
  timeZone: string,
): number {
  const daysUntil = (from: number, to: number) =>
    daysBetween(wallClockAt(from, timeZone), wallClockAt(to, timeZone));
  const lead = opening.from - revealAt;
  if (lead <= HOUR_MS || daysUntil(revealAt, opening.from) === 0) {
    return opening.to - lead;
  }
  return sameTimeLater(revealAt, daysUntil(opening.from, opening.to), timeZone);
}
