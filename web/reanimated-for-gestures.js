// Gesture Handler `require`s Reanimated, which would keep all of it in the
// bundle. The build gives it this instead: the parts that it calls.
export {
  default,
  setGestureState,
  useEvent,
  useSharedValue,
} from 'react-native-reanimated';
