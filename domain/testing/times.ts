import fc from 'fast-check';
import { MINUTE_MS } from '../units';

export const NEW_YORK = 'America/New_York';

/** With odd offsets, half-hour changes and changes at midnight. */
const CLOCK_CHANGES = [
  [NEW_YORK, '2027-03-14T07:00Z'],
  [NEW_YORK, '2027-11-07T06:00Z'],
  ['America/St_Johns', '2027-03-14T05:30Z'],
  ['America/Havana', '2027-03-14T05:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Pacific/Auckland', '2027-09-25T14:00Z'],
];

export const anyMinutes = (min, max) =>
  fc.integer({ min, max }).map(count => count * MINUTE_MS);

/** A zone and a time within hours, or within days, of a clock change there. */
export const nearClockChange = fc
  .tuple(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.oneof(anyMinutes(-180, 180), anyMinutes(-25_000, 5000)),
  )
  .map(([[timeZone, change], shift]) => ({
    timeZone,
    now: Date.parse(change) + shift,
  }));

/** `hours('05-15', '08:00', '13:00')`, in 2027. */
export const hours = (day, from = '08:00', to = '13:00', lastDay = day) => ({
  start: `2027-${day}T${from}`,
  end: `2027-${lastDay}T${to}`,
});
