import { Linking, Platform } from 'react-native';
import {
  anyMapsUrl,
  appleMapsUrl,
  googleMapsUrl,
  type Destination,
} from './directions.utils';

const MAPS_APPS =
  Platform.OS === 'ios'
    ? [appleMapsUrl, googleMapsUrl]
    : [googleMapsUrl, anyMapsUrl];

/** Says whether anything opened. */
export async function openDirections(to: Destination): Promise<boolean> {
  for (const urlOf of MAPS_APPS) {
    try {
      await Linking.openURL(urlOf(to));
      return true;
    } catch {
      // Trying is the only test: `canOpenURL` denies apps that would open.
    }
  }
  return false;
}
