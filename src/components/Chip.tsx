import Check from '@material-design-icons/svg/filled/check.svg';
import { View } from 'react-native';
import { FLOATING_SHADOW, RADIUS } from '../libs/theme/measures';
import type { Tone } from '../libs/theme/palettes';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** Without it the chip is a plain tag. */
  onPress?: () => void;
  /** Makes the chip a choice rather than a button. */
  selected?: boolean;
  /** The choice excludes the others in its group. */
  exclusive?: boolean;
  icon?: IconSource;
  iconTone?: Tone;
  /** Raised, for use over a map. */
  floating?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  exclusive,
  icon,
  iconTone,
  floating,
  disabled,
  spokenLabel = label,
}: Props) {
  const styles = useStyles();
  const idleTone = floating ? 'text' : 'soft';
  const tone = selected ? 'brandText' : idleTone;
  const choiceRole = exclusive ? 'radio' : 'checkbox';

  const face = (
    <View
      style={[
        styles.face,
        floating && styles.floating,
        selected && styles.selected,
      ]}
    >
      {selected && <Icon source={Check} size={16} tone={tone} />}
      {icon && !selected && (
        <Icon source={icon} size={16} tone={iconTone ?? tone} />
      )}
      <AppText variant="control" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );

  if (!onPress) {
    return <View style={styles.slot}>{face}</View>;
  }
  return (
    <Tappable
      role={selected === undefined ? 'button' : choiceRole}
      aria-label={spokenLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.slot, disabled && styles.disabled]}
    >
      {face}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  slot: { maxWidth: '100%', paddingVertical: 4 },
  face: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  floating: {
    borderColor: palette.raised,
    backgroundColor: palette.raised,
    boxShadow: FLOATING_SHADOW,
  },
  selected: {
    borderColor: palette.brandIcon,
    backgroundColor: palette.brandWash,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
}));
