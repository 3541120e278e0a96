import Close from '@material-design-icons/svg/filled/close.svg';
import Refresh from '@material-design-icons/svg/filled/refresh.svg';
import Waiting from '@material-design-icons/svg/outlined/cloud_upload.svg';
import Refused from '@material-design-icons/svg/outlined/error_outline.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FormPhoto } from '../../libs/posting/useDraftPhotos';
import { COMPACT_FONT_SCALE, RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { DraftPhotoImage } from './DraftPhotoImage';

interface Props {
  photo: FormPhoto;
  /** Counted from 1, which is the cover. */
  number: number;
  onPress: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  number,
  onPress,
  onRetry,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { upload } = photo;
  const isCover = number === 1;
  const label = t(
    isCover ? 'posting.photos.coverTile' : 'posting.photos.tile',
    {
      number,
      status: t(`posting.photos.status.${upload.status}`),
    },
  );

  return (
    <View style={styles.cell}>
      <View style={styles.tile}>
        <Tappable
          aria-label={label}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        >
          <DraftPhotoImage file={photo.file} url={photo.url} />
          {upload.status === 'waiting' && (
            <View style={[styles.disc, styles.waiting]}>
              <Icon source={Waiting} size={16} tone="onScrim" />
            </View>
          )}
          {upload.status === 'refused' && (
            <View style={styles.veil}>
              <Icon source={Refused} size={28} tone="onScrim" />
            </View>
          )}
        </Tappable>
        <View style={styles.foot}>
          {isCover && (
            <View aria-hidden style={styles.cover}>
              <AppText
                variant="badge"
                tone="onScrim"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t('posting.photos.cover')}
              </AppText>
            </View>
          )}
          {upload.status === 'uploading' && (
            <Progress label={label} fraction={upload.progress} />
          )}
        </View>
        {upload.status === 'failed' && (
          <Tappable
            aria-label={t('posting.photos.retryNumbered', { number })}
            onPress={onRetry}
            style={styles.veil}
          >
            <Icon source={Refresh} size={28} tone="onScrim" />
            <AppText variant="hintStrong" tone="onScrim">
              {t('posting.photos.retry')}
            </AppText>
          </Tappable>
        )}
      </View>
      <Tappable
        aria-label={t('posting.photos.removeNumbered', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.disc}>
          <Icon source={Close} size={16} tone="onScrim" />
        </View>
      </Tappable>
    </View>
  );
}

function Progress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  cell: { flex: 1 },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.thumb,
    backgroundColor: palette.placeholder,
  },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 12,
    backgroundColor: palette.scrim,
  },
  disc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.scrim,
  },
  waiting: { margin: 5 },
  // It overhangs the corner, or on a small phone it would cover the middle.
  remove: {
    position: 'absolute',
    top: -5,
    right: -5,
    alignItems: 'flex-end',
    padding: 10,
  },
  foot: {
    position: 'absolute',
    left: 7,
    right: 7,
    bottom: 7,
    gap: 5,
    pointerEvents: 'none',
  },
  cover: {
    alignSelf: 'flex-start',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.blackout,
  },
  track: {
    height: 8,
    borderWidth: 1,
    borderColor: palette.scrim,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.onScrim,
  },
  bar: { flex: 1, minWidth: 6, backgroundColor: palette.brand },
}));
