import { upperFirst } from 'es-toolkit';
import type { SaleCard } from '#domain/sale';
import type { DateBlock } from '#domain/sale-dates';
import {
  dayOfSale,
  hoursAt,
  lastDayOf,
  saleClockAt,
  type Schedule,
} from '#domain/sale-hours';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#domain/units';
import { dayOf } from '#domain/wall-clock';
import { t } from '../i18n/i18n';
import type { Tone } from '../theme/palettes';
import {
  deviceClockAt,
  formatClosingTime,
  formatHours,
  formatTime,
  formatWhen,
  isDeviceTime,
  nameDay,
  timeOnDay,
  todayAtSale,
} from './time.utils';

/** Without `timeZone`, a line never says whose time it gives. */
type Subject = Schedule & Partial<Pick<SaleCard, 'timeZone'>>;

interface HoursLine {
  text: string;
  tone: Tone;
}

const COUNTDOWNS = {
  upcoming: 'sale.hours.opensIn',
  open: 'sale.hours.closesIn',
  paused: 'sale.hours.reopensIn',
} as const;

/** "8 AM (New York time)", for a user whose clock differs from the sale's. */
export function withZone(text: string, saleTime: string, timeZone?: string) {
  if (!timeZone || isDeviceTime(saleTime)) {
    return text;
  }
  const city = timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  return t('sale.time.inZone', { text, city });
}

const DESCRIPTIONS = {
  upcoming: ({ start }: DateBlock, now: number) =>
    t('sale.hours.opens', { when: formatWhen(start, now) }),

  open(block: DateBlock, now: number) {
    const today = todayAtSale(block.end, now);
    const lastDay = lastDayOf(block);
    const time = formatClosingTime(block);
    return t('sale.hours.openUntil', {
      time: lastDay === today ? time : timeOnDay(time, lastDay, today),
    });
  },

  paused({ start }: DateBlock, now: number) {
    const today = todayAtSale(start, now);
    const time = formatTime(start);
    return dayOf(start) === today
      ? t('sale.hours.reopensAt', { time })
      : t('sale.hours.reopensOn', { time: timeOnDay(time, start, today) });
  },
};

/** "Opens tomorrow at 8 AM", "Open now · closes in 40 min", "Ended". */
export function liveHoursLine(sale: Subject, now: number): HoursLine {
  const hours = hoursAt(sale, now);
  if (hours.phase === 'ended') {
    return { text: t('sale.hours.ended'), tone: 'muted' };
  }

  const { phase, block } = hours;
  const tone = phase === 'open' ? 'open' : 'text';
  const nextChange = phase === 'open' ? block.end : block.start;
  // Rounded up, so that it never reads 0.
  const minutes = Math.ceil((Date.parse(nextChange) - now) / MINUTE_MS);
  if (minutes * MINUTE_MS < HOUR_MS) {
    return { text: t(COUNTDOWNS[phase], { minutes }), tone };
  }
  const text = DESCRIPTIONS[phase](block, now);
  return { text: withZone(text, nextChange, sale.timeZone), tone };
}

/** For a row, which has no list of dates under it: "Tomorrow 8 AM – 1 PM". */
export function shortHoursLine(sale: Subject, now: number): HoursLine {
  const hours = hoursAt(sale, now);
  if (hours.phase === 'ended' || hours.phase === 'open') {
    return liveHoursLine(sale, now);
  }
  const { start } = hours.block;
  const text = t('sale.hours.next', {
    day: upperFirst(nameDay(start, todayAtSale(start, now))),
    hours: formatHours(hours.block),
  });
  return { text: withZone(text, start, sale.timeZone), tone: 'text' };
}

/** "Day 2 of 2", while a sale of several days has hours left today. */
export function dayOfSaleLine(sale: Schedule, now: number): string | null {
  const hours = hoursAt(sale, now);
  if (hours.phase === 'ended' || hours.phase === 'upcoming') {
    return null;
  }
  const { start } = hours.block;
  const today = todayAtSale(start, now);
  if (today === null || today < dayOf(start)) {
    return null;
  }
  const progress = dayOfSale(sale.dates, today);
  return progress.days > 1 ? t('sale.hours.dayOf', progress) : null;
}

/** "Leave now to arrive at 9:12 AM", on the same clock as the sale's hours. */
export function arrivalLine(sale: Subject, now: number, driveSeconds: number) {
  const hours = hoursAt(sale, now);
  if (hours.phase !== 'open') {
    return null;
  }
  const { end } = hours.block;
  const arrival = now + driveSeconds * SECOND_MS;
  const time = formatTime(
    isDeviceTime(end) ? deviceClockAt(arrival) : saleClockAt(arrival, end),
  );
  return withZone(t('sale.where.arrival', { time }), end, sale.timeZone);
}
