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
      {
        ...POSITION_OPTIONS[need],
        // Closing Android's "turn on location" dialog counts as returning to
        // the app, which looks for its area again: the dialog would never go.
        showLocationDialog: need === 'doorstep',
        // Use plain GPS where Google's improved accuracy is declined.
        forceRequestLocation: true,
      },
    );
  });
}
