import { boundsOf, centreOf, contains } from '#domain/bounds';
import { metresBetween, type Point } from '#domain/geo';

export type Line = Point[];

/** An outline, then its holes. */
export type Polygon = Line[];

const segmentsOf = (line: Line) =>
  line.slice(1).map((to, index) => ({ from: line[index] ?? to, to }));

export const lengthOf = (line: Line) =>
  segmentsOf(line).reduce(
    (sum, { from, to }) => sum + metresBetween(from, to),
    0,
  );

/** The point that lies a `share` (0 to 1) of the way along a line. */
export function pointAlong(line: Line, share: number): Point {
  let left = lengthOf(line) * share;
  for (const { from, to } of segmentsOf(line)) {
    const length = metresBetween(from, to);
    if (left < length) {
      return {
        lat: from.lat + ((to.lat - from.lat) * left) / length,
        lng: from.lng + ((to.lng - from.lng) * left) / length,
      };
    }
    left -= length;
  }
  const end = line.at(-1);
  if (!end) {
    throw new Error('A line needs at least one point');
  }
  return end;
}

/** The centre of gravity of an outline, or the middle of what encloses nothing. */
export function centroidOf(outline: Line): Point {
  const middle = centreOf(boundsOf(outline));
  const corners = outline.map(({ lat, lng }) => ({
    lat: lat - middle.lat,
    lng: lng - middle.lng,
  }));
  const sum = { weight: 0, lat: 0, lng: 0 };
  for (const { from, to } of segmentsOf([...corners, ...corners.slice(0, 1)])) {
    const area = from.lng * to.lat - to.lng * from.lat;
    sum.weight += 3 * area;
    sum.lat += (from.lat + to.lat) * area;
    sum.lng += (from.lng + to.lng) * area;
  }
  const centroid = {
    lat: middle.lat + sum.lat / sum.weight,
    lng: middle.lng + sum.lng / sum.weight,
  };
  return contains(boundsOf(outline), centroid) ? centroid : middle;
}

function gapBetween(from: Point | undefined, to: Point | undefined): number {
  return from && to
    ? Math.hypot(from.lat - to.lat, from.lng - to.lng)
    : Infinity;
}

/** Removes and returns the piece that best continues `ring`, facing onward. */
function takeNextPiece(ring: Line, pieces: Line[]): Line | undefined {
  const end = ring.at(-1);
  let best = { gap: gapBetween(end, ring[0]), index: -1 };
  if (best.gap === 0) {
    return undefined;
  }
  pieces.forEach((piece, index) => {
    const gap = Math.min(
      gapBetween(end, piece[0]),
      gapBetween(end, piece.at(-1)),
    );
    if (gap < best.gap) {
      best = { gap, index };
    }
  });
  const [next] = best.index < 0 ? [] : pieces.splice(best.index, 1);
  return gapBetween(end, next?.[0]) === best.gap ? next : next?.toReversed();
}

/**
 * Joins ways end to end. Where the edge of the extract cut a piece out, the
 * nearest loose end follows, so that both banks of a river still make one shape.
 */
function joinRings(ways: Line[]): Line[] {
  const pieces = ways.filter(way => way.length > 1);
  const rings: Line[] = [];
  for (let ring = pieces.pop(); ring; ring = pieces.pop()) {
    let next = takeNextPiece(ring, pieces);
    while (next) {
      ring = ring.concat(next);
      next = takeNextPiece(ring, pieces);
    }
    rings.push(ring);
  }
  return rings.filter(ring => ring.length > 2);
}

export function encloses(ring: Line, { lat, lng }: Point): boolean {
  let inside = false;
  ring.forEach((to, index) => {
    const from = ring.at(index - 1) ?? to;
    const straddles = from.lat > lat !== to.lat > lat;
    const slope = (to.lng - from.lng) / (to.lat - from.lat);
    if (straddles && lng < from.lng + (lat - from.lat) * slope) {
      inside = !inside;
    }
  });
  return inside;
}

export function assemblePolygons(outer: Line[], inner: Line[]): Polygon[] {
  const holes = joinRings(inner).map(ring => ({
    ring,
    spot: pointAlong(ring, 0.5),
  }));
  return joinRings(outer).map(outline => [
    outline,
    ...holes
      .filter(({ spot }) => encloses(outline, spot))
      .map(({ ring }) => ring),
  ]);
}
