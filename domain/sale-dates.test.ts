import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDateProblems, toSpan } from './sale-dates';
import { anyMinutes, hours, nearClockChange, NEW_YORK } from './testing/times';
import { DAY_MS, HOUR_MS } from './units';

const NOW = Date.parse('2027-10-28T10:00-04:00');

function problemsWith(blocks, published = []) {
  const spansOf = list => list.map(block => toSpan(block, NEW_YORK));
  const setting = { now: NOW, timeZone: NEW_YORK, settled: spansOf(published) };
  return findDateProblems(spansOf(blocks), setting).map(
    ({ index, rule }) => `${index} ${rule}`,
  );
}

test.each([
  [
    'an end before its start',
    [hours('10-30', '09:00', '08:00')],
    ['0 endBeforeStart'],
  ],
  [
    'an end at its start',
    [hours('10-30', '09:00', '09:00')],
    ['0 endBeforeStart'],
  ],
  [
    '14 days over a clock change',
    [hours('10-30', '08:00', '08:00', '11-13')],
    [],
  ],
  [
    'a minute more than 14 days',
    [hours('10-30', '08:00', '08:01', '11-13')],
    ['0 tooLong'],
  ],
  ['a sale that is under way', [hours('10-28', '08:00', '10:01')], []],
  [
    'a sale that has just ended',
    [hours('10-28', '08:00', '10:00')],
    ['0 past'],
  ],
  ['a start in 60 days', [hours('12-27', '10:00')], []],
  ['a start a minute after that', [hours('12-27', '10:01')], ['0 tooFar']],
  ['a distant day after a near one', [hours('12-30'), hours('10-30')], []],
  ['blocks that touch', [hours('10-30'), hours('10-30', '13:00', '15:00')], []],
  [
    'blocks that overlap',
    [hours('10-30'), hours('10-30', '12:59', '15:00')],
    ['1 overlap'],
  ],
])('judges %s', (_name, blocks, expected) => {
  expect(problemsWith(blocks)).toEqual(expected);
});

test('a published day that is over may stay, but not change', () => {
  const published = [hours('10-27'), hours('10-28')];
  expect(problemsWith(published, published)).toEqual([]);
  expect(problemsWith([hours('10-27', '09:00')], published)).toEqual([
    '0 past',
  ]);
});

test('a day that was published with seconds is the same day without them', () => {
  const published = [hours('10-27', '08:00:30', '13:00:30')];
  expect(problemsWith([hours('10-27'), hours('10-30')], published)).toEqual([]);
});

const anySchedule = fc
  .tuple(
    nearClockChange,
    fc.array(
      fc.tuple(anyMinutes(-10_000, 100_000), anyMinutes(-1000, 22_000)),
      { minLength: 1, maxLength: 4 },
    ),
  )
  .map(([moment, blocks]) => ({
    setting: { ...moment, settled: [] },
    spans: blocks.map(([lead, length]) => ({
      start: moment.now + lead,
      end: moment.now + lead + length,
    })),
  }));

/** The rules in elapsed time, with `slack` for a clock change. */
function obeysRules(spans, now, slack) {
  const sorted = spans.toSorted((a, b) => a.start - b.start);
  const isSound = ({ start, end }, index) =>
    end > Math.max(start, now) &&
    end - start <= 14 * DAY_MS + slack &&
    start >= (sorted[index - 1]?.end ?? start);
  return sorted[0].start - now <= 60 * DAY_MS + slack && sorted.every(isSound);
}

test('a schedule passes exactly when it obeys the rules, in any order', () => {
  fc.assert(
    fc.property(anySchedule, ({ spans, setting }) => {
      const expected = obeysRules(spans, setting.now, HOUR_MS);
      fc.pre(expected === obeysRules(spans, setting.now, -HOUR_MS));
      for (const order of [spans, spans.toReversed()]) {
        expect(findDateProblems(order, setting).length === 0).toBe(expected);
      }
    }),
    { numRuns: 500 },
  );
});
