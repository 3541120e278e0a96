import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/units';
import { formatTimeAgo, formatTravel } from './format.utils';

test.each([
  [{ distanceM: 0 }, '0.1 km'],
  [{ distanceM: 1049 }, '1.0 km'],
  [{ distanceM: 9960 }, '10 km'],
  [{ distanceM: 1500, durationS: 10 }, '1.5 km · 1 min drive'],
  [{ distanceM: 48_400, durationS: 3590 }, '48 km · 1 h drive'],
  [{ distanceM: 52_000, durationS: 3900 }, '52 km · 1 h 5 min drive'],
  [{ distanceM: 1600, approximate: true }, 'About 1.6 km'],
])('%j reads "%s"', (travel, expected) => {
  expect(formatTravel(travel)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [MINUTE_MS, '1 minute ago'],
  [HOUR_MS - 1, '59 minutes ago'],
  [HOUR_MS, '1 hour ago'],
  [3.9 * HOUR_MS, '3 hours ago'],
  [2 * DAY_MS - 1, '1 day ago'],
  [2 * DAY_MS, '2 days ago'],
])('%i ms later reads "%s", without Intl.PluralRules', (elapsed, expected) => {
  const posted = '2027-05-13T08:00:00-04:00';
  expect(Intl.PluralRules).toBeUndefined();
  expect(formatTimeAgo(posted, Date.parse(posted) + elapsed)).toBe(expected);
});
