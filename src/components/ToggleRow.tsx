import { View } from 'react-native';
import { RADIUS } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target with one name. */
export function ToggleRow({ label, hint, value, onChange, disabled }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={styles.words}>
        <AppText variant="callout">{label}</AppText>
        {hint ? (
          <AppText variant="hint" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1 },
  track: {
    width: 51,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.fieldEdge,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.brand },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.onScrim,
  },
  disabled: { opacity: 0.4 },
}));
