import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { formatDay, formatTime } from '../../libs/utils/time.utils';

export interface PickerProps {
  /** The half of the value that is picked. The other half is kept. */
  part: 'date' | 'time';
  label: string;
  /** A wall-clock time. */
  value: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
}

export const readingOf = ({ part, value }: PickerProps) =>
  part === 'date' ? formatDay(value) : formatTime(value);

/** How a picker looks while it is closed. */
export function PickerFace(props: PickerProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.box, props.isInvalid && styles.invalid]}>
      <AppText variant="callout" align="center">
        {readingOf(props)}
      </AppText>
    </View>
  );
}

export const pickerWidths = StyleSheet.create({
  date: { flex: 1.4 },
  time: { flex: 1 },
});

const useStyles = themedStyles(palette => ({
  box: {
    flexGrow: 1,
    minHeight: 50,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.fieldEdge,
  },
  invalid: { borderColor: palette.error },
}));
