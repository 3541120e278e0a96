import type AnyIcon from '@material-design-icons/svg/*';
import { View } from 'react-native';
import type { Tone } from '../libs/theme/palettes';
import { usePalette } from '../libs/theme/theme';

/** One file of `@material-design-icons/svg`. */
export type IconSource = typeof AnyIcon;

interface Props {
  source: IconSource;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds the icon carries the label. */
export function Icon({ source: Drawing, size = 24, tone = 'text' }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing width={size} height={size} fill={palette[tone]} />
    </View>
  );
}
