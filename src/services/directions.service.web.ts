import {
  appleMapsUrl,
  googleMapsUrl,
  type Destination,
} from './directions.utils';

export async function openDirections(to: Destination): Promise<boolean> {
  const onApple = /iPhone|iPad/.test(navigator.userAgent);
  // With `noopener`, a blocked tab could not be told from an opened one.
  const tab = window.open(onApple ? appleMapsUrl(to) : googleMapsUrl(to));
  if (tab) {
    tab.opener = null;
  }
  return tab !== null;
}
