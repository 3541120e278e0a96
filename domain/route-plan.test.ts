import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hoursByDay, MINUTES_PER_STOP, planRoute } from './route-plan';
import { MINUTE_MS } from './units';

// Stops lie along one road, a minute apart for each unit, and times are minutes.
const stopAt = (place, opens, closes) => ({
  place,
  hours: [{ start: opens * MINUTE_MS, end: closes * MINUTE_MS }],
});
const minutesBetween = (from, to) => Math.abs(to.place - (from?.place ?? 0));
const plan = stops =>
  planRoute(stops, 0, (from, to) => ({
    durationS: minutesBetween(from, to) * 60,
  }));
const outline = stops =>
  plan(stops).map(({ stop, arrivesAt, isClosed }) => [
    stop.place,
    isClosed ? 'closed' : arrivesAt / MINUTE_MS,
  ]);

test('goes on from each stop to the nearest open one', () => {
  const stops = [stopAt(-6, 0, 300), stopAt(9, 0, 300), stopAt(5, 0, 300)];
  expect(outline(stops)).toEqual([
    [5, 5],
    [9, 24],
    [-6, 54],
  ]);
});

test('passes a nearer stop that opens later, and comes back as it opens', () => {
  expect(outline([stopAt(1, 120, 300), stopAt(10, 0, 300)])).toEqual([
    [10, 10],
    [1, 120],
  ]);
});

test('puts a stop that will have closed last, with a warning', () => {
  expect(outline([stopAt(5, 0, 5), stopAt(20, 0, 300)])).toEqual([
    [20, 20],
    [5, 'closed'],
  ]);
});

test('any plan can be driven, skips no nearer open stop and warns truly', () => {
  const anyStop = fc
    .tuple(fc.integer({ min: -30, max: 30 }), fc.nat(120), fc.nat(120))
    .map(([place, opens, length]) => stopAt(place, opens, opens + length + 1));
  const isOpenAt = ({ hours: [{ start, end }] }, time) =>
    start <= time && time < end;

  fc.assert(
    fc.property(fc.array(anyStop), stops => {
      const visits = plan(stops);
      expect(new Set(visits.map(visit => visit.stop)).size).toBe(stops.length);
      expect(visits).toHaveLength(stops.length);

      let from = null;
      let time = 0;
      const reach = to => time + minutesBetween(from, to) * MINUTE_MS;
      visits.forEach(({ stop, arrivesAt, isClosed }, index) => {
        expect(arrivesAt).toBeGreaterThanOrEqual(reach(stop));
        expect(isClosed).toBe(!isOpenAt(stop, arrivesAt));
        for (const { stop: later } of visits.slice(index + 1)) {
          if (isOpenAt(later, reach(later))) {
            expect(isClosed).toBe(false);
            expect(reach(later)).toBeGreaterThanOrEqual(arrivesAt);
          }
        }
        from = stop;
        time = arrivesAt + (isClosed ? 0 : MINUTES_PER_STOP * MINUTE_MS);
      });
    }),
  );
});

test('a block of several days is on each that is left, from the morning', () => {
  const at = time => `2027-05-${time}:00-04:00`;
  const dates = [{ start: at('14T15:00'), end: at('16T12:00') }];
  const openings = now =>
    hoursByDay(dates, Date.parse(at(now))).map(({ day, start }) => [
      day,
      start,
    ]);

  expect(openings('13T10:00')).toEqual([
    ['2027-05-14', Date.parse(at('14T15:00'))],
    ['2027-05-15', Date.parse(at('15T08:00'))],
    ['2027-05-16', Date.parse(at('16T08:00'))],
  ]);
  expect(openings('16T06:00')).toEqual([
    ['2027-05-16', Date.parse(at('14T15:00'))],
  ]);
  expect(openings('16T12:00')).toEqual([]);
});
