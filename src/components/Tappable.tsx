import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../libs/theme/measures';
import { SecondTapContext } from './SingleTaps';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything pressed: it has a role, fits a thumb and dims under it. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  ...pressable
}: Props) {
  const isSecondTap = useContext(SecondTapContext);
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={event => {
        if (!isSecondTap?.(event)) {
          onPress?.(event);
        }
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
