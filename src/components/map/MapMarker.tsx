import { useRef, type ComponentRef } from 'react';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../../types/map.types';
import { MARKER_IMAGES } from './marker-images';
import { fromLatLng, toLatLng } from './native-map.utils';

export function MapMarker({
  point,
  face,
  label,
  onPress,
  onDrop,
}: MapMarkerProps) {
  const marker = useRef<ComponentRef<typeof Marker>>(null);
  const { image, height, anchorY, layer } = face;
  return (
    <Marker
      ref={marker}
      coordinate={toLatLng(point)}
      image={MARKER_IMAGES[image]}
      // Google's map reads `anchor`, and Apple's `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={layer}
      tracksViewChanges={false}
      accessibilityLabel={label}
      // Screen readers say a marker's title; its callout is not wanted.
      title={label}
      onSelect={() => marker.current?.hideCallout()}
      onPress={onPress}
      draggable={onDrop !== undefined}
      onDragEnd={event => onDrop?.(fromLatLng(event.nativeEvent.coordinate))}
    />
  );
}
