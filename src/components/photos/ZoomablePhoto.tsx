import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ShownPhoto } from '../../types/photo.types';
import { LargePhoto } from './LargePhoto';
import { aspectOf } from './photo-shape.utils';
import { keepInFrame, sizeWithin, WHOLE_PHOTO, zoomAbout } from './zoom.utils';

const DOUBLE_TAP_SCALE = 2.5;
const FINGER_SLIP = 16;
const PULL_TO_CLOSE = 120;

interface Props {
  photo: ShownPhoto;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onPullDown: () => void;
}

export function ZoomablePhoto({
  photo,
  label,
  isZoomed,
  onZoomChange,
  onPullDown,
}: Props) {
  const { width, height } = useWindowDimensions();
  const frame = { width, height };
  const size = sizeWithin(frame, aspectOf(photo) ?? width / height);
  const zoom = useSharedValue(WHOLE_PHOTO);

  useEffect(() => {
    if (!isZoomed) {
      zoom.set(withTiming({ ...WHOLE_PHOTO }));
    }
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX: x, focalY: y }) => {
      const scaled = zoomAbout(zoom.get(), scaleChange, { x, y }, frame);
      zoom.set(keepInFrame(scaled, size, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(FINGER_SLIP * 2)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const near = zoomAbout(WHOLE_PHOTO, DOUBLE_TAP_SCALE, { x, y }, frame);
        zoom.set(withTiming(keepInFrame(near, size, frame)));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      zoom.set(keepInFrame(moved, size, frame));
    });

  const pullDown = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY(FINGER_SLIP)
    .failOffsetX([-FINGER_SLIP, FINGER_SLIP])
    .onChange(({ translationY: y }) => zoom.set({ ...zoom.get(), y }))
    .onEnd(({ translationY }, wasReleased) => {
      if (wasReleased && translationY > PULL_TO_CLOSE) {
        scheduleOnRN(onPullDown);
      } else {
        zoom.set(withTiming(keepInFrame(zoom.get(), size, frame)));
      }
    });

  const pan = isZoomed ? drag : pullDown;

  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, placement]}>
          <LargePhoto url={photo.url} fit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
