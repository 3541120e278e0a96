import { Image, StyleSheet, View } from 'react-native';
import { photoUri } from '../../libs/utils/photo.utils';

interface Props {
  url: string;
  fit: 'cover' | 'contain';
}

/** The small size, which a list has usually loaded already, then the full one. */
export function LargePhoto({ url, fit }: Props) {
  const uris = new Set([photoUri(url, 'thumb'), photoUri(url, 'full')]);
  return (
    <View aria-hidden style={styles.layers}>
      {[...uris].map(uri => (
        <Image
          key={uri}
          source={{ uri }}
          resizeMode={fit}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
