import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { BLUR_METRES } from '#domain/limits';
import { usePalette, useScheme } from '../../libs/theme/theme';
import type { MapCanvasProps } from '../../types/map.types';
import { fromLatLng, toLatLng, toRegion, toViewport } from './native-map.utils';

const GLIDE_MS = 400;

/** Fills its parent. Mount it only where `canShowMap()`. */
export function MapCanvas({
  label,
  focus,
  covered,
  still,
  blurAreas,
  onSettled,
  onPress,
  children,
}: MapCanvasProps) {
  const scheme = useScheme();
  const palette = usePalette();
  const glideMs = useReducedMotion() ? 0 : GLIDE_MS;
  const map = useRef<MapView>(null);
  const [width, setWidth] = useState(0);
  // Google's map throws if padded or moved before it has loaded and has a size.
  const [hasLoaded, setHasLoaded] = useState(false);
  const isReady = hasLoaded && width > 0;

  useEffect(() => {
    if (isReady) {
      map.current?.animateToRegion(toRegion(focus), glideMs);
    }
  }, [isReady, focus, glideMs]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(focus)}
      mapPadding={
        isReady && covered ? { ...covered, left: 0, right: 0 } : undefined
      }
      userInterfaceStyle={scheme}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      // Android's toolbar would offer directions to a blurred point.
      toolbarEnabled={false}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onMapReady={() => setHasLoaded(true)}
      onRegionChangeComplete={region => onSettled?.(toViewport(region, width))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(fromLatLng(nativeEvent.coordinate));
        }
      }}
    >
      {blurAreas?.map(point => (
        <Circle
          key={`${point.lat},${point.lng}`}
          center={toLatLng(point)}
          radius={BLUR_METRES.circleRadius}
          fillColor={palette.blurArea}
          strokeColor={palette.brand}
          strokeWidth={1.5}
        />
      ))}
      {children}
    </MapView>
  );
}
