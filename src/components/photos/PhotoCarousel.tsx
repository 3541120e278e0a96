import Picture from '@material-design-icons/svg/outlined/image.svg';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { SPACE } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { photoUri } from '../../libs/utils/photo.utils';
import type { ShownPhoto } from '../../types/photo.types';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { Tappable } from '../Tappable';
import { LargePhoto } from './LargePhoto';
import { Pager } from './Pager';
import { fitOf } from './photo-shape.utils';
import { PhotoCounter } from './PhotoCounter';
import type { Size } from './zoom.utils';

interface Props {
  photos: readonly ShownPhoto[];
  /** More than there are `photos` while only the cover is known. */
  total: number;
  frame: Size;
  page: number;
  onPageChange: (page: number) => void;
  onEnlarge: () => void;
}

/** Loads one photo ahead of the one that is showing. */
export function PhotoCarousel({
  photos,
  total,
  frame,
  page,
  onPageChange,
  onEnlarge,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  const pages = Array.from({ length: total }, (_, index) => {
    const photo = photos[index];
    return photo && index <= page + 1 ? (
      <Tappable
        key={index}
        aria-label={t('sale.photos.enlarge', { number: index + 1, total })}
        onPress={() => onEnlarge()}
        style={styles.page}
      >
        <Slide photo={photo} frame={frame} />
      </Tappable>
    ) : (
      <View key={index} style={styles.page}>
        <Icon source={Picture} size={40} tone="muted" />
      </View>
    );
  });

  return (
    <View style={{ height: frame.height }}>
      <Pager page={page} onPageChange={onPageChange}>
        {pages}
      </Pager>
      <PhotoCounter page={page} total={total} style={styles.counter} />
    </View>
  );
}

/** A photo that is shown whole stands on a blurred copy of itself. */
function Slide({ photo, frame }: { photo: ShownPhoto; frame: Size }) {
  const styles = useStyles();
  const fit = fitOf(photo, frame.width / frame.height);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Photo {...photo} size="thumb" style={StyleSheet.absoluteFill} />
      {fit === 'contain' && (
        <Image
          source={{ uri: photoUri(photo.url, 'thumb') }}
          blurRadius={24}
          style={styles.backdrop}
        />
      )}
      <LargePhoto url={photo.url} fit={fit} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.placeholder,
  },
  // Larger than the page, because a blur fades out at its edges.
  backdrop: { position: 'absolute', inset: -64 },
  counter: { position: 'absolute', right: SPACE.list, bottom: 32 },
}));
