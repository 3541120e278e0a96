import { RADIUS, TOUCH_TARGET } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';

export const useBubbleStyles = themedStyles(palette => ({
  ownSide: { alignItems: 'flex-end', gap: 4, paddingLeft: 40 },
  otherSide: { alignItems: 'flex-start', gap: 4, paddingRight: 40 },
  bubble: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  ownBubble: { backgroundColor: palette.action },
  photo: {
    width: 200,
    height: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.placeholder,
  },
}));
