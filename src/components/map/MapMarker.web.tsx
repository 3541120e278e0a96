import type { Marker, MarkerOptions } from 'maplibre-gl';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '../../types/map.types';

const IMAGE_URLS = import.meta.glob<string>('./*.png', {
  base: '../../../assets/markers',
  query: '?no-inline',
  import: 'default',
  eager: true,
});

/** Comes from the map, so that this file need not import MapLibre. */
export const AddMarkerContext = createContext<
  ((options: MarkerOptions) => Marker) | null
>(null);

export function MapMarker({
  point,
  face,
  label,
  onPress,
  onDrop,
}: MapMarkerProps) {
  const { image, width, height, anchorY, layer } = face;
  const addMarker = useContext(AddMarkerContext);
  const [marker, setMarker] = useState<Marker>();
  const draggable = onDrop !== undefined;

  const reportDrop = useEffectEvent((dropped: Marker) => {
    const { lat, lng } = dropped.getLngLat().wrap();
    onDrop?.({ lat, lng });
  });

  useEffect(() => {
    const element = document.createElement('div');
    const added = addMarker?.({ element, anchor: 'top', draggable });
    added?.on('dragend', () => reportDrop(added));
    // MapLibre calls every marker a button named "Map marker".
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    setMarker(added);
    return () => {
      added?.remove();
    };
  }, [addMarker, draggable]);

  useEffect(() => {
    marker?.setLngLat([point.lng, point.lat]).setOffset([0, -anchorY]);
    marker?.getElement().style.setProperty('z-index', String(layer));
  }, [marker, point.lat, point.lng, anchorY, layer]);

  if (!marker) {
    return null;
  }
  const picture = (
    <img
      src={IMAGE_URLS[`./${image}@3x.png`]}
      alt={label ?? ''}
      width={width}
      height={height}
      draggable={false}
    />
  );
  return createPortal(
    onPress && label ? (
      <button type="button" onClick={onPress}>
        {picture}
      </button>
    ) : (
      picture
    ),
    marker.getElement(),
  );
}
