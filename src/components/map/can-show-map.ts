import { Platform } from 'react-native';
import { settings } from '../../services/settings.service';

/** Android's map crashes on mount in a build that has no Google Maps key. */
export function canShowMap(): boolean {
  return Platform.OS !== 'android' || settings.googleMapsKey !== undefined;
}
