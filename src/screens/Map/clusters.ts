import { sumBy } from 'es-toolkit';
import Supercluster from 'supercluster';
import type { Bounds } from '#domain/bounds';
import type { Point } from '#domain/geo';
import type { SalePin } from '#domain/sale';
import type { Viewport } from '../../types/map.types';

/** The most markers and circles that a phone's map keeps smooth. */
const MAX_MOUNTED = 200;
/** Sales still together at this zoom are listed rather than zoomed into. */
const CLOSEST_ZOOM = 15;
const CLUSTER_RADIUS = 48;
/** How far past each edge markers are kept, as a share of the view. */
const MARGIN = 0.2;

/** One sale, or several too close together to be told apart. */
export interface Spot extends Point {
  key: string;
  pins: SalePin[];
  /** Zooming in would split it. */
  splits: boolean;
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
          return {
            key: pin.id,
            lat: pin.lat,
            lng: pin.lng,
            pins: [pin],
            splits: false,
          };
        }
        const id = properties.cluster_id;
        const [lng = 0, lat = 0] = geometry.coordinates;
        return {
          key: `${lat},${lng}`,
          lat,
          lng,
          pins: index.getLeaves(id, Infinity).map(leaf => leaf.properties.pin),
          splits: index.getClusterExpansionZoom(id) <= CLOSEST_ZOOM,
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
