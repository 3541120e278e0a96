import fc from 'fast-check';
import { boundsAround, contains } from '#domain/bounds';
import { movePoint } from '#domain/geo';
import { clusterPins } from './clusters';

const CENTRE = { lat: 43.62, lng: -74.69 };

const pinAt = (point, id) => ({
  ...point,
  id: `sale-${id}`,
  addressBlurred: id % 3 > 0,
});

/** Evenly spread over a disc, as the seeds of a sunflower are. */
const scatter = (count, metres) =>
  Array.from({ length: count }, (_, id) =>
    pinAt(movePoint(CENTRE, metres * Math.sqrt(id / count), id * 137.508), id),
  );

test('with 5,000 sales, any view has each of its sales once, in under 200 markers and circles', () => {
  const pins = scatter(5000, 10_000);
  const findSpots = clusterPins(pins);

  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 20_000 }),
      fc.double({ min: 0, max: 20, noNaN: true }),
      (metres, zoom) => {
        const bounds = boundsAround(CENTRE, metres);
        const spots = findSpots({ bounds, zoom });
        const withTagOrCircle = spots.filter(
          spot => spot.pins.length > 1 || spot.pins[0].addressBlurred,
        );
        expect(spots.length + withTagOrCircle.length).toBeLessThan(200);

        const shown = spots.flatMap(spot => spot.pins);
        const distinct = new Set(shown);
        expect(distinct.size).toBe(shown.length);
        expect(
          pins.filter(pin => contains(bounds, pin) && !distinct.has(pin)),
        ).toEqual([]);
      },
    ),
    { seed: 200, numRuns: 30 },
  );
});

test('neighbours split as the map zooms in, and sales at one point never do', () => {
  const findSpots = clusterPins(
    [CENTRE, CENTRE, movePoint(CENTRE, 300, 90)].map(pinAt),
  );
  const at = zoom =>
    findSpots({ bounds: boundsAround(CENTRE, 1000), zoom })
      .map(({ pins, closeUp }) => [pins.length, closeUp !== undefined])
      .sort();

  expect(at(10)).toEqual([[3, true]]);
  expect(at(20)).toEqual([
    [1, false],
    [2, false],
  ]);
});

test("a cluster's close-up splits it, even on a map 180 points across", () => {
  const findSpots = clusterPins(scatter(1000, 10_000));
  const clusters = findSpots({
    bounds: boundsAround(CENTRE, 10_000),
    zoom: 10,
  }).filter(spot => spot.pins.length > 1);
  expect(clusters.length).toBeGreaterThan(10);

  for (const { pins, closeUp: bounds } of clusters) {
    const zoom = Math.log2((180 * 360) / (bounds.east - bounds.west) / 512);
    const parts = findSpots({ bounds, zoom }).filter(part =>
      pins.includes(part.pins[0]),
    );
    expect(parts.length).toBeGreaterThan(1);
  }
});
