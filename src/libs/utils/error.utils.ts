import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../services/api-error';
import { t } from '../i18n/i18n';

/** A sentence for the user on why something did not work. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('account.errors.unexpected');
  }
  if (error.isOffline) {
    return t('account.errors.offline');
  }
  return Object.values(error.fields ?? {})[0] ?? error.message;
}

/** Puts a refusal beside the fields that it names, or else on `errors.root`. */
export function showOnForm<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const fields = (error instanceof ApiError && error.fields) || {};
  const onForm = Object.entries(fields).filter(
    ([name]) => form.getValues(name as Path<Values>) !== undefined,
  );
  for (const [name, message] of onForm) {
    form.setError(name as Path<Values>, { message });
  }
  if (onForm.length === 0) {
    form.setError('root', { message: describeError(error) });
  }
}
