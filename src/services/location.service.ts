import Geolocation from 'react-native-geolocation-service';
import type { LocationNeed, LocationResult } from '../types/location.types';
import {
  fromPosition,
  fromPositionError,
  POSITION_OPTIONS,
} from './location.utils';
import { requestPermission } from './permissions.service';

/** Asks for permission if it has to. */
export async function locate(need: LocationNeed): Promise<LocationResult> {
  if ((await requestPermission('location')) !== 'granted') {
    return { status: 'denied' };
  }
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(fromPosition(position)),
      error => resolve(fromPositionError(error)),
      // Android: use plain GPS if Google's improved accuracy is declined.
      { ...POSITION_OPTIONS[need], forceRequestLocation: true },
    );
  });
}
