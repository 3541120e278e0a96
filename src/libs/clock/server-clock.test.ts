import { act, renderHook } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/units';
import { loadStorage } from '../../services/storage.service';
import { correctClock, restoreClock, serverNow } from './server-clock';
import { useFromNow } from './useNow';

const SERVER_TIME = Date.parse('2027-05-13T14:00:00Z');

const setPhoneClockBy = ms => jest.setSystemTime(Date.now() + ms);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2019-01-01') });
  await loadStorage();
  restoreClock();
  correctClock({ stampedAt: SERVER_TIME, roundTripMs: 50 });
  await loadStorage();
});
afterEach(() => jest.useRealTimers());

test('a phone that is years out tells the time of the server', () => {
  jest.advanceTimersByTime(HOUR_MS);
  expect(serverNow()).toBe(SERVER_TIME + HOUR_MS);
});

test('a slow reply does not drag the clock back', () => {
  jest.advanceTimersByTime(10_000);
  correctClock({ stampedAt: SERVER_TIME, roundTripMs: 10_000 });
  expect(serverNow()).toBe(SERVER_TIME + 10_000);
});

test('setting the phone back changes nothing', () => {
  setPhoneClockBy(-DAY_MS);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(serverNow()).toBe(SERVER_TIME + MINUTE_MS);
});

test('a leap forward counts as sleep until a reply says otherwise', () => {
  setPhoneClockBy(DAY_MS);
  expect(serverNow()).toBe(SERVER_TIME + DAY_MS);
  correctClock({ stampedAt: SERVER_TIME, roundTripMs: 0 });
  expect(serverNow()).toBe(SERVER_TIME + 1000);
});

test.each([
  ['a day passed', DAY_MS, SERVER_TIME + DAY_MS],
  ['the phone was set back', -DAY_MS, SERVER_TIME],
])('it carries on when %s while the app was closed', (_, shiftMs, expected) => {
  setPhoneClockBy(shiftMs);
  restoreClock();
  expect(serverNow()).toBe(expected);
});

test('a value derived from the time renders again only when it changes', () => {
  const renders = [];
  renderHook(() =>
    renders.push(useFromNow(now => now >= SERVER_TIME + MINUTE_MS)),
  );
  for (let step = 0; step < 4; step++) {
    act(() => jest.advanceTimersByTime(20_000));
  }
  expect(renders).toEqual([false, true]);
});
