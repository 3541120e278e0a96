import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';

const LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

// Host components of these names, with the props that they were given.
export const Marker = 'MapMarker';
export const Circle = 'MapCircle';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      props.onRegionChangeComplete?.(region, { isGesture: false }),
  }));
  const appear = useEffectEvent(() => {
    props.onLayout?.({ nativeEvent: { layout: LAYOUT } });
    props.onMapReady?.();
  });
  useEffect(() => appear(), []);
  return createElement('MapView', props);
}
