import type { Point } from '#domain/geo';
import { eventSource } from './bridge';
import { permissions } from './permissions';

let coords;

/** Until it is moved somewhere, the phone gets no fix. */
export const location = {
  moveTo({ lat, lng }: Point, accuracy = 5) {
    const still = { altitude: 0, heading: -1, speed: 0 };
    coords = { latitude: lat, longitude: lng, accuracy, ...still };
  },
  /** As if location had been allowed on an earlier day. */
  allowAt(point: Point) {
    permissions.grant('location');
    location.moveTo(point);
  },
  reset() {
    coords = undefined;
  },
};

export const RNFusedLocation = {
  ...eventSource,
  getCurrentPosition(_options, succeed, fail) {
    if (!permissions.isGranted('location')) {
      fail({ code: 1, message: 'Location permission not granted.' });
    } else if (coords) {
      succeed({ coords, timestamp: Date.now() });
    } else {
      fail({ code: 3, message: 'Location request timed out.' });
    }
  },
};
