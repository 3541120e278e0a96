import { expect, test } from 'vitest';
import { rainPlans } from './rain-plans';
import { hours, NEW_YORK } from './testing/times';
import { instantOf } from './wall-clock';

function plansAt(time, ...dates) {
  const plans = rainPlans(
    { dates, timeZone: NEW_YORK },
    instantOf(`2027-${time}`, NEW_YORK),
  );
  return Object.fromEntries(
    plans.map(plan => [plan.day ?? plan.kind, plan.dates]),
  );
}

test('a weekend moves over a clock change, or loses either day', () => {
  expect(plansAt('11-04T10:00', hours('11-06'), hours('11-07'))).toEqual({
    day: [hours('11-07'), hours('11-08')],
    week: [hours('11-13'), hours('11-14')],
    '2027-11-06': [hours('11-07')],
    '2027-11-07': [hours('11-06')],
  });
});

test('a day that is over stays, and the last one cannot be cancelled', () => {
  expect(plansAt('05-15T18:00', hours('05-15'), hours('05-16'))).toEqual({
    day: [hours('05-15'), hours('05-17')],
    week: [hours('05-15'), hours('05-23')],
  });
});

test('a move past the 60-day limit is not offered', () => {
  expect(Object.keys(plansAt('05-13T10:00', hours('07-10')))).toEqual(['day']);
});

test('cancelling a day takes all of its hours, late night included', () => {
  const lateNight = hours('05-15', '20:00', '02:00', '05-16');
  const plans = plansAt(
    '05-13T10:00',
    hours('05-15'),
    lateNight,
    hours('05-16'),
  );
  expect(plans['2027-05-15']).toEqual([hours('05-16')]);
  expect(plans['2027-05-16']).toEqual([hours('05-15'), lateNight]);
});

test('one day can be cut out of a block of several', () => {
  expect(
    plansAt('05-13T10:00', hours('05-14', '08:00', '13:00', '05-16')),
  ).toMatchObject({
    '2027-05-14': [hours('05-15', '08:00', '13:00', '05-16')],
    '2027-05-15': [hours('05-14'), hours('05-16')],
    '2027-05-16': [hours('05-14', '08:00', '13:00', '05-15')],
  });
  const fromEvening = plansAt(
    '05-13T10:00',
    hours('05-14', '17:00', '13:00', '05-16'),
  );
  expect(fromEvening['2027-05-15']).toEqual([
    hours('05-14', '17:00', '00:00', '05-15'),
    hours('05-16', '00:00'),
  ]);
});
