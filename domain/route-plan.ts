import { minBy, sortBy, uniq, without } from 'es-toolkit';
import { metresBetween, type Point } from './geo';
import type { DateBlock, Span } from './sale-dates';
import { offsetOf, saleClockAt, sellingDaysOf } from './sale-hours';
import { MINUTE_MS, SECOND_MS } from './units';
import { dayOf } from './wall-clock';

export const MINUTES_PER_STOP = 15;
export const MAX_STOPS = 25;

/** About 30 km/h, which allows for town streets not being straight. */
const STRAIGHT_LINE_METRES_PER_SECOND = 8;
/** When to come to a sale that stays open from the day before. */
const MORNING = '08:00';

export interface Leg {
  distanceM: number;
  durationS: number;
  isStraightLine: boolean;
}

export interface Visit<Stop> {
  stop: Stop;
  leg: Leg;
  /** Never before opening: the shopper sets off later instead. */
  arrivesAt: number;
  isClosed: boolean;
}

export function straightLeg(from: Point, to: Point): Leg {
  const distanceM = Math.round(metresBetween(from, to));
  const durationS = Math.round(distanceM / STRAIGHT_LINE_METRES_PER_SECOND);
  return { distanceM, durationS, isStraightLine: true };
}

/** What is left of a sale's hours, under each day of its own calendar. */
export function hoursByDay(dates: readonly DateBlock[], now: number) {
  return dates
    .filter(block => now < Date.parse(block.end))
    .flatMap(block => {
      const today = dayOf(saleClockAt(now, block.start));
      const days = sellingDaysOf(block).map(day => (day < today ? today : day));
      return uniq(days).map((day, index) => {
        const morning = Date.parse(`${day}T${MORNING}Z`) - offsetOf(block.end);
        const start = index === 0 ? Date.parse(block.start) : morning;
        return { day, start, end: Date.parse(block.end) };
      });
    })
    .filter(({ start, end }) => start < end);
}

function visitBy<Stop extends { hours: Span[] }>(
  leg: Leg,
  stop: Stop,
  leavesAt: number,
): Visit<Stop> {
  const earliest = leavesAt + leg.durationS * SECOND_MS;
  const opening = stop.hours.find(({ end }) => earliest < end);
  const arrivesAt = Math.max(earliest, opening?.start ?? earliest);
  return { stop, leg, arrivesAt, isClosed: !opening };
}

/**
 * Goes next to the stop that can be shopped soonest: the nearest open one, or
 * else the first to open. Stops that will have closed come last.
 */
export function planRoute<Stop extends { hours: Span[] }>(
  stops: Stop[],
  now: number,
  legBetween: (from: Stop | null, to: Stop) => Leg,
): Visit<Stop>[] {
  function goOn(from: Stop | null, time: number, left: Stop[]): Visit<Stop>[] {
    const choices = sortBy(
      left.map(stop => visitBy(legBetween(from, stop), stop, time)),
      [visit => visit.leg.durationS],
    );
    const inTime = choices.filter(visit => !visit.isClosed);
    const next = minBy(inTime, visit => visit.arrivesAt) ?? choices[0];
    if (!next) {
      return [];
    }
    const stay = next.isClosed ? 0 : MINUTES_PER_STOP * MINUTE_MS;
    const rest = without(left, next.stop);
    return [next, ...goOn(next.stop, next.arrivesAt + stay, rest)];
  }
  return goOn(null, now, stops);
}
