import { onlineManager } from '@tanstack/react-query';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useRef, useState } from 'react';
import { useScheme } from '../../libs/theme/theme';
import { settings } from '../../services/settings.service';

setWorkerUrl(workerUrl);

function createMap(container: HTMLElement, interactive: boolean) {
  const map = new MapLibreMap({
    container,
    interactive,
    attributionControl: { compact: false },
    maxZoom: 18,
    maxPitch: 0,
    dragRotate: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

/** A MapLibre map in `container`, in the server's light or dark style. */
export function useMapLibre(interactive: boolean) {
  const scheme = useScheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [isUnsupported, setIsUnsupported] = useState(false);

  useEffect(() => {
    if (!container.current) {
      return;
    }
    try {
      const created = createMap(container.current, interactive);
      setMap(created);
      return () => created.remove();
    } catch {
      // The browser has WebGL turned off.
      setIsUnsupported(true);
    }
  }, [interactive]);

  useEffect(() => {
    const loadStyle = () =>
      map?.setStyle(`${settings.serverUrl}/map-style/${scheme}`, {
        diff: false,
      });
    loadStyle();
    // MapLibre does not ask again for what it failed to fetch.
    return onlineManager.subscribe(isOnline => isOnline && loadStyle());
  }, [map, scheme]);

  return { container, map, isUnsupported };
}
