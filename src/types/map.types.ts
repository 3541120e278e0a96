import type { ReactNode } from 'react';
import type { Bounds } from '#domain/bounds';
import type { Point } from '#domain/geo';

/** In points. It doubles with each step of zoom. */
export const WORLD_WIDTH_AT_ZOOM_0 = 512;

export interface Viewport {
  /** The middle of the part that nothing covers. */
  centre: Point;
  bounds: Bounds;
  zoom: number;
}

/** A bundled image, its size in points, and how far down it meets the map. */
export interface MarkerFace {
  image: string;
  width: number;
  height: number;
  anchorY: number;
  /** Higher layers are drawn over lower ones. */
  layer: number;
}

export interface MapCanvasProps {
  label: string;
  /** The map moves to show these whenever it is given another object. */
  focus: Bounds;
  /** How much of the map other things cover, in points. */
  covered?: { top: number; bottom: number };
  /** A picture that cannot be panned or zoomed. */
  still?: boolean;
  /** The centres of the circles that stand for blurred addresses. */
  blurAreas?: Point[];
  onSettled?: (viewport: Viewport) => void;
  onPress?: (point: Point) => void;
  /** MapMarkers. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  point: Point;
  face: MarkerFace;
  /** Without it the marker is decoration to a screen reader. */
  label?: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDrop?: (point: Point) => void;
}
