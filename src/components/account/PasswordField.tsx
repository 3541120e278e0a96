import Shown from '@material-design-icons/svg/outlined/visibility.svg';
import Hidden from '@material-design-icons/svg/outlined/visibility_off.svg';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '#domain/limits';
import { FormTextField } from '../FormTextField';
import { IconButton } from '../IconButton';
import type { FieldProps } from './field-props';

/** With `isNew`, a password manager offers to make one up. */
export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...field
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const hint = t('account.fields.newPasswordHint', TEXT_LENGTH.password);
  return (
    <FormTextField
      label={t('account.fields.password')}
      hint={isNew ? hint : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isShown ? Hidden : Shown}
          tone="muted"
          label={t(`account.fields.${isShown ? 'hide' : 'show'}Password`)}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
