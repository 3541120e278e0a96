import { thumbHashToApproximateAspectRatio } from 'thumbhash';
import type { ShownPhoto } from '../../types/photo.types';

const LEAST_SHARE_SHOWN = 0.64;

/** Width over height, where that is known. */
export function aspectOf({ width, height }: ShownPhoto): number | undefined {
  return width && height ? width / height : undefined;
}

/**
 * A photo fills its frame unless that would cut much of it off. The placeholder
 * decides, since a card has nothing else and the choice must not change later.
 */
export function fitOf(photo: ShownPhoto, frameAspect: number) {
  const hash = Array.from(atob(photo.placeholder ?? ''), byte =>
    byte.charCodeAt(0),
  );
  const aspect =
    hash.length > 0
      ? thumbHashToApproximateAspectRatio(hash)
      : (aspectOf(photo) ?? frameAspect);
  const shareShown = Math.min(aspect / frameAspect, frameAspect / aspect);
  return shareShown < LEAST_SHARE_SHOWN ? 'contain' : 'cover';
}
