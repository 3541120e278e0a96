import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** A field whose validity depends on this one. */
  alsoChecks?: FieldPath<Values>;
}

/** A TextField bound to one value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  alsoChecks,
  ...textField
}: Props<Values, Output>) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: alsoChecks },
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textField}
    />
  );
}
