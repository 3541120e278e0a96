import BrokenLink from '@material-design-icons/svg/outlined/link_off.svg';
import { useTranslation } from 'react-i18next';
import { accountsApi } from '#domain/api/accounts';
import { PasswordField } from '../../components/account/PasswordField';
import { SubmitButton } from '../../components/account/SubmitButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/FormLayout';
import { showToast } from '../../libs/feedback/toast';
import { useCallForm } from '../../libs/hooks/useCallForm';
import { beginSession } from '../../libs/session/session';
import { callApi } from '../../services/api.service';

interface Props {
  token: string;
  onSignedIn: () => void;
  onAskAgain: () => void;
}

export function NewPasswordForm({ token, onSignedIn, onAskAgain }: Props) {
  const { t } = useTranslation();
  const form = useCallForm(
    accountsApi.resetPassword.body,
    { token, password: '' },
    async body => {
      await beginSession(await callApi(accountsApi.resetPassword, { body }));
      showToast(t('account.password.saved'));
      onSignedIn();
    },
  );

  if (form.formState.errors.token) {
    return (
      <EmptyState
        icon={BrokenLink}
        title={t('account.reset.deadTitle')}
        hint={t('account.reset.dead')}
        action={{ label: t('account.reset.again'), onPress: onAskAgain }}
      />
    );
  }
  return (
    <FormLayout>
      <AppText tone="soft">{t('account.reset.choose')}</AppText>
      <PasswordField
        {...form.field('password')}
        isNew
        label={t('account.fields.newPassword')}
      />
      <SubmitButton form={form} label={t('account.password.save')} />
    </FormLayout>
  );
}
