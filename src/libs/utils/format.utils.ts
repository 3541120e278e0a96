import {
  DAY_MS,
  HOUR_MS,
  METRES_PER_KM,
  MINUTE_MS,
  SECOND_MS,
} from '#domain/units';
import { t } from '../i18n/i18n';

const MINUTES_PER_HOUR = HOUR_MS / MINUTE_MS;

/** "Open now · 1.5 km", leaving out the parts that are absent. */
export function joinFacts(...facts: (string | false | null | undefined)[]) {
  return facts.filter(Boolean).join(' · ');
}

/** "0.4 km", "1.5 km", "12 km". */
export function formatDistance(metres: number): string {
  const km = Math.max(0.1, Math.round((metres / METRES_PER_KM) * 10) / 10);
  return t('common.travel.km', { km: km.toFixed(km < 10 ? 1 : 0) });
}

/** "4 min", "1 h", "1 h 5 min". */
export function formatDuration(seconds: number): string {
  const total = Math.max(1, Math.round((seconds * SECOND_MS) / MINUTE_MS));
  const hours = Math.floor(total / MINUTES_PER_HOUR);
  const minutes = total % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('common.travel.minutes', { minutes });
  }
  return minutes === 0
    ? t('common.travel.hours', { hours })
    : t('common.travel.hoursAndMinutes', { hours, minutes });
}

/** "4 min drive". */
export function formatDriveTime(seconds: number): string {
  return t('common.travel.drive', { duration: formatDuration(seconds) });
}

interface Travel {
  distanceM: number;
  /** Absent while only the straight line is known. */
  durationS?: number;
  /** The destination is a blurred point. */
  approximate?: boolean;
}

/** "1.1 km", "1.5 km · 4 min drive", "About 1.6 km · 4 min drive". */
export function formatTravel({ distanceM, durationS, approximate }: Travel) {
  const travel = joinFacts(
    formatDistance(distanceM),
    durationS !== undefined && formatDriveTime(durationS),
  );
  return approximate ? t('common.travel.about', { travel }) : travel;
}

/** "just now", "3 hours ago", "2 days ago". */
export function formatTimeAgo(timestamp: string, now: number): string {
  const elapsed = now - Date.parse(timestamp);
  if (elapsed < MINUTE_MS) {
    return t('common.ago.justNow');
  }
  if (elapsed < HOUR_MS) {
    return t('common.ago.minutes', { count: Math.floor(elapsed / MINUTE_MS) });
  }
  if (elapsed < DAY_MS) {
    return t('common.ago.hours', { count: Math.floor(elapsed / HOUR_MS) });
  }
  return t('common.ago.days', { count: Math.floor(elapsed / DAY_MS) });
}
