import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';

// Host components of these names, with the props that they were given.
export const Marker = 'MapMarker';
export const Circle = 'MapCircle';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      props.onRegionChangeComplete?.(region, { isGesture: false }),
    animateCamera() {},
    fitToCoordinates() {},
  }));
  const announceReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => {
    announceReady();
  }, []);
  return createElement('MapView', props);
}
