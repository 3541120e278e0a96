// Writes the demo's fictional town. Run it with: npx tsx scripts/town/make.js
import { movePoint } from '#domain/geo';
import { writePbf } from '../../server/region/osm/pbf-writer';
import {
  GROUNDS,
  isBuiltUp,
  PLACES,
  postalAreaAt,
  RIVER,
  riverCentreAt,
  STREETS,
} from './plan.js';

const OUTPUT = 'assets/demo/sampleton.osm.pbf';

/** In empty forest, so that it covers nobody's real home. */
const CENTRE = { lat: 43.62, lng: -74.68 };

const STEP = 40;
const SETBACK = 24;
const SMOOTHING_PASSES = 8;
const HOUSE_CORNERS = [
  [-9, -6],
  [9, -6],
  [9, 6],
  [-9, 6],
];

const nodes = [];
const ways = [];
const relations = [];

const range = length => Array.from({ length }, (_, index) => index);

function add(list, element) {
  list.push({ ...element, id: list.length + 1 });
  return list.length;
}

function bend([x, y]) {
  const awayFromDowntown = Math.min(1, Math.hypot(x + 600, y) / 1800) ** 2;
  const sway = along => 55 * awayFromDowntown * Math.sin(along / 230);
  return [
    x + 0.2 * y + 170 * Math.sin(y / 950 + x / 2600) + sway(y + x / 3),
    y - 0.2 * x + 150 * Math.sin(x / 800 + y / 2100) + sway(x - y / 3),
  ];
}

function addBentNode([east, north], tags) {
  const { lat } = movePoint(CENTRE, north, 0);
  const { lng } = movePoint(CENTRE, east, 90);
  return add(nodes, { type: 'node', lat, lon: lng, tags });
}

const addNode = (spot, tags) => addBentNode(bend(spot), tags);
const addWay = (refs, tags) => add(ways, { type: 'way', refs, tags });

function addRing(spots, tags) {
  const refs = spots.map(spot => addNode(spot));
  return addWay([...refs, refs[0]], tags);
}

/** Every lattice point along a square path. */
function walk([start, ...corners]) {
  const spots = [start];
  for (const [toX, toY] of corners) {
    let [x, y] = spots.at(-1);
    while (x !== toX || y !== toY) {
      x += Math.sign(toX - x) * STEP;
      y += Math.sign(toY - y) * STEP;
      spots.push([x, y]);
    }
  }
  return spots;
}

function roundCorners(spots, isFixed) {
  const relax = line =>
    line.map((spot, index) => {
      const [before, after] = [line[index - 1], line[index + 1]];
      return before && after && !isFixed(spots[index])
        ? spot.map(
            (value, axis) => (before[axis] + 2 * value + after[axis]) / 4,
          )
        : spot;
    });
  return range(SMOOTHING_PASSES).reduce(relax, spots);
}

function addStreets() {
  const visits = new Map();
  for (const spot of STREETS.flatMap(({ corners }) => walk(corners))) {
    visits.set(String(spot), (visits.get(String(spot)) ?? 0) + 1);
  }
  const isJunction = spot => visits.get(String(spot)) > 1;
  const nodeIds = {};
  return STREETS.map(({ corners, tags }) => {
    const line = roundCorners(walk(corners), isJunction);
    const refs = line.map(spot => (nodeIds[spot] ??= addNode(spot)));
    addWay(refs, tags);
    return { name: tags.name, line };
  });
}

function blob([x, y], [width, height]) {
  return range(48).map(index => {
    const angle = (index / 48) * 2 * Math.PI;
    const swell =
      1 + 0.08 * Math.sin(3 * angle + x) + 0.04 * Math.sin(5 * angle + y);
    return [
      x + width * swell * Math.cos(angle),
      y + height * swell * Math.sin(angle),
    ];
  });
}

function addGround({ tags, centre, radii, island }) {
  if (!island) {
    addRing(blob(centre, radii), tags);
    return;
  }
  const members = [
    { type: 'way', role: 'outer', ref: addRing(blob(centre, radii)) },
    {
      type: 'way',
      role: 'inner',
      ref: addRing(blob([centre[0] + 120, centre[1] - 60], island)),
    },
  ];
  add(relations, {
    type: 'relation',
    members,
    tags: { type: 'multipolygon', ...tags },
  });
}

function addRiver({ name, reach, halfWidth }) {
  const course = range((2 * reach) / STEP).map(index => index * STEP - reach);
  const along = offset => course.map(y => [riverCentreAt(y) + offset, y]);
  addWay(
    along(0).map(spot => addNode(spot)),
    { waterway: 'river', name },
  );
  addRing([...along(-halfWidth), ...along(halfWidth).reverse()], {
    natural: 'water',
  });
}

function offsetsFrom([x, y], heading) {
  return (ahead, left) => [
    x + ahead * Math.cos(heading) - left * Math.sin(heading),
    y + ahead * Math.sin(heading) + left * Math.cos(heading),
  ];
}

function isFreeLot(lot, taken) {
  const [x, y] = lot;
  const isOnGround = ({ centre, radii }) =>
    Math.hypot((x - centre[0]) / radii[0], (y - centre[1]) / radii[1]) < 1.25;
  return (
    isBuiltUp(lot) &&
    Math.abs(x - riverCentreAt(y)) > 2.5 * RIVER.halfWidth &&
    !GROUNDS.some(isOnGround) &&
    taken.every(
      ([otherX, otherY]) => Math.hypot(x - otherX, y - otherY) > 1.9 * SETBACK,
    )
  );
}

/** Drawn after the bending, so that its walls stay square. */
function addBuilding(lot, furtherAlong, tags) {
  const [[x, y], [toX, toY]] = [bend(lot), bend(furtherAlong)];
  const offset = offsetsFrom([x, y], Math.atan2(toY - y, toX - x));
  const refs = HOUSE_CORNERS.map(corner => addBentNode(offset(...corner)));
  addWay([...refs, refs[0]], tags);
}

/** Odd numbers on the left and even on the right, rising along the street. */
function addHouses({ name, line }, otherStreets) {
  line.slice(1).forEach(([toX, toY], index) => {
    const [x, y] = line[index];
    const offset = offsetsFrom([x, y], Math.atan2(toY - y, toX - x));
    [SETBACK, -SETBACK].forEach((setback, side) => {
      const lot = offset(STEP / 2, setback);
      if (isFreeLot(lot, otherStreets)) {
        const { postcode, city } = postalAreaAt(lot);
        addBuilding(lot, offset(STEP, setback), {
          building: 'house',
          'addr:housenumber': String(2 * index + 1 + side),
          'addr:street': name,
          'addr:postcode': postcode,
          'addr:city': city,
        });
      }
    });
  });
}

const streets = addStreets();
for (const street of streets) {
  const others = streets.filter(other => other !== street);
  addHouses(
    street,
    others.flatMap(({ line }) => line),
  );
}
addRiver(RIVER);
GROUNDS.forEach(addGround);
for (const { at, ...tags } of PLACES) {
  addNode(at, { ...tags, 'yard_sale:fictional': 'yes' });
}

await writePbf(OUTPUT, [...nodes, ...ways, ...relations]);
console.log(`Wrote ${streets.length} streets to ${OUTPUT}`);
