import { useMemo } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import type { PhotoSize } from '#domain/photo';
import { themedStyles } from '../libs/theme/theme';
import { photoUri } from '../libs/utils/photo.utils';

interface Props {
  url: string;
  /** A ThumbHash, shown until the photo arrives. */
  placeholder?: string;
  size: PhotoSize;
  /** `contain` shows the whole photo instead of cropping it. */
  fit?: 'cover' | 'contain';
  /** Without it the photo is decoration to a screen reader. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

function likenessOf(placeholder: string): string {
  return thumbHashToDataURL(
    Array.from(atob(placeholder), byte => byte.charCodeAt(0)),
  );
}

/** Fills the frame that `style` gives it. */
export function Photo({
  url,
  placeholder,
  size,
  fit = 'cover',
  label,
  style,
}: Props) {
  const styles = useStyles();
  const likeness = useMemo(
    () => placeholder && likenessOf(placeholder),
    [placeholder],
  );
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, style]}
    >
      {likeness ? (
        <Image
          source={{ uri: likeness }}
          resizeMode={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <Image
        source={{ uri: photoUri(url, size) }}
        resizeMode={fit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: { overflow: 'hidden', backgroundColor: palette.placeholder },
}));
