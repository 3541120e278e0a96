import { SALE_DATES } from '#domain/limits';
import { describeDateChange, moveReveal } from '#domain/rescheduling';
import {
  findDateProblems,
  firstStartOf,
  lastEndOf,
  toSpan,
  type DateBlock,
  type DateRule,
  type Span,
} from '#domain/sale-dates';
import type { SaleChanges } from '#domain/sale-input';
import { instantOf, wallClockAt } from '#domain/wall-clock';
import { invalid } from '../../platform/errors';
import type { SaleRow } from '../../platform/tables/sales';

const DATE_MESSAGES: Record<DateRule, string> = {
  endBeforeStart: 'The end time must be after the start time.',
  tooLong: `The end must be within ${SALE_DATES.maxBlockDays} days of the start.`,
  past: 'These hours have already passed.',
  tooFar: `The sale must start within ${SALE_DATES.maxDaysAhead} days.`,
  overlap: 'These hours overlap another date.',
};

interface Revision {
  before: SaleRow | null;
  status: SaleRow['status'];
  timeZone: string;
  now: number;
}

/** The sale in another zone, where its clocks read what they read here. */
export function carryToZone(sale: SaleRow, timeZone: string): SaleRow {
  if (timeZone === sale.timeZone) {
    return sale;
  }
  const carry = (time: number) =>
    instantOf(wallClockAt(time, sale.timeZone), timeZone);
  const carrySpans = (spans: Span[]) =>
    spans.map(({ start, end }) => ({ start: carry(start), end: carry(end) }));

  const { dates, dateChange, endsAt, revealAt } = sale;
  return {
    ...sale,
    timeZone,
    dates: carrySpans(dates),
    dateChange: dateChange && {
      ...dateChange,
      was: carrySpans(dateChange.was),
    },
    endsAt: carry(endsAt),
    revealAt: revealAt && carry(revealAt),
  };
}

export function scheduleSale(
  blocks: DateBlock[] | undefined,
  { before, status, timeZone, now }: Revision,
): Pick<SaleRow, 'dates' | 'dateChange' | 'mostBlocks' | 'endsAt'> {
  const spans =
    blocks?.map(block => toSpan(block, timeZone)) ?? before?.dates ?? [];
  // A sale carried east may have run out of hours, and then needs new ones.
  const published =
    before?.status === 'active' && before.endsAt > now ? before : null;
  const settled = status === 'draft' ? spans : (published?.dates ?? []);

  const problems = findDateProblems(spans, { now, timeZone, settled });
  if (problems.length > 0) {
    const fields = problems.map(({ index, field, rule }) => [
      `dates.${index}.${field}`,
      DATE_MESSAGES[rule],
    ]);
    throw invalid(Object.fromEntries(fields));
  }

  const dates = spans.toSorted((a, b) => a.start - b.start);
  return {
    dates,
    dateChange: published && describeDateChange(published, dates, now),
    mostBlocks: Math.max(dates.length, published?.mostBlocks ?? 0),
    endsAt: lastEndOf(dates),
  };
}

export function scheduleReveal(
  { addressBlurred, revealAt }: SaleChanges,
  dates: Span[],
  { before, timeZone, now }: Revision,
): Pick<SaleRow, 'addressBlurred' | 'revealAt'> {
  const isBlurred = addressBlurred ?? before?.addressBlurred ?? true;
  if (!isBlurred) {
    return { addressBlurred: false, revealAt: null };
  }

  let time = revealAt ? instantOf(revealAt, timeZone) : null;
  if (revealAt === undefined && before?.revealAt) {
    const opening = {
      from: firstStartOf(before.dates),
      to: firstStartOf(dates),
    };
    time = moveReveal(before.revealAt, opening, timeZone);
  }

  // A reveal that has already happened must not undo a request to blur again.
  const hasCome = (reveal?: number | null) => (reveal ?? Infinity) <= now;
  const isSpent = hasCome(time) && (!revealAt || hasCome(before?.revealAt));
  return {
    addressBlurred: true,
    revealAt: addressBlurred && isSpent ? null : time,
  };
}
