import type { Point } from '#domain/geo';

/** Leaves out the values that have no key. */
export function groupBy<Value>(
  values: Value[],
  keyOf: (value: Value) => string | null,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const key = keyOf(value);
    if (key) {
      const group = groups.get(key) ?? [];
      group.push(value);
      groups.set(key, group);
    }
  }
  return groups;
}

export function mostCommon(names: (string | null)[]): string {
  const groups = [...groupBy(names, name => name)];
  groups.sort(([, a], [, b]) => b.length - a.length);
  return groups[0]?.[0] ?? '';
}

export function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  return sorted[Math.floor((sorted.length - 1) / 2)] ?? NaN;
}

/** The one of `points` that is nearest their middle, so it is on a real street. */
export function middleOf(points: Point[]): Point {
  const lat = median(points.map(point => point.lat));
  const lng = median(points.map(point => point.lng));
  const offset = (point: Point) => Math.hypot(point.lat - lat, point.lng - lng);
  const middle = points.reduce((best, point) =>
    offset(point) < offset(best) ? point : best,
  );
  return { lat: middle.lat, lng: middle.lng };
}
