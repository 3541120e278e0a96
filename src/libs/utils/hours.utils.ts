import type { SaleCard } from '#domain/sale';
import type { DateBlock } from '#domain/sale-dates';
import {
  dayOfSale,
  hoursAt,
  lastDayOf,
  type Schedule,
} from '#domain/sale-hours';
import { HOUR_MS, MINUTE_MS } from '#domain/units';
import { dayOf } from '#domain/wall-clock';
import { t } from '../i18n/i18n';
import type { Tone } from '../theme/palettes';
import {
  formatClosingTime,
  formatHours,
  formatTime,
  formatWhen,
  isDeviceTime,
  nameDay,
  todayAtSale,
} from './time.utils';

export type ZonedSchedule = Schedule & Pick<SaleCard, 'timeZone'>;

interface HoursLine {
  text: string;
  tone: Tone;
}

/** "8 AM (New York time)", for a user whose clock differs from the sale's. */
export function withZone(text: string, saleTime: string, timeZone: string) {
  if (isDeviceTime(saleTime)) {
    return text;
  }
  const city = timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  return t('sale.time.inZone', { text, city });
}

/** Null until the last hour. Rounded up, so that it never reads 0. */
function countdownTo(saleTime: string, now: number): number | null {
  const minutes = Math.ceil((Date.parse(saleTime) - now) / MINUTE_MS);
  return minutes * MINUTE_MS < HOUR_MS ? minutes : null;
}

function describeOpen(block: DateBlock, timeZone: string, now: number) {
  const minutes = countdownTo(block.end, now);
  if (minutes !== null) {
    return t('sale.hours.closesIn', { minutes });
  }
  const today = todayAtSale(block.end, now);
  const lastDay = lastDayOf(block);
  const time = formatClosingTime(block);
  const text =
    lastDay === today
      ? t('sale.hours.openUntil', { time })
      : t('sale.hours.openUntilDay', { day: nameDay(lastDay, today), time });
  return withZone(text, block.end, timeZone);
}

function describeUpcoming({ start }: DateBlock, timeZone: string, now: number) {
  const minutes = countdownTo(start, now);
  if (minutes !== null) {
    return t('sale.hours.opensIn', { minutes });
  }
  const text = t('sale.hours.opens', { when: formatWhen(start, now) });
  return withZone(text, start, timeZone);
}

function describePaused({ start }: DateBlock, timeZone: string, now: number) {
  const minutes = countdownTo(start, now);
  if (minutes !== null) {
    return t('sale.hours.reopensIn', { minutes });
  }
  const day = nameDay(start, todayAtSale(start, now));
  const text = t('sale.hours.reopens', { day, time: formatTime(start) });
  return withZone(text, start, timeZone);
}

const DESCRIBERS = {
  open: describeOpen,
  upcoming: describeUpcoming,
  paused: describePaused,
};

/** "Opens tomorrow at 8 AM", "Open now · closes in 40 min", "Ended". */
export function liveHoursLine(sale: ZonedSchedule, now: number): HoursLine {
  const hours = hoursAt(sale, now);
  if (hours.phase === 'ended') {
    return { text: t('sale.hours.ended'), tone: 'muted' };
  }
  return {
    text: DESCRIBERS[hours.phase](hours.block, sale.timeZone, now),
    tone: hours.phase === 'open' ? 'open' : 'text',
  };
}

/** For a row, which has no list of dates under it: "Tomorrow 8 AM – 1 PM". */
export function shortHoursLine(sale: ZonedSchedule, now: number): HoursLine {
  const hours = hoursAt(sale, now);
  if (hours.phase === 'ended' || hours.phase === 'open') {
    return liveHoursLine(sale, now);
  }
  const { start } = hours.block;
  const day = nameDay(start, todayAtSale(start, now));
  const text = t('sale.hours.next', {
    day: day.charAt(0).toUpperCase() + day.slice(1),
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
