import { SALE_DATES } from './limits';
import { SECOND_MS } from './units';
import { instantOf, sameTimeLater, wholeMinutes } from './wall-clock';

/** A stretch of opening hours as it travels: with an offset or wall-clock. */
export interface DateBlock {
  start: string;
  end: string;
}

/** The same in milliseconds since the epoch. The end is not included. */
export interface Span {
  start: number;
  end: number;
}

export type DateRule =
  'endBeforeStart' | 'tooLong' | 'past' | 'tooFar' | 'overlap';

export interface DateProblem {
  /** The position of the block at fault, in the order given. */
  index: number;
  field: keyof Span;
  rule: DateRule;
}

interface DateSetting {
  now: number;
  timeZone: string;
  /** Blocks that may stay although they have ended. */
  settled: readonly Span[];
}

// Times go out in whole seconds, and must compare equal when they come back.
const wholeSeconds = (time: number) => Math.floor(time / SECOND_MS) * SECOND_MS;

export function toSpan({ start, end }: DateBlock, timeZone: string): Span {
  return {
    start: wholeSeconds(instantOf(start, timeZone)),
    end: wholeSeconds(instantOf(end, timeZone)),
  };
}

/** To the minute, which is all that a form or a shopper sees of it. */
export const isSameSpan = (a: Span, b: Span) =>
  wholeMinutes(a.start) === wholeMinutes(b.start) &&
  wholeMinutes(a.end) === wholeMinutes(b.end);

export const overlaps = (a: Span, b: Span) =>
  a.start < b.end && b.start < a.end;

export const firstStartOf = (spans: readonly Span[]) =>
  Math.min(...spans.map(span => span.start));

export const lastEndOf = (spans: readonly Span[]) =>
  Math.max(...spans.map(span => span.end));

/** The first rule that each block breaks. The form and the server both ask. */
export function findDateProblems(
  spans: readonly Span[],
  { now, timeZone, settled }: DateSetting,
): DateProblem[] {
  const { maxBlockDays, maxDaysAhead } = SALE_DATES;
  const latestOpening = sameTimeLater(now, maxDaysAhead, timeZone);

  return spans.flatMap((span, index): DateProblem[] => {
    if (span.end <= span.start) {
      return [{ index, field: 'end', rule: 'endBeforeStart' }];
    }
    if (span.end > sameTimeLater(span.start, maxBlockDays, timeZone)) {
      return [{ index, field: 'end', rule: 'tooLong' }];
    }
    if (span.end <= now && !settled.some(kept => isSameSpan(kept, span))) {
      return [{ index, field: 'end', rule: 'past' }];
    }
    if (span.start === firstStartOf(spans) && span.start > latestOpening) {
      return [{ index, field: 'start', rule: 'tooFar' }];
    }
    if (spans.slice(0, index).some(earlier => overlaps(earlier, span))) {
      return [{ index, field: 'start', rule: 'overlap' }];
    }
    return [];
  });
}
