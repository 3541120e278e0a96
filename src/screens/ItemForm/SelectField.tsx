import Chevron from '@material-design-icons/svg/filled/expand_more.svg';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { AppText } from '../../components/AppText';
import { FieldNote } from '../../components/FieldNote';
import { Icon } from '../../components/Icon';
import { RADIUS, TOUCH_TARGET } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { TYPE } from '../../libs/theme/typography';

interface Props<Value extends string> {
  label: string;
  /** Names the choice of no option. */
  emptyLabel: string;
  options: { value: Value; label: string }[];
  value: Value | '';
  hint?: string;
  error?: string;
  onChange: (value: Value | '') => void;
}

const Arrow = () => <Icon source={Chevron} tone="muted" />;

export function SelectField<Value extends string>({
  label,
  emptyLabel,
  options,
  value,
  hint,
  error,
  onChange,
}: Props<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDark = useColorScheme() === 'dark';
  const chosen = options.find(option => option.value === value);
  const face = { ...styles.face, ...(error && styles.invalid) };

  // The picker also reports changes that came from outside.
  function report(picked: Value | '') {
    if (picked !== value) {
      onChange(picked);
    }
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden style={styles.label}>
        {label}
      </AppText>
      <PickerSelect
        items={options.map(option => ({ ...option, key: option.value }))}
        placeholder={{ label: emptyLabel, value: '' }}
        value={value}
        onValueChange={report}
        Icon={Arrow}
        darkTheme={isDark}
        doneText={t('posting.done')}
        useNativeAndroidPickerStyle={false}
        fixAndroidTouchableBug
        pickerProps={{ accessibilityLabel: label, prompt: label }}
        touchableWrapperProps={{
          accessibilityRole: 'combobox',
          accessibilityLabel: label,
          accessibilityValue: { text: chosen?.label ?? emptyLabel },
        }}
        // Or on iOS the text takes the tap, and the picker never opens.
        textInputProps={{ pointerEvents: 'none' }}
        style={{
          inputIOS: face,
          inputAndroid: face,
          inputWeb: { ...face, ...(!chosen && styles.empty) },
          placeholder: styles.empty,
          iconContainer: styles.arrow,
        }}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

/** Takes away a browser's own arrow. A phone ignores it. */
const NO_BROWSER_LOOK = { appearance: 'none' };

const useStyles = themedStyles(palette => ({
  field: { gap: 6 },
  label: { marginBottom: 2 },
  face: {
    ...TYPE.callout,
    ...NO_BROWSER_LOOK,
    paddingVertical: 14,
    paddingLeft: 16,
    paddingRight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.page,
    color: palette.text,
  },
  invalid: { borderColor: palette.error },
  empty: { color: palette.muted },
  arrow: {
    top: 0,
    right: 12,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
