import { View } from 'react-native';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { AppText } from '../AppText';

/** Says why the browser's map shows less than one would expect. */
export function MapNote({ text, bottom }: { text: string; bottom: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.note, { bottom }]}>
      <AppText variant="caption" tone="soft">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  note: {
    position: 'absolute',
    left: 8,
    marginBottom: 22,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.thumb,
    backgroundColor: palette.page,
    pointerEvents: 'none',
  },
}));
