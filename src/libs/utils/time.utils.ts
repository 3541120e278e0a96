import type { DateBlock } from '#domain/sale-dates';
import { lastDayOf, offsetOf, saleClockAt } from '#domain/sale-hours';
import { HOUR_MS, MINUTE_MS } from '#domain/units';
import { dayOf, daysBetween, withoutOffset } from '#domain/wall-clock';
import { uses24HourClock } from '../../services/locale.service';
import { i18n, t } from '../i18n/i18n';

/** Further ahead than this, a weekday alone could mean either of two weeks. */
const DAYS_NAMED_BY_WEEKDAY = 5;

function dayFormatter(parts: Intl.DateTimeFormatOptions) {
  const calendar = new Intl.DateTimeFormat(i18n.language, {
    ...parts,
    timeZone: 'UTC',
  });
  return (wallClock: string) => calendar.format(new Date(dayOf(wallClock)));
}

/** "Sat". */
const formatWeekday = dayFormatter({ weekday: 'short' });

/** "Sat, May 15". */
export const formatDay = dayFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});

/** "8 AM", "8:30 AM" and "noon", or "08:00", as the user's clock reads. */
export function formatTime(wallClock: string): string {
  const reading = withoutOffset(wallClock).slice(-'HH:mm'.length);
  if (uses24HourClock()) {
    return reading;
  }
  if (reading === '12:00') {
    return t('sale.time.noon');
  }
  const [hour, minute] = reading.split(':');
  const onDial = Number(hour) % 12 || 12;
  return t(Number(hour) < 12 ? 'sale.time.am' : 'sale.time.pm', {
    time: minute === '00' ? onDial : `${onDial}:${minute}`,
  });
}

/** Like `formatTime`, but midnight belongs to the day that it ends. */
export function formatClosingTime(block: DateBlock): string {
  if (lastDayOf(block) === dayOf(block.end)) {
    return formatTime(block.end);
  }
  return uses24HourClock() ? '24:00' : t('sale.time.midnight');
}

/** "8 AM – 1 PM", "8 PM – Sun 2 AM", "8 AM – Mon, May 17, 5 PM". */
export function formatHours(block: DateBlock): string {
  const lastDay = lastDayOf(block);
  const times = { from: formatTime(block.start), to: formatClosingTime(block) };
  switch (daysBetween(block.start, lastDay)) {
    case 0:
      return t('sale.time.range', times);
    case 1:
      return t('sale.time.overnight', {
        ...times,
        day: formatWeekday(lastDay),
      });
    default:
      return t('sale.time.severalDays', { ...times, day: formatDay(lastDay) });
  }
}

/** "Sat, May 15, 8 AM – 1 PM". */
export function formatBlock(block: DateBlock): string {
  return t('sale.time.block', {
    day: formatDay(block.start),
    hours: formatHours(block),
  });
}

const deviceOffsetAt = (instant: number) =>
  -new Date(instant).getTimezoneOffset() * MINUTE_MS;

export const deviceClockAt = (instant: number) =>
  withoutOffset(new Date(instant + deviceOffsetAt(instant)).toISOString());

/** Whether the user's own clock will read the same as the sale's. */
export const isDeviceTime = (saleTime: string) =>
  offsetOf(saleTime) === deviceOffsetAt(Date.parse(saleTime));

/**
 * Today on the sale's calendar. Its clocks may change between now and
 * `saleTime`: a device that keeps the same time knows whether they do, but from
 * another zone the day is unknown within an hour of midnight.
 */
export function todayAtSale(saleTime: string, now: number): string | null {
  if (isDeviceTime(saleTime)) {
    return dayOf(deviceClockAt(now));
  }
  const earliest = dayOf(saleClockAt(now - HOUR_MS, saleTime));
  const latest = dayOf(saleClockAt(now + HOUR_MS, saleTime));
  return earliest === latest ? earliest : null;
}

const daysUntil = (day: string, today: string | null) =>
  today === null ? Infinity : daysBetween(today, day);

const isWithinTheWeek = (day: string, today: string | null) =>
  daysUntil(day, today) <= DAYS_NAMED_BY_WEEKDAY;

/** "Sun 9 AM" within the coming days, otherwise "Sat, May 22 at 9 AM". */
export function timeOnDay(time: string, day: string, today: string | null) {
  return isWithinTheWeek(day, today)
    ? t('sale.time.onWeekday', { day: formatWeekday(day), time })
    : t('sale.time.when', { day: formatDay(day), time });
}

/** "today", "tomorrow", "Sat" or "Sat, May 15". */
export function nameDay(day: string, today: string | null): string {
  switch (daysUntil(day, today)) {
    case 0:
      return t('sale.time.today');
    case 1:
      return t('sale.time.tomorrow');
    default:
      return isWithinTheWeek(day, today) ? formatWeekday(day) : formatDay(day);
  }
}

/** "tomorrow at 8 AM". */
export function formatWhen(saleTime: string, now: number): string {
  return t('sale.time.when', {
    day: nameDay(saleTime, todayAtSale(saleTime, now)),
    time: formatTime(saleTime),
  });
}
