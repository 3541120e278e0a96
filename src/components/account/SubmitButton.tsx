import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface Props<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output>; submit: () => void };
  label: string;
}

/** Sends a form, under whatever went wrong that was no one field's fault. */
export function SubmitButton<Values extends FieldValues, Output>({
  form: { control, submit },
  label,
}: Props<Values, Output>) {
  const { errors, isSubmitting } = useFormState({ control });
  const problem = errors.root?.message;
  return (
    <>
      {problem ? <Banner kind="error" message={problem} /> : null}
      <Button
        variant="brand"
        label={label}
        busy={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
