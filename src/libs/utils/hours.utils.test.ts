import '#domain/testing/seed';
import fc from 'fast-check';
import { offsetOf } from '#domain/sale-hours';
import { HOUR_MS, MINUTE_MS } from '#domain/units';
import {
  addDays,
  dayOf,
  formatWithOffset,
  instantOf,
  wallClockAt,
} from '#domain/wall-clock';
import { phone } from '../../testing/phone';
import {
  arrivalLine,
  dayOfSaleLine,
  liveHoursLine,
  shortHoursLine,
} from './hours.utils';
import { formatBlock } from './time.utils';

const NEW_YORK = 'America/New_York';

let deviceZone;

beforeEach(() => {
  deviceZone = NEW_YORK;
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockImplementation(function () {
      return (
        -offsetOf(formatWithOffset(this.getTime(), deviceZone)) / MINUTE_MS
      );
    });
});

afterEach(() => Date.prototype.getTimezoneOffset.mockRestore());

/** `05-15T08:00` in New York in 2027, when May 15 is a Saturday. */
const at = time => instantOf(`2027-${time}`, NEW_YORK);

const saleOf = (...blocks) => ({
  status: 'active',
  timeZone: NEW_YORK,
  dates: blocks.map(([start, end]) => ({
    start: formatWithOffset(at(start), NEW_YORK),
    end: formatWithOffset(at(end), NEW_YORK),
  })),
});

const SATURDAY = ['05-15T08:00', '05-15T13:00'];
const WEEKEND = saleOf(SATURDAY, ['05-16T09:00', '05-16T12:00']);

describe('a weekend sale', () => {
  test.each([
    ['05-08T09:00', 'Opens Sat, May 15 at 8 AM', null],
    ['05-13T10:00', 'Opens Sat at 8 AM', null],
    ['05-14T23:59', 'Opens tomorrow at 8 AM', null],
    ['05-15T00:00', 'Opens today at 8 AM', null],
    ['05-15T07:45', 'Opens in 15 min', null],
    ['05-15T07:59:59', 'Opens in 1 min', null],
    ['05-15T08:00', 'Open now · until 1 PM', 'Day 1 of 2'],
    ['05-15T12:20', 'Open now · closes in 40 min', 'Day 1 of 2'],
    ['05-15T13:00', 'Closed · reopens Sun 9 AM', null],
    ['05-16T06:45', 'Closed · reopens at 9 AM', 'Day 2 of 2'],
    ['05-16T08:30', 'Closed · reopens in 30 min', 'Day 2 of 2'],
    ['05-16T09:00', 'Open now · until noon', 'Day 2 of 2'],
    ['05-16T12:00', 'Ended', null],
  ])('at %s reads "%s"', (time, line, day) => {
    expect(liveHoursLine(WEEKEND, at(time)).text).toBe(line);
    expect(dayOfSaleLine(WEEKEND, at(time))).toBe(day);
  });

  test.each([
    ['05-14T10:00', 'Tomorrow 8 AM – 1 PM', 'text'],
    ['05-15T09:00', 'Open now · until 1 PM', 'open'],
    ['05-16T07:00', 'Today 9 AM – noon', 'text'],
    ['05-17T07:00', 'Ended', 'muted'],
  ])('at %s has the row "%s"', (time, text, tone) => {
    expect(shortHoursLine(WEEKEND, at(time))).toEqual({ text, tone });
  });

  test('has ended once its seller says so', () => {
    const sale = { ...WEEKEND, status: 'ended' };
    expect(liveHoursLine(sale, at('05-15T09:00')).text).toBe('Ended');
  });

  test('names its zone only to someone whose clock differs', () => {
    const line = () => liveHoursLine(WEEKEND, at('05-14T20:00')).text;
    deviceZone = 'America/Toronto';
    expect(line()).toBe('Opens tomorrow at 8 AM');
    deviceZone = 'Asia/Tokyo';
    expect(line()).toBe('Opens tomorrow at 8 AM (New York time)');
  });
});

test.each([
  ['05-15T12:00', '8:30 AM – noon', '08:30 – 12:00'],
  ['05-16T00:00', '8:30 AM – midnight', '08:30 – 24:00'],
  ['05-16T00:15', '8:30 AM – Sun 12:15 AM', '08:30 – Sun 00:15'],
  ['05-18T17:00', '8:30 AM – Tue, May 18, 5 PM', '08:30 – Tue, May 18, 17:00'],
])('a block that ends at %s reads "%s" or "%s"', (end, twelve, twentyFour) => {
  const [block] = saleOf(['05-15T08:30', end]).dates;
  expect(formatBlock(block)).toBe(`Sat, May 15, ${twelve}`);
  phone.system.uses24HourClock = true;
  expect(formatBlock(block)).toBe(`Sat, May 15, ${twentyFour}`);
});

test('a date never runs into the hour that follows it', () => {
  const line = sale => liveHoursLine(sale, at('05-15T14:00')).text;
  expect(line(saleOf(SATURDAY, ['05-22T08:00', '05-22T13:00']))).toBe(
    'Closed · reopens Sat, May 22 at 8 AM',
  );
  expect(line(saleOf(['05-15T08:00', '05-22T13:00']))).toBe(
    'Open now · until Sat, May 22 at 1 PM',
  );
});

test("the time of arrival is on the sale's clock, while it is open", () => {
  const line = time => arrivalLine(WEEKEND, at(time), 20 * 60);
  expect(line('05-15T07:00')).toBeNull();
  expect(line('05-15T12:30')).toBe('Leave now to arrive at 12:50 PM');
  deviceZone = 'America/Chicago';
  expect(line('05-15T12:30')).toBe(
    'Leave now to arrive at 12:50 PM (New York time)',
  );
});

test('days are counted as a shopper counts them', () => {
  const lateNight = saleOf(['05-14T20:00', '05-15T02:00']);
  const lunchBreak = saleOf(SATURDAY, ['05-15T14:00', '05-15T17:00']);
  const longWeekend = saleOf(['05-14T15:00', '05-16T13:00']);
  expect(dayOfSaleLine(lateNight, at('05-15T01:00'))).toBeNull();
  expect(dayOfSaleLine(lunchBreak, at('05-15T15:00'))).toBeNull();
  expect(dayOfSaleLine(longWeekend, at('05-15T09:00'))).toBe('Day 2 of 3');
});

describe('in any zone, around any change of the clocks', () => {
  const STEP_MS = 15 * MINUTE_MS;
  const CLOCK_CHANGES = [
    [NEW_YORK, '2027-03-14'],
    [NEW_YORK, '2027-11-07'],
    ['America/Los_Angeles', '2027-03-14'],
    ['America/Phoenix', '2027-11-07'],
    ['America/St_Johns', '2027-11-07'],
    ['Europe/Berlin', '2027-03-28'],
    ['Europe/London', '2027-10-31'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Asia/Kathmandu', '2028-02-29'],
    ['Pacific/Kiritimati', '2028-01-01'],
  ];

  const steps = (min, max) =>
    fc.integer({ min, max }).map(count => count * STEP_MS);
  const blockShape = fc.record({
    gap: fc.oneof(fc.constant(0), steps(1, 96), steps(96, 900)),
    length: fc.oneof(steps(1, 40), steps(40, 120), steps(120, 1344)),
  });

  const situations = fc
    .record({
      place: fc.constantFrom(...CLOCK_CHANGES),
      viewerPlace: fc.option(fc.constantFrom(...CLOCK_CHANGES), { freq: 2 }),
      shapes: fc.array(blockShape, { minLength: 1, maxLength: 4 }),
      opensAfter: steps(-200, 100),
      seenAfter: fc.oneof(steps(-8, 8), steps(-800, 400)),
      jitter: fc.oneof(fc.constant(0), fc.nat(STEP_MS)),
      is24Hour: fc.boolean(),
    })
    .map(({ place, viewerPlace, shapes, is24Hour, ...timing }) => {
      const [timeZone, day] = place;
      const midnight = instantOf(`${day}T00:00`, timeZone);
      let edge = midnight + timing.opensAfter;
      const advance = ms => formatWithOffset((edge += ms), timeZone);
      const dates = shapes.map(({ gap, length }) => ({
        start: advance(gap),
        end: advance(length),
      }));
      return {
        sale: { status: 'active', timeZone, dates },
        now: midnight + timing.seenAfter + timing.jitter,
        viewerZone: (viewerPlace ?? place)[0],
        is24Hour,
      };
    });

  function always(check) {
    const property = fc.property(situations, situation => {
      deviceZone = situation.viewerZone;
      phone.system.uses24HourClock = situation.is24Hour;
      check(situation.sale, situation.now);
    });
    fc.assert(property, { numRuns: 1500 });
  }

  const isOpen = ({ dates }, time) =>
    dates.some(
      ({ start, end }) => Date.parse(start) <= time && time < Date.parse(end),
    );

  const nextChange = (sale, now) =>
    sale.dates
      .flatMap(({ start, end }) => [Date.parse(start), Date.parse(end)])
      .find(edge => edge > now && isOpen(sale, edge) !== isOpen(sale, now));

  /** The first day from today on that the words could mean. */
  function readDay(text, today) {
    const [, weekday, month, date] =
      text.match(/\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun)\b(?:, (\w+) (\d+))?/) ?? [];
    if (!weekday) {
      return addDays(today, /tomorrow/i.test(text) ? 1 : 0);
    }
    const name = date ? `${weekday}, ${date.padStart(2, 0)} ${month}` : weekday;
    let day = addDays(today, date ? -1 : 0);
    while (!new Date(day).toUTCString().startsWith(name)) {
      day = addDays(day, 1);
    }
    return day;
  }

  /** The wall-clock time that a reader takes a line to mean. */
  function readBack(text, today) {
    const [, hour, minute = '00', half] = text
      .replace('noon', '12:00')
      .replace('midnight', '24:00')
      .match(/(\d+)(?=:| [AP]M)(?::(\d\d))?(?: ([AP]M))?/);
    const hours = half ? (hour % 12) + { AM: 0, PM: 12 }[half] : Number(hour);
    const sinceMidnight = hours * HOUR_MS + minute * MINUTE_MS;
    return wallClockAt(Date.parse(readDay(text, today)) + sinceMidnight, 'UTC');
  }

  test('the line says open, ended and reopens exactly when they are true', () => {
    always((sale, now) => {
      const { text } = liveHoursLine(sale, now);
      const hasBegun = Date.parse(sale.dates[0].start) <= now;
      const isOver = nextChange(sale, now) === undefined;
      expect(text.startsWith('Open now')).toBe(isOpen(sale, now));
      expect(text === 'Ended').toBe(isOver);
      expect(text.startsWith('Opens')).toBe(!hasBegun);
      expect(text.includes('reopens')).toBe(
        hasBegun && !isOver && !isOpen(sale, now),
      );
    });
  });

  test.each([liveHoursLine, shortHoursLine])(
    'a reader of %p learns when the sale next opens or closes',
    lineOf => {
      always((sale, now) => {
        const change = nextChange(sale, now);
        fc.pre(change !== undefined);
        const { text } = lineOf(sale, now);
        const [, minutes] = text.match(/in (\d+) min/) ?? [];
        if (minutes) {
          expect(Number(minutes)).toBe(Math.ceil((change - now) / MINUTE_MS));
          return;
        }

        const onSaleClock = wallClockAt(change, sale.timeZone);
        const namesZone = text.endsWith(' time)');
        const readIn = namesZone ? sale.timeZone : deviceZone;
        const today = dayOf(wallClockAt(now, readIn));
        expect(namesZone).toBe(wallClockAt(change, deviceZone) !== onSaleClock);
        const [opening] = text.split(' – ');
        expect([text, readBack(opening, today)]).toEqual([text, onSaleClock]);
      });
    },
  );

  test('the count of days stays in range and never goes back', () => {
    always((sale, now) => {
      const counts = [now, now + 5 * HOUR_MS, now + 30 * HOUR_MS]
        .map(time => dayOfSaleLine(sale, time))
        .filter(Boolean)
        .map(line => line.match(/\d+/g).map(Number));
      counts.forEach(([day, days], index) => {
        expect(day).toBeGreaterThanOrEqual(counts[index - 1]?.[0] ?? 1);
        expect(day).toBeLessThanOrEqual(days);
      });
    });
  });
});
