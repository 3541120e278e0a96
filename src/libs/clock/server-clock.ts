import { SECOND_MS } from '#domain/units';
import type { ClockReading } from '../../services/api.service';
import { defineStored } from '../storage/stored-value';

/** Less than this between the phone's two clocks is drift, not a change. */
const SMALLEST_CHANGE_MS = 2 * SECOND_MS;

const kept = defineStored({
  name: 'clock',
  version: 1,
  scope: 'device',
  initial: { offsetMs: 0, lastSeen: 0 },
});

/** Moves when the phone's clock is set, and forward while the phone sleeps. */
const apparentStart = () => Date.now() - performance.now();

let offsetMs = 0;
let lastApparentStart = apparentStart();

/** The server's time, whatever the phone's clock says. */
export function serverNow(): number {
  const shiftMs = apparentStart() - lastApparentStart;
  lastApparentStart += shiftMs;
  // A leap forward cannot be told from sleep, so the next reply settles that.
  if (shiftMs < -SMALLEST_CHANGE_MS) {
    offsetMs -= shiftMs;
  }
  return Math.round(Date.now() + offsetMs);
}

/** Moves the clock only as far as the reading proves it wrong. */
export function correctClock({ stampedAt, roundTripMs }: ClockReading): void {
  const estimate = serverNow();
  const latest = stampedAt + SECOND_MS + roundTripMs;
  const corrected = Math.min(latest, Math.max(stampedAt, estimate));
  if (corrected !== estimate) {
    offsetMs += corrected - estimate;
    void saveClock();
  }
}

export function saveClock(): Promise<void> {
  const lastSeen = serverNow();
  return kept.set({ offsetMs, lastSeen });
}

/** A clock that was set back while the app was closed takes back no time. */
export function restoreClock(): void {
  const saved = kept.get();
  lastApparentStart = apparentStart();
  offsetMs = Math.max(saved.offsetMs, saved.lastSeen - Date.now());
}
