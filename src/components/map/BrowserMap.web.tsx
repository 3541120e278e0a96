import {
  Marker,
  type Map as MapLibreMap,
  type MapMouseEvent,
  type MarkerOptions,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { geoApi } from '#domain/api/geo';
import { contains, type Bounds } from '#domain/bounds';
import type { Point } from '#domain/geo';
import { HOUR_MS } from '#domain/units';
import { useApiQuery } from '../../libs/queries/api-queries';
import type { MapCanvasProps, Viewport } from '../../types/map.types';
import './browser-map.css';
import { AddMarkerContext } from './MapMarker.web';
import { MapNote } from './MapNote.web';
import { useBlurAreas } from './useBlurAreas.web';
import { useMapLibre } from './useMapLibre.web';

const UNCOVERED = { top: 0, bottom: 0 };

function viewportOf(map: MapLibreMap, covered: typeof UNCOVERED): Viewport {
  const { clientWidth, clientHeight } = map.getContainer();
  const { lat, lng } = map
    .unproject([
      clientWidth / 2,
      (clientHeight + covered.top - covered.bottom) / 2,
    ])
    .wrap();
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    centre: { lat, lng },
    bounds: { west, south, east, north },
    zoom: map.getZoom(),
  };
}

export function BrowserMap({
  label,
  focus,
  covered = UNCOVERED,
  still,
  blurAreas,
  onSettled,
  onPress,
  children,
}: MapCanvasProps) {
  const { t } = useTranslation();
  const { container, map, isUnsupported } = useMapLibre(!still);
  const [centre, setCentre] = useState<Point>();
  const coverage = useApiQuery(
    geoApi.getMapCoverage,
    {},
    { staleTime: HOUR_MS },
  ).data;
  const lacksStreets =
    centre && coverage?.areas.every(area => !contains(area, centre));
  useBlurAreas(map, blurAreas);

  const show = useEffectEvent(({ west, south, east, north }: Bounds) => {
    map?.fitBounds([west, south, east, north], {
      padding: { ...covered, left: 0, right: 0 },
      animate: centre !== undefined,
      linear: true,
    });
  });

  const reportViewport = useEffectEvent(() => {
    if (map) {
      const viewport = viewportOf(map, covered);
      setCentre(viewport.centre);
      onSettled?.(viewport);
    }
  });

  const reportPress = useEffectEvent(
    ({ lngLat, originalEvent }: MapMouseEvent) => {
      if (originalEvent.target === map?.getCanvas()) {
        const { lat, lng } = lngLat.wrap();
        onPress?.({ lat, lng });
      }
    },
  );

  useEffect(() => {
    const listeners = [
      map?.on('moveend', () => reportViewport()),
      map?.on('click', event => reportPress(event)),
    ];
    return () => listeners.forEach(listener => listener?.unsubscribe());
  }, [map]);

  useEffect(() => show(focus), [map, focus]);

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', label);
    map
      ?.getContainer()
      .style.setProperty('--covered-bottom', `${covered.bottom}px`);
  }, [map, label, covered.bottom]);

  const addMarker = useMemo(
    () =>
      map
        ? (options: MarkerOptions) =>
            new Marker(options).setLngLat(map.getCenter()).addTo(map)
        : null,
    [map],
  );

  return (
    <AddMarkerContext value={addMarker}>
      <div ref={container} />
      {isUnsupported && (
        <MapNote text={t('map.notes.unsupported')} bottom={covered.bottom} />
      )}
      {lacksStreets && (
        <MapNote text={t('map.notes.noStreets')} bottom={covered.bottom} />
      )}
      {children}
    </AddMarkerContext>
  );
}
