import { DAYS_IN_WEEK, daysLater } from './date-presets';
import { SALE_DATES } from './limits';
import {
  findDateProblems,
  lastEndOf,
  toSpan,
  type DateBlock,
} from './sale-dates';
import { sellingDaysOf } from './sale-hours';
import { addDays, atTime, dayOf, timeOf, wallClockAt } from './wall-clock';

/** No forecast reaches further than a sale's next few days. */
const CANCELLABLE_DAYS = 4;
const MIDNIGHT = '00:00';

export type RainPlan = { dates: DateBlock[] } & (
  { kind: 'day' | 'week' } | { kind: 'cancel'; day: string }
);

/** The quick changes of date that would leave a valid, unfinished sale. */
export function rainPlans(
  { dates, timeZone }: { dates: DateBlock[]; timeZone: string },
  now: number,
): RainPlan[] {
  const spansOf = (blocks: DateBlock[]) =>
    blocks.map(block => toSpan(block, timeZone));
  const isAhead = (block: DateBlock) => toSpan(block, timeZone).end > now;
  const changeAhead = (change: (block: DateBlock) => DateBlock | DateBlock[]) =>
    dates.flatMap(block => (isAhead(block) ? change(block) : block));

  const today = dayOf(wallClockAt(now, timeZone));
  const daysAhead = [...new Set(dates.filter(isAhead).flatMap(sellingDaysOf))]
    .filter(day => day >= today)
    .slice(0, CANCELLABLE_DAYS);

  const plans: RainPlan[] = [
    { kind: 'day', dates: changeAhead(block => daysLater(block, 1)) },
    {
      kind: 'week',
      dates: changeAhead(block => daysLater(block, DAYS_IN_WEEK)),
    },
    ...daysAhead.map((day): RainPlan => ({
      kind: 'cancel',
      day,
      dates: changeAhead(block => withoutDay(block, day)),
    })),
  ];

  const setting = { now, timeZone, settled: spansOf(dates) };
  return plans.filter(plan => {
    const spans = spansOf(plan.dates);
    return (
      lastEndOf(spans) > now &&
      spans.length <= SALE_DATES.maxBlocks &&
      findDateProblems(spans, setting).length === 0
    );
  });
}

/** A block of several days closes and opens again at its own times of day. */
function withoutDay(block: DateBlock, day: string): DateBlock[] {
  const days = sellingDaysOf(block);
  if (!days.includes(day)) {
    return [block];
  }
  const { start, end } = block;
  const dayBefore = addDays(day, -1);
  const dayAfter = addDays(day, 1);
  const keepsDayHours =
    timeOf(start) < timeOf(end) && days.includes(dayOf(end));
  const closing = keepsDayHours
    ? atTime(dayBefore, timeOf(end))
    : atTime(day, MIDNIGHT);
  const opening = atTime(dayAfter, keepsDayHours ? timeOf(start) : MIDNIGHT);
  return [
    ...(days.includes(dayBefore) ? [{ start, end: closing }] : []),
    ...(days.includes(dayAfter) ? [{ start: opening, end }] : []),
  ];
}
