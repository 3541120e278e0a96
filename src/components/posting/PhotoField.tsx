import Library from '@material-design-icons/svg/filled/add_photo_alternate.svg';
import Camera from '@material-design-icons/svg/filled/photo_camera.svg';
import { useIsFocused } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pickOrExplain } from '../../libs/posting/choose-photos';
import type { DraftPhotos } from '../../libs/posting/useDraftPhotos';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { describeError } from '../../libs/utils/error.utils';
import { watchDroppedPhotos } from '../../services/photo-drop.service';
import { AppText } from '../AppText';
import { FieldNote } from '../FieldNote';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Tappable } from '../Tappable';
import { PhotoGrid } from './PhotoGrid';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Library },
] as const;

interface Props {
  list: DraftPhotos;
  error?: string;
}

function Photos({ list, error }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos, max, refusals, isAdding, add } = list;
  const room = max - photos.length;
  const isEmpty = photos.length === 0 && !isAdding;

  const isFocused = useIsFocused();
  const addDropped = useEffectEvent(add);
  useEffect(
    () =>
      isFocused
        ? watchDroppedPhotos(dropped => addDropped(dropped))
        : undefined,
    [isFocused],
  );

  const uploadErrors = photos.flatMap(({ upload }, index) =>
    'error' in upload
      ? t('posting.photos.error', {
          number: index + 1,
          why: describeError(upload.error),
        })
      : [],
  );

  return (
    <View style={styles.field}>
      {!isEmpty && <PhotoGrid {...list} />}
      {room > 0 && (
        <View style={styles.sources}>
          {SOURCES.map(({ source, icon }) => (
            <Tappable
              key={source}
              onPress={() => pickOrExplain(source, room).then(add)}
              style={[styles.source, isEmpty && styles.tall]}
            >
              {isEmpty ? (
                <IconDisc icon={icon} size={56} />
              ) : (
                <Icon source={icon} tone="brandIcon" />
              )}
              <AppText variant="callout">
                {t(`posting.photos.${source}`)}
              </AppText>
            </Tappable>
          ))}
        </View>
      )}
      <FieldNote error={[...refusals, ...uploadErrors].join('\n') || error} />
    </View>
  );
}

const shown = ({ list, error }: Props) => [
  list.photos,
  list.refusals,
  list.isAdding,
  error,
];

/** Typing elsewhere in the form does not render the photos again. */
export const PhotoField = memo(Photos, (before, after) =>
  isEqual(shown(before), shown(after)),
);

const useStyles = themedStyles(palette => ({
  field: { gap: 10 },
  sources: { flexDirection: 'row', gap: 10 },
  source: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    borderColor: palette.uploadEdge,
    backgroundColor: palette.uploadFill,
  },
  tall: { minHeight: 140, flexDirection: 'column' },
}));
