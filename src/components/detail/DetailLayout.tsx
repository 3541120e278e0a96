import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../libs/hooks/useIsWide';
import {
  COLUMN_WIDTH,
  HEADER_HEIGHT,
  RADIUS,
  SPACE,
} from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import type { ShownPhoto } from '../../types/photo.types';
import { Footer } from '../Footer';
import { PhotoCarousel } from '../photos/PhotoCarousel';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Screen } from '../Screen';
import { DetailBar, type DetailBarProps } from './DetailBar';

const PHOTO_SHARE_OF_HEIGHT = { narrow: 0.4, wide: 0.5 };

interface Props extends DetailBarProps {
  photos: readonly ShownPhoto[];
  /** How many there are in all, while only the cover is known. */
  photoCount?: number;
  footer?: ReactNode;
  children: ReactNode;
}

/** A whole screen: photos, a panel that rises over them, and pinned buttons. */
export function DetailLayout({
  photos,
  photoCount = photos.length,
  footer,
  children,
  ...bar
}: Props) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const photoShare = PHOTO_SHARE_OF_HEIGHT[useIsWide() ? 'wide' : 'narrow'];
  const { top } = useSafeAreaInsets();
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [chosenPage, setPage] = useState(0);

  // The seller may remove photos while someone is looking at them.
  const page = chosenPage < photoCount ? chosenPage : 0;
  const frame = {
    width: Math.min(screen.width, COLUMN_WIDTH),
    height: Math.round(screen.height * photoShare),
  };
  const panelMeetsBar = frame.height - RADIUS.sheet - HEADER_HEIGHT - top;

  function leaveViewer(lastPage: number) {
    setPage(lastPage);
    setIsEnlarged(false);
  }

  return (
    <>
      <Screen underStatusBar>
        <DetailBar {...bar} isOverPhoto={isOverPhoto} />
        <ScrollView
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsOverPhoto(nativeEvent.contentOffset.y < panelMeetsBar)
          }
        >
          <PhotoCarousel
            photos={photos}
            total={photoCount}
            frame={frame}
            page={page}
            onPageChange={setPage}
            onEnlarge={() => setIsEnlarged(true)}
          />
          <View style={styles.panel}>{children}</View>
        </ScrollView>
        {footer ? <Footer>{footer}</Footer> : null}
      </Screen>
      {isEnlarged && (
        <PhotoViewer photos={photos} initialPage={page} onClose={leaveViewer} />
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    gap: SPACE.page,
    marginTop: -RADIUS.sheet,
    padding: SPACE.page,
    paddingTop: SPACE.field,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
}));
