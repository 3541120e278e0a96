import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { countCharacters } from '#domain/text';
import { RADIUS, TOUCH_TARGET } from '../libs/theme/measures';
import { themedStyles, usePalette } from '../libs/theme/theme';
import { TYPE } from '../libs/theme/typography';
import { AppText } from './AppText';
import { FieldNote } from './FieldNote';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** The field is too narrow for its `FieldNote`, which its parent places. */
  withoutNote?: boolean;
  /** Shows a counter. Typing past it is left to validation, never cut off. */
  maxCharacters?: number;
  /** An icon button inside the field's right edge. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  withoutNote,
  maxCharacters,
  accessory,
  style,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText aria-hidden style={styles.label}>
          {label}
        </AppText>
        {maxCharacters && input.value ? (
          <Counter text={input.value} max={maxCharacters} />
        ) : null}
      </View>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.muted}
          {...input}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            Boolean(accessory) && styles.besideAccessory,
            Boolean(error) && styles.invalid,
          ]}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {!withoutNote && <FieldNote error={error} hint={hint} />}
    </View>
  );
}

function Counter({ text, max }: { text: string; max: number }) {
  const { t } = useTranslation();
  const length = countCharacters(text);
  return (
    <AppText variant="caption" tone={length > max ? 'error' : 'muted'}>
      {t('common.lengthOfMax', { length, max })}
    </AppText>
  );
}

const useStyles = themedStyles(palette => ({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    marginBottom: 2,
  },
  label: { flex: 1 },
  box: { justifyContent: 'center' },
  input: {
    ...TYPE.callout,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.fieldEdge,
    color: palette.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  besideAccessory: { paddingRight: TOUCH_TARGET + 8 },
  accessory: { position: 'absolute', right: 4 },
  invalid: { borderColor: palette.error },
}));
