import { sumBy } from 'es-toolkit';
import Supercluster from 'supercluster';
import { boundsAround, type Bounds } from '#domain/bounds';
import { EARTH_RADIUS_M, toRadians, type Point } from '#domain/geo';
import type { SalePin } from '#domain/sale';
import { WORLD_WIDTH_AT_ZOOM_0, type Viewport } from '../../types/map.types';

/** The most markers and circles that a phone's map keeps smooth. */
const MAX_MOUNTED = 200;
/** Sales still together at this zoom are listed rather than zoomed into. */
const CLOSEST_ZOOM = 15;
const CLUSTER_RADIUS = 48;
/** Half of what the drawer leaves of the smallest phone's map, in points. */
const CLOSE_UP_RADIUS = 90;
/** How far past each edge markers are kept, as a share of the view. */
const MARGIN = 0.2;

/** One sale, or several too close together to be told apart. */
export interface Spot extends Point {
  key: string;
  pins: SalePin[];
  /** A view close enough to split it, if any is. */
  closeUp?: Bounds;
}

type SpotFinder = (view: Pick<Viewport, 'bounds' | 'zoom'>) => Spot[];

/** A cluster may carry a tag, and a blurred sale has its circle. */
const mountedFor = ({ pins }: Spot) =>
  pins.length > 1 || pins[0]?.addressBlurred ? 2 : 1;

function withMargin({
  west,
  south,
  east,
  north,
}: Bounds): [number, number, number, number] {
  const across = (east - west) * MARGIN;
  const down = (north - south) * MARGIN;
  return [west - across, south - down, east + across, north + down];
}

/** Any map that is fitted to these bounds has at least this zoom. */
function viewAt(point: Point, zoom: number): Bounds {
  const parallelM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(point.lat));
  const metresPerPoint = parallelM / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom);
  return boundsAround(point, CLOSE_UP_RADIUS * metresPerPoint);
}

export function clusterPins(pins: SalePin[]): SpotFinder {
  const index = new Supercluster<{ pin: SalePin }>({
    radius: CLUSTER_RADIUS,
    maxZoom: CLOSEST_ZOOM,
  });
  index.load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  function spotsAt(bounds: Bounds, zoom: number): Spot[] {
    return index
      .getClusters(withMargin(bounds), zoom)
      .map(({ properties, geometry }) => {
        if (!('cluster_id' in properties)) {
          const { pin } = properties;
          return { key: pin.id, lat: pin.lat, lng: pin.lng, pins: [pin] };
        }
        const id = properties.cluster_id;
        const [lng = 0, lat = 0] = geometry.coordinates;
        const splitZoom = index.getClusterExpansionZoom(id);
        return {
          key: `${lat},${lng}`,
          lat,
          lng,
          pins: index.getLeaves(id, Infinity).map(leaf => leaf.properties.pin),
          closeUp:
            splitZoom <= CLOSEST_ZOOM
              ? viewAt({ lat, lng }, splitZoom)
              : undefined,
        };
      });
  }

  return ({ bounds, zoom }) => {
    let level = Math.min(Math.round(zoom), CLOSEST_ZOOM);
    let spots = spotsAt(bounds, level);
    // One place is kept for the viewer's own dot.
    while (sumBy(spots, mountedFor) >= MAX_MOUNTED && level > 0) {
      level -= 1;
      spots = spotsAt(bounds, level);
    }
    return spots;
  };
}
