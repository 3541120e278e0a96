import type { Point } from '#domain/geo';

/** `area` is quick and centres a map; `doorstep` waits for the satellites. */
export type LocationNeed = 'area' | 'doorstep';

export type LocationResult =
  /** People may grant only a rough location, whatever the need. */
  | { status: 'found'; point: Point; accuracyM: number }
  | { status: 'denied' }
  | { status: 'unavailable' };
