import { Text, type TextProps, type TextStyle } from 'react-native';
import type { Tone } from '../libs/theme/palettes';
import { usePalette } from '../libs/theme/theme';
import { TYPE, type TypeVariant } from '../libs/theme/typography';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'label',
  tone = 'text',
  align,
  style,
  ...text
}: Props) {
  const color = usePalette()[tone];
  return (
    <Text
      {...text}
      style={[TYPE[variant], { color, textAlign: align }, style]}
    />
  );
}
