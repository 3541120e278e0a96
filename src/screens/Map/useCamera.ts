import { useState } from 'react';
import type { SaleSearch } from '#domain/api/sales';
import {
  boundsAround,
  boundsOf,
  growBounds,
  type Bounds,
} from '#domain/bounds';
import { metresBetween, type Point } from '#domain/geo';
import { BLUR_METRES } from '#domain/limits';
import { publicPointOf } from '#domain/sale-state';
import { METRES_PER_KM } from '#domain/units';
import { useSaleCards } from '../../libs/search/useNearbySales';
import { areaSearched } from '../../libs/search/whereabouts';

/** The map opens on this many of the nearest sales. */
const SALES_IN_FIRST_VIEW = 7;
const MARGIN_SHARE = 0.12;

export function diagonalOf({ west, south, east, north }: Bounds): number {
  return metresBetween({ lat: south, lng: west }, { lat: north, lng: east });
}

function framing(points: Point[]): Bounds {
  const bounds = boundsOf(points);
  return growBounds(
    bounds,
    Math.max(diagonalOf(bounds) * MARGIN_SHARE, BLUR_METRES.circleRadius),
  );
}

/**
 * Where the map looks. It frames a search once, when its first results are in;
 * later changes to them never move it.
 */
export function useCamera(search: SaleSearch) {
  const { lat, lng, radius } = search;
  const { data: cards, isPlaceholderData } = useSaleCards(search);

  function overview(): Bounds {
    return cards?.length
      ? framing([
          search,
          ...cards.slice(0, SALES_IN_FIRST_VIEW).map(publicPointOf),
        ])
      : boundsAround(search, radius * METRES_PER_KM);
  }

  const [focus, setFocus] = useState(overview);
  const [framed, setFramed] = useState<SaleSearch>();
  const hasMoved = lat !== framed?.lat || lng !== framed.lng;
  if ((hasMoved || radius !== framed.radius) && cards && !isPlaceholderData) {
    setFramed(search);
    // After "Search this area" the viewer is already looking where they want.
    if (!(framed && hasMoved && areaSearched.get())) {
      setFocus(overview());
    }
  }

  return {
    focus,
    show: (points: Point[]) => setFocus(framing(points)),
    zoomTo: (bounds: Bounds) => setFocus(bounds),
    showOverview: () => setFocus(overview()),
  };
}

export type Camera = ReturnType<typeof useCamera>;
