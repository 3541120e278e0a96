import { useState } from 'react';
import { View } from 'react-native';
import { atTime, dayOf, timeOf } from '#domain/wall-clock';
import { usePalette, useScheme } from '../../libs/theme/theme';
import { PickerFace, pickerWidths, type PickerProps } from './PickerFace';
import './wall-clock-picker.css';

/** A year passes through 0002 and 0020 while it is being typed. */
const COMPLETE = /^(2\d{3}-\d\d-\d\d|\d\d:\d\d)$/;

/** The browser's own input, which covers the face while it has the focus. */
export function WallClockPicker(props: PickerProps) {
  const { part, label, value, isInvalid, onChange } = props;
  const palette = usePalette();
  const colorScheme = useScheme();
  const [halfTyped, setHalfTyped] = useState<string>();

  function change(text: string) {
    const isComplete = COMPLETE.test(text);
    setHalfTyped(isComplete ? undefined : text);
    if (isComplete) {
      onChange(
        part === 'date' ? atTime(text, timeOf(value)) : atTime(value, text),
      );
    }
  }

  return (
    <View style={pickerWidths[part]}>
      <PickerFace {...props} />
      <input
        required
        type={part}
        className="wall-clock-picker"
        aria-label={label}
        aria-invalid={isInvalid}
        value={halfTyped ?? (part === 'date' ? dayOf(value) : timeOf(value))}
        onChange={event => change(event.target.value)}
        onBlur={() => setHalfTyped(undefined)}
        onClick={event => event.currentTarget.showPicker()}
        style={{ colorScheme, color: palette.text, background: palette.page }}
      />
    </View>
  );
}
