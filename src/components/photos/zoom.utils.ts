export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are how far the photo's centre is from the frame's. */
export type Zoom = { scale: number; x: number; y: number };

export const WHOLE_PHOTO: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** The size of a photo that is shown whole. */
export function sizeWithin(frame: Size, aspect: number): Size {
  const width = Math.min(frame.width, frame.height * aspect);
  return { width, height: width / aspect };
}

/** Scales so that what is under the fingers stays under them. */
export function zoomAbout(
  zoom: Zoom,
  factor: number,
  fingers: { x: number; y: number },
  frame: Size,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale;
  const x = fingers.x - frame.width / 2;
  const y = fingers.y - frame.height / 2;
  return { scale, x: x + (zoom.x - x) * growth, y: y + (zoom.y - y) * growth };
}

/** A photo moves only along a side that overflows, and only to its edge. */
export function keepInFrame({ scale, x, y }: Zoom, photo: Size, frame: Size) {
  'worklet';
  const limit = (offset: number, side: keyof Size) => {
    const slack = Math.max(0, (photo[side] * scale - frame[side]) / 2);
    return Math.min(slack, Math.max(-slack, offset));
  };
  return { scale, x: limit(x, 'width'), y: limit(y, 'height') };
}
