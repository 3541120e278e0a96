// Sampleton, an invented town, in metres east and north of its centre. Streets
// are laid out square, so that they meet exactly; make.js bends them afterwards.

const BLOCK = 1200;

const NAMES = `
  Acorn Alder Amber Anvil Apple Aspen Attic Barley Basket Beacon Birch Bluebell
  Bobbin Bramble Button Candle Canoe Cedar Chestnut Cider Clover Cobbler Compass
  Copper Cricket Daisy Dogwood Dovetail Ember Falcon Fern Fiddle Finch Foxglove
  Garnet Ginger Hammock Harvest Hawthorn Hazel Heron Hickory Holly Honey Indigo
  Juniper Kestrel Kettle Lantern Larch Laurel Lilac Linden Magnolia Mallard Maple
  Marble Marigold Meadowlark Mitten Mulberry Nutmeg Oriole Otter Pebble Pewter
  Picnic Poplar Porch Primrose Quilt Quince Ribbon Robin Rowan Saddle Saffron
  Sparrow Spindle Spruce Sundial Sycamore Teacup Thimble Thistle Timber Trellis
  Trinket Tulip Violet Wagon Walnut Wicker Willow Windmill Wren Yarrow Zinnia`
  .trim()
  .split(/\s+/);

// A stride that shares no factor with the count visits every name once.
const unusedNames = NAMES.map((_, index) => NAMES[(index * 37) % NAMES.length]);

/** Points from text such as "0,0 0,600". */
const path = text => text.split(' ').map(pair => pair.split(',').map(Number));

const road = (name, highway, corners, tags) => ({
  corners: path(corners),
  tags: { name, highway, ...tags },
});

const sideStreet = (type, corners, tags) =>
  road(`${unusedNames.shift()} ${type}`, 'residential', corners, tags);

const ONE_WAY = { oneway: 'yes' };

const downtown = () => [
  sideStreet('Street', '0,200 1200,200', ONE_WAY),
  sideStreet('Street', '1200,400 0,400', ONE_WAY),
  sideStreet('Street', '0,600 1200,600'),
  sideStreet('Street', '240,800 1200,800'),
  sideStreet('Street', '0,1000 1200,1000'),
  sideStreet('Avenue', '240,0 240,1200'),
  sideStreet('Avenue', '480,0 480,1000'),
  sideStreet('Avenue', '720,0 720,1200', ONE_WAY),
  sideStreet('Avenue', '960,1200 960,0', ONE_WAY),
];

const courts = () => [
  sideStreet('Drive', '0,400 600,400 600,800 1200,800'),
  sideStreet('Lane', '200,400 200,1200'),
  sideStreet('Lane', '1000,800 1000,0'),
  sideStreet('Court', '360,400 360,160 160,160'),
  sideStreet('Court', '200,720 440,720'),
  sideStreet('Way', '200,1000 840,1000 840,800'),
  sideStreet('Court', '1000,200 560,200'),
  sideStreet('Place', '1000,560 800,560 800,360'),
];

const crescents = () => [
  sideStreet('Road', '600,0 600,1200'),
  sideStreet('Crescent', '200,0 200,520 1000,520 1000,0'),
  sideStreet('Circle', '400,0 400,280 800,280 800,0'),
  sideStreet('Lane', '0,760 920,760 920,1200'),
  sideStreet('Terrace', '600,1000 200,1000'),
];

const parkside = () => [
  sideStreet('Drive', '0,280 920,280 920,1200'),
  sideStreet('Lane', '400,0 400,280'),
  sideStreet('Way', '920,720 1200,720'),
];

function block(layOut, west, south, quarterTurns = 0) {
  const place = ([x, y], turns) =>
    turns === 0 ? [west + x, south + y] : place([BLOCK - y, x], turns - 1);
  return layOut().map(({ corners, tags }) => ({
    tags,
    corners: corners.map(corner => place(corner, quarterTurns)),
  }));
}

// Only Main Street and Mill Bridge Road cross the river.
export const STREETS = [
  road('Main Street', 'primary', '-5200,0 4800,0'),
  road('Mill Bridge Road', 'secondary', '-3600,2400 3200,2400 3200,0'),
  road('River Road', 'secondary', '0,-5200 0,5200'),
  road('East Bank Drive', 'tertiary', '800,-3600 800,2400'),
  road('College Avenue', 'tertiary', '-1200,-2400 -1200,3600 0,3600'),
  road('Ridge Road', 'tertiary', '-2400,2400 -2400,-2400 0,-2400'),
  road('Lakeview Avenue', 'tertiary', '2000,3600 2000,-2400 800,-2400'),
  road('Orchard Road', 'tertiary', '0,1200 -3600,1200'),
  road('Depot Road', 'tertiary', '0,-1200 -3600,-1200'),
  road('Hilltop Road', 'tertiary', '800,1200 3200,1200'),
  road('Quarry Road', 'tertiary', '800,-1200 3600,-1200'),
  road('Example Turnpike', 'trunk', '-3600,-5200 -3600,5200'),
  ...block(downtown, -1200, 0),
  ...block(downtown, -1200, -1200, 2),
  ...block(downtown, 800, 0, 1),
  ...block(courts, -2400, 0),
  ...block(courts, -1200, 1200, 1),
  ...block(courts, 800, -1200, 2),
  ...block(courts, -1200, -2400, 3),
  ...block(crescents, -2400, -1200, 2),
  ...block(crescents, 800, 1200, 3),
  ...block(crescents, -1200, 2400),
  ...block(crescents, 2000, 0, 3),
  ...block(crescents, -2400, -2400, 1),
  ...block(parkside, -2400, 1200),
  ...block(parkside, 800, -2400, 2),
];

export const riverCentreAt = y =>
  400 + 130 * Math.sin(y / 310) + 60 * Math.sin(y / 730);
export const RIVER = { name: 'Sample River', reach: 6000, halfWidth: 55 };

const PARK = { leisure: 'park' };
const WOOD = { natural: 'wood' };
const WATER = { natural: 'water' };

const ground = (tags, name, centre, radii, island) => ({
  tags: { ...tags, name },
  centre,
  radii,
  island,
});

export const GROUNDS = [
  ground(PARK, 'Bandstand Green', [-600, 700], [100, 80]),
  ground(PARK, 'Founders Park', [-1950, 1950], [400, 390]),
  ground(PARK, 'Lakeview Park', [1540, -1940], [400, 390]),
  ground(PARK, 'Kite Field', [-110, -800], [85, 160]),
  ground(PARK, 'Fairground', [2560, -600], [440, 380]),
  ground(WATER, 'Duck Pond', [-2050, 2100], [160, 100]),
  ground(WATER, 'Bargain Lake', [1560, -1990], [270, 200], [60, 40]),
  ground(WOOD, 'Rummage Woods', [-3000, 620], [450, 480]),
  ground(WOOD, 'Heirloom Forest', [-2350, 3400], [950, 750]),
  ground(WOOD, 'Keepsake Woods', [1300, 3300], [560, 720]),
  ground(WOOD, 'Thrift Hollow', [-1500, -3300], [1150, 650]),
  ground(WOOD, 'Quarry Woods', [2950, -2200], [750, 800]),
];

export const PLACES = [
  { name: 'Sampleton', place: 'town', at: [-600, 100] },
  { name: 'East Sampleton', place: 'village', at: [1500, 300] },
  { name: 'Example Heights', place: 'village', at: [-900, 2000] },
];

/** No real ZIP code is this low. */
export function postalAreaAt([x, y]) {
  if (x > riverCentreAt(y)) {
    return { postcode: '00102', city: 'East Sampleton' };
  }
  return y > 1260
    ? { postcode: '00103', city: 'Example Heights' }
    : { postcode: '00101', city: 'Sampleton' };
}

export const isBuiltUp = ([x, y]) =>
  x > -2460 && x < 3000 && y > -2460 && y < 3500;
