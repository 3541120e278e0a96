import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '#domain/limits';
import { FormTextField } from '../FormTextField';
import type { FieldProps } from './field-props';

export function DisplayNameField<Values extends FieldValues, Output>(
  field: FieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.displayName')}
      hint={t('account.fields.displayNameHint')}
      maxCharacters={TEXT_LENGTH.displayName.max}
      autoComplete="given-name"
      autoCapitalize="words"
      {...field}
    />
  );
}
