import type { LocationNeed, LocationResult } from '../types/location.types';

// The phone's location library copies the browser's options, positions and codes.

const PERMISSION_DENIED = 1;

export const POSITION_OPTIONS = {
  area: { enableHighAccuracy: false, timeout: 10_000, maximumAge: 60_000 },
  doorstep: { enableHighAccuracy: true, timeout: 20_000, maximumAge: 5_000 },
} satisfies Record<LocationNeed, object>;

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number };
}

export function fromPosition({ coords }: Position): LocationResult {
  return {
    status: 'found',
    point: { lat: coords.latitude, lng: coords.longitude },
    accuracyM: coords.accuracy,
  };
}

export function fromPositionError({ code }: { code: number }): LocationResult {
  return { status: code === PERMISSION_DENIED ? 'denied' : 'unavailable' };
}
