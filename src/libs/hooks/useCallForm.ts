import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type * as z from 'zod';
import { showOnForm } from '../utils/error.utils';

/**
 * A short form that is checked by a schema and then sent in one call. List
 * `defaultValues` in the order of the fields on screen.
 */
export function useCallForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  send: (values: Values) => Promise<void>,
) {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
    // It would pick the field that appeared first, not the topmost.
    shouldFocusError: false,
  });
  const { isSubmitting } = form.formState;

  const checkAndSend = form.handleSubmit(
    values => send(values).catch(error => showOnForm(error, form)),
    errors => {
      const topmost = Object.keys(defaultValues).find(name => name in errors);
      form.setFocus(topmost as Path<Values>);
    },
  );

  function submit() {
    if (!isSubmitting) {
      void checkAndSend();
    }
  }

  /** A field's props. Its return key goes on to `next`, or sends the form. */
  function field<Name extends Path<Values>>(name: Name, next?: Path<Values>) {
    return {
      name,
      control: form.control,
      enterKeyHint: next ? 'next' : 'go',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: next ? () => form.setFocus(next) : submit,
    } as const;
  }

  return { ...form, submit, field };
}
