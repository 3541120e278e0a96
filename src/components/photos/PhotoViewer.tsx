import Close from '@material-design-icons/svg/filled/close.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SPACE } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import type { ShownPhoto } from '../../types/photo.types';
import { IconButton } from '../IconButton';
import { Pager } from './Pager';
import { PhotoCounter } from './PhotoCounter';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  photos: readonly ShownPhoto[];
  initialPage?: number;
  /** Is given the page that was showing. */
  onClose: (page: number) => void;
}

/** Photos over the whole screen, for as long as it is mounted. */
export function PhotoViewer({ photos, initialPage = 0, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const [page, setPage] = useState(initialPage);
  const [isZoomed, setIsZoomed] = useState(false);
  const total = photos.length;
  const close = () => onClose(page);

  function turnTo(next: number) {
    if (next !== page) {
      setPage(next);
      setIsZoomed(false);
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('sale.photos.label')}
      onRequestClose={close}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        onAccessibilityEscape={close}
        style={styles.stage}
      >
        <View style={[styles.bar, { top, left, right }]}>
          <IconButton
            icon={Close}
            variant="overPhoto"
            label={t('common.close')}
            onPress={close}
          />
          <PhotoCounter page={page} total={total} />
        </View>
        <Pager fullScreen page={page} locked={isZoomed} onPageChange={turnTo}>
          {photos.map((photo, index) =>
            Math.abs(index - page) > 1 ? (
              <View key={index} />
            ) : (
              <ZoomablePhoto
                key={index}
                photo={photo}
                label={t('sale.photos.position', { number: index + 1, total })}
                isZoomed={isZoomed && index === page}
                onZoomChange={setIsZoomed}
                onPullDown={close}
              />
            ),
          )}
        </Pager>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  stage: { flex: 1, backgroundColor: palette.blackout },
  bar: {
    position: 'absolute',
    zIndex: 1,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 8,
    paddingRight: SPACE.list,
    pointerEvents: 'box-none',
  },
}));
