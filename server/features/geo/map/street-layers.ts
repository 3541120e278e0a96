import type {
  AreaKind,
  LineKind,
  MapFeature,
} from '../../../region/tiles/map-features';
import type { Palette } from './palette';

/** A layer of a MapLibre style. */
export interface Layer {
  id: string;
  [property: string]: unknown;
}

/** With no glyph server, the browser draws labels in its own fonts. */
const FONTS = ['Roboto', 'Helvetica Neue', 'Arial', 'sans-serif'];

/** In pixels at zooms 9, 12, 15 and 18. Later kinds are drawn over earlier. */
const ROAD_WIDTHS: [LineKind, number[]][] = [
  ['service', [0, 0, 1.2, 7]],
  ['minor', [0.5, 1.9, 6.5, 24]],
  ['middle', [1, 3, 8.5, 30]],
  ['major', [1.2, 3.4, 9, 32]],
  ['highway', [1.5, 3.8, 10, 34]],
];

export const byZoom = (...stops: (number | string)[]) => [
  'interpolate',
  ['exponential', 1.4],
  ['zoom'],
  ...stops,
];

const widening = (widths: number[]) =>
  byZoom(...widths.flatMap((width, step) => [9 + 3 * step, width]));

const select = (
  layer: MapFeature['layer'],
  ...kinds: MapFeature['kind'][]
) => ({
  id: `${layer}-${kinds.join('-')}`,
  'source-layer': layer,
  filter: ['in', ['get', 'kind'], ['literal', kinds]],
});

function fill(kind: AreaKind, colour: string): Layer {
  return {
    ...select('areas', kind),
    type: 'fill',
    paint: { 'fill-color': colour },
  };
}

function stroke(
  kind: LineKind,
  colour: string,
  widths: number[],
  paint = {},
): Layer {
  return {
    ...select('lines', kind),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, 'line-width': widening(widths), ...paint },
  };
}

export function lettering(
  palette: Palette,
  colour: keyof Palette,
  layout: object,
) {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': FONTS,
      'text-max-width': 8,
      ...layout,
    },
    paint: {
      'text-color': palette[colour],
      'text-halo-color': palette.halo,
      'text-halo-width': 1.4,
    },
  };
}

function groundLayers(palette: Palette): Layer[] {
  // A coastline has the sea on its right, but no far shore to close a shape.
  const shore = [6, 16, 40, 80];
  const seaward = widening(shore.map(width => width / 2));
  return [
    fill('campus', palette.campus),
    fill('wood', palette.wood),
    fill('park', palette.park),
    stroke('coast', palette.water, shore, { 'line-offset': seaward }),
    stroke('stream', palette.water, [0, 0.7, 1.5, 4]),
    stroke('river', palette.water, [0.8, 1.8, 4, 12]),
    fill('water', palette.water),
    { ...fill('building', palette.building), minzoom: 14 },
  ];
}

function roadLayers(palette: Palette): Layer[] {
  const colourOf = (kind: LineKind) =>
    kind === 'highway' || kind === 'major' ? palette[kind] : palette.road;
  const edges = ROAD_WIDTHS.slice(1).map(([kind, widths]) => ({
    ...stroke(
      kind,
      palette.roadEdge,
      widths.map((width, step) => width + Math.max(0, step - 1) * 1.3),
    ),
    id: `edges-${kind}`,
  }));
  return [
    stroke('path', palette.roadEdge, [0, 0, 1, 2], {
      'line-dasharray': [2, 2],
    }),
    stroke('rail', palette.rail, [0.4, 0.9, 1.6, 3]),
    ...edges,
    ...ROAD_WIDTHS.map(([kind, widths]) =>
      stroke(kind, colourOf(kind), widths),
    ),
  ];
}

/** Where two labels collide, the later layer's is shown. */
function labelLayers(palette: Palette): Layer[] {
  const along = (
    colour: keyof Palette,
    minzoom: number,
    ...kinds: LineKind[]
  ) => ({
    ...select('lines', ...kinds),
    ...lettering(palette, colour, {
      'symbol-placement': 'line',
      'text-size': byZoom(12, 10, 17, 13),
    }),
    id: `names-${kinds.join('-')}`,
    minzoom,
  });
  const at = (
    colour: keyof Palette,
    size: number,
    ...kinds: MapFeature['kind'][]
  ) => ({
    ...select('places', ...kinds),
    ...lettering(palette, colour, { 'text-size': size, 'text-padding': 6 }),
  });
  return [
    { ...at('streetText', 10, 'house'), minzoom: 16 },
    along('waterText', 12, 'river'),
    along('streetText', 13.5, 'minor', 'service'),
    along('streetText', 12, 'middle', 'major', 'highway'),
    at('parkText', 11, 'park', 'wood'),
    at('waterText', 11, 'water'),
    { ...at('streetText', 12, 'neighbourhood'), maxzoom: 16 },
    { ...at('townText', 14, 'town'), maxzoom: 15 },
    { ...at('townText', 17, 'city'), maxzoom: 14 },
  ];
}

/** From the bottom up, for one region's tiles. */
export const streetLayers = (palette: Palette): Layer[] => [
  ...groundLayers(palette),
  ...roadLayers(palette),
  ...labelLayers(palette),
];
