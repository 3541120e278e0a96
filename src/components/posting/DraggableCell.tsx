import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const HOLD_MS = 220;
const LIFTED_SCALE = 1.06;

export interface Shift {
  x: number;
  y: number;
}

interface Props {
  /** How far it steps aside for another cell that is being dragged. */
  aside: Shift;
  isLifted: boolean;
  onDrag: (shift: Shift) => void;
  /** Null if the system took the touch away. */
  onDrop: (shift: Shift | null) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function DraggableCell({
  aside,
  isLifted,
  onDrag,
  onDrop,
  style,
  children,
}: Props) {
  const [finger] = useState(() => new Animated.ValueXY());

  const drag = Gesture.Pan()
    .runOnJS(true)
    // A browser tells a drag from a scroll by `touchAction`; a phone, by a hold.
    .activateAfterLongPress(Platform.OS === 'web' ? 0 : HOLD_MS)
    .onStart(() => onDrag({ x: 0, y: 0 }))
    .onUpdate(({ translationX: x, translationY: y }) => {
      finger.setValue({ x, y });
      onDrag({ x, y });
    })
    .onEnd(({ translationX: x, translationY: y }, wasReleased) => {
      finger.setValue({ x: 0, y: 0 });
      onDrop(wasReleased ? { x, y } : null);
    });

  const transform = [
    ...finger.getTranslateTransform(),
    { translateX: aside.x },
    { translateY: aside.y },
    { scale: isLifted ? LIFTED_SCALE : 1 },
  ];
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[style, isLifted && styles.lifted, { transform }]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lifted: { zIndex: 1 },
});
