import type { PickedPhoto } from './photo-picker.service';

/** On a phone, photos come only from the camera and the library. */
export function watchDroppedPhotos(
  _listener: (photos: PickedPhoto[]) => void,
): () => void {
  return () => {};
}
