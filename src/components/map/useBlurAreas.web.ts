import type { MultiPolygon } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';
import { movePoint, type Point } from '#domain/geo';
import { BLUR_METRES } from '#domain/limits';
import { usePalette } from '../../libs/theme/theme';

const SOURCE = 'blur-areas';
const CORNERS = 60;

function ringAround(centre: Point) {
  return Array.from({ length: CORNERS + 1 }, (_, corner) => {
    const { lat, lng } = movePoint(
      centre,
      BLUR_METRES.circleRadius,
      (corner * 360) / CORNERS,
    );
    return [lng, lat];
  });
}

/** Draws the circles, and again whenever a new style has replaced them. */
export function useBlurAreas(
  map: MapLibreMap | undefined,
  centres: Point[] | undefined,
) {
  const { blurArea, brand } = usePalette();

  useEffect(() => {
    if (!map) {
      return;
    }
    const data: MultiPolygon = {
      type: 'MultiPolygon',
      coordinates: centres?.map(centre => [ringAround(centre)]) ?? [],
    };
    void map.getSource<GeoJSONSource>(SOURCE)?.setData(data);

    return map.on('style.load', () => {
      map.addSource(SOURCE, { type: 'geojson', data, tolerance: 0 });
      map.addLayer({
        id: 'blur-fill',
        type: 'fill',
        source: SOURCE,
        paint: { 'fill-color': blurArea },
      });
      map.addLayer({
        id: 'blur-edge',
        type: 'line',
        source: SOURCE,
        paint: { 'line-color': brand, 'line-width': 1.5 },
      });
    }).unsubscribe;
  }, [map, centres, blurArea, brand]);
}
