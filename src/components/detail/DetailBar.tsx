import Close from '@material-design-icons/svg/filled/close.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE, HEADER_HEIGHT } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { IconButton } from '../IconButton';

export interface DetailBarProps {
  title: string;
  /** Icon buttons, drawn to suit what is behind the bar. */
  actions?: (variant: 'plain' | 'overPhoto') => ReactNode;
  /** Replaces Back, for a detail that is not a route. */
  onClose?: () => void;
}

/** Round buttons over the photo, which become a header as the page scrolls. */
export function DetailBar({
  title,
  actions,
  onClose,
  isOverPhoto,
}: DetailBarProps & { isOverPhoto: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const variant = isOverPhoto ? 'overPhoto' : 'plain';

  return (
    <View style={[styles.top, !isOverPhoto && styles.solid]}>
      <View style={[styles.statusBar, { height: top }]} />
      <View style={styles.bar}>
        {onClose ? (
          <IconButton
            icon={Close}
            variant={variant}
            label={t('common.close')}
            onPress={onClose}
          />
        ) : (
          <BackButton variant={variant} />
        )}
        <AppText
          aria-hidden
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {isOverPhoto ? '' : title}
        </AppText>
        {actions?.(variant)}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  top: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  solid: {
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
    backgroundColor: palette.page,
    pointerEvents: 'auto',
  },
  // Keeps the clock and the battery readable over any photo.
  statusBar: { opacity: 0.6, backgroundColor: palette.page },
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
}));
