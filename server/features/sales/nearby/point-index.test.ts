import { metresBetween, movePoint } from '#domain/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PointIndex } from './point-index';

const centres = fc.record({
  lat: fc.constantFrom(0, 39.4, -33.9, 65, 89.8, 90, -90),
  lng: fc.constantFrom(0, -76.7, 179.9, -179.95, 180, -180),
});
const moves = fc.array(
  fc.record({
    id: fc.nat(40).map(String),
    metres: fc.option(fc.nat(80_000)),
    bearing: fc.nat(359),
  }),
  { size: 'medium' },
);

test('finds what a full scan finds, at the poles and the date line too', () => {
  fc.assert(
    fc.property(
      centres,
      moves,
      fc.integer({ min: 1000, max: 50_000 }),
      (centre, steps, wholeMetres) => {
        const radius = wholeMetres + 0.5;
        const index = new PointIndex();
        const all = new Map();
        const origin = { ...centre, lat: centre.lat * 0.9999 };
        for (const { id, metres, bearing } of steps) {
          if (metres === null) {
            all.delete(id);
            index.remove(id);
          } else {
            all.set(id, { id, ...movePoint(origin, metres, bearing) });
            index.put(all.get(id));
          }
        }

        const found = [];
        index.forEachWithin(centre, radius, entry => found.push(entry.id));

        const inside = [...all.values()].filter(
          entry => metresBetween(centre, entry) <= radius,
        );
        expect(found.sort()).toEqual(inside.map(entry => entry.id).sort());
      },
    ),
    { numRuns: 300 },
  );
});
