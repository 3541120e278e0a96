import { hours, NEW_YORK } from '#domain/testing/times';
import { findSaleProblems } from './sale-problems';
import { BLANK_SALE } from './sale-values';

const READY = {
  ...BLANK_SALE,
  title: 'Moving sale',
  categories: ['furniture'],
  dates: [hours('05-15')],
  postalCode: '00101',
  street: '16 Acorn Street',
  pin: { locality: { timeZone: NEW_YORK } },
};

const problemsWith = (values, now = '2027-05-13T10:00Z') =>
  findSaleProblems(
    { ...READY, ...values },
    { now: Date.parse(now), lookup: { status: 'settled' } },
  );

test('hours pass by the clock at the sale', () => {
  expect(problemsWith({}, '2027-05-15T12:59-04:00')).toEqual([]);
  expect(problemsWith({}, '2027-05-15T13:00-04:00')).toMatchObject([
    { field: 'dates.0.end', message: 'These hours have already passed.' },
  ]);
});

test('hours are still checked in a zone that the phone does not know', () => {
  const pin = { locality: { timeZone: 'America/Sampleton' } };
  expect(problemsWith({ pin })).toEqual([]);
  expect(problemsWith({ pin, dates: [hours('05-11')] })).toMatchObject([
    { field: 'dates.0.end' },
  ]);
});
