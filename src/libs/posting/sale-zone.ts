import { wallClockAt } from '#domain/wall-clock';

const deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * A phone does not know the zones that are newer than its system.
 * Its own then stands in, since a seller is seldom far from their sale.
 */
export function usableZone(timeZone = deviceZone): string {
  try {
    wallClockAt(0, timeZone);
    return timeZone;
  } catch {
    return deviceZone;
  }
}
