import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { accountsApi } from '#domain/api/accounts';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { EmailField } from '../../components/account/EmailField';
import { PasswordField } from '../../components/account/PasswordField';
import { SubmitButton } from '../../components/account/SubmitButton';
import { Button } from '../../components/Button';
import { useCallForm } from '../../libs/hooks/useCallForm';
import { beginSession } from '../../libs/session/session';
import { callApi } from '../../services/api.service';

const SCHEMAS = {
  signIn: accountsApi.signIn.body.extend({ displayName: z.string() }),
  register: accountsApi.register.body,
};

export type Mode = keyof typeof SCHEMAS;

/** One form for both modes, so that switching keeps what was typed. */
export function EmailForm({ mode }: { mode: Mode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNew = mode === 'register';
  const form = useCallForm(
    SCHEMAS[mode],
    { displayName: '', email: '', password: '' },
    async body => beginSession(await callApi(accountsApi[mode], { body })),
  );

  const { clearErrors } = form;
  useEffect(() => clearErrors(), [mode, clearErrors]);

  return (
    <>
      {isNew && <DisplayNameField {...form.field('displayName', 'email')} />}
      <EmailField {...form.field('email', 'password')} />
      <PasswordField {...form.field('password')} isNew={isNew} />
      {!isNew && (
        <Button
          variant="link"
          label={t('account.signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword')}
          style={styles.forgot}
        />
      )}
      <SubmitButton form={form} label={t(`account.${mode}.title`)} />
    </>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -12 },
});
