import type { Category } from '#domain/categories';
import type { MarkerFace } from '../../types/map.types';

// Markers are images because Android clips or freezes those made of views.
// scripts/draw-markers.ts draws one for every face that this file can give.

const MARKER_SHAPES = {
  pin: { width: 44, height: 64, anchorY: 61 },
  disc: { width: 44, height: 56, anchorY: 35 },
  cluster: { width: 48, height: 48, anchorY: 24 },
  tag: { width: 68, height: 44, anchorY: 34 },
  viewer: { width: 32, height: 32, anchorY: 16 },
};

/** The counts that a cluster can show; from 10 up they read "10+". */
export const COUNT_STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 500];

const stepOf = (count: number) =>
  Math.max(...COUNT_STEPS.filter(step => step <= count));

interface SaleLook {
  category: Category;
  addressBlurred: boolean;
  isNew?: boolean;
  visited?: boolean;
}

/** A blurred sale is a disc in its circle: only an exact address has a point. */
export function saleFace({
  category,
  addressBlurred,
  isNew,
  visited,
}: SaleLook): MarkerFace {
  const shape = addressBlurred ? 'disc' : 'pin';
  if (isNew) {
    return {
      ...MARKER_SHAPES[shape],
      image: `${shape}-${category}-new`,
      layer: 3,
    };
  }
  return {
    ...MARKER_SHAPES[shape],
    image: `${shape}-${visited ? 'visited' : category}`,
    layer: 2,
  };
}

export function clusterFace(count: number): MarkerFace {
  return {
    ...MARKER_SHAPES.cluster,
    image: `cluster-${stepOf(count)}`,
    layer: 4,
  };
}

/** "3 NEW", over a cluster. */
export function newCountFace(count: number): MarkerFace {
  return { ...MARKER_SHAPES.tag, image: `new-${stepOf(count)}`, layer: 5 };
}

export const MOVABLE_FACE: MarkerFace = {
  ...MARKER_SHAPES.pin,
  image: 'pin-movable',
  layer: 2,
};
export const VIEWER_FACE: MarkerFace = {
  ...MARKER_SHAPES.viewer,
  image: 'viewer',
  layer: 1,
};
