import type { LocationNeed, LocationResult } from '../types/location.types';
import {
  fromPosition,
  fromPositionError,
  POSITION_OPTIONS,
} from './location.utils';

export function locate(need: LocationNeed): Promise<LocationResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      position => resolve(fromPosition(position)),
      error => resolve(fromPositionError(error)),
      POSITION_OPTIONS[need],
    );
  });
}
