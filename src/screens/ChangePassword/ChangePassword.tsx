import { useTranslation } from 'react-i18next';
import { accountsApi } from '#domain/api/accounts';
import { OwnAccount } from '../../components/account/OwnAccount';
import { PasswordField } from '../../components/account/PasswordField';
import { SubmitButton } from '../../components/account/SubmitButton';
import { AppText } from '../../components/AppText';
import { FormLayout } from '../../components/FormLayout';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { showToast } from '../../libs/feedback/toast';
import { useCallForm } from '../../libs/hooks/useCallForm';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { callApi } from '../../services/api.service';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('account.password.title')} />}>
      <OwnAccount>{() => <PasswordForm />}</OwnAccount>
    </Screen>
  );
}

function PasswordForm() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useCallForm(
    accountsApi.changePassword.body,
    { currentPassword: '', password: '' },
    async body => {
      await callApi(accountsApi.changePassword, { body });
      showToast(t('account.password.saved'));
      goBack();
    },
  );
  return (
    <FormLayout>
      <PasswordField
        {...form.field('currentPassword', 'password')}
        label={t('account.fields.currentPassword')}
      />
      <PasswordField
        {...form.field('password')}
        isNew
        label={t('account.fields.newPassword')}
      />
      <AppText tone="soft">{t('account.password.effect')}</AppText>
      <SubmitButton form={form} label={t('account.password.save')} />
    </FormLayout>
  );
}
