import Key from '@material-design-icons/svg/outlined/key.svg';
import Mail from '@material-design-icons/svg/outlined/mark_email_read.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountsApi } from '#domain/api/accounts';
import { EmailField } from '../../components/account/EmailField';
import { OperatorContact } from '../../components/account/OperatorContact';
import { SubmitButton } from '../../components/account/SubmitButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/FormLayout';
import { useCallForm } from '../../libs/hooks/useCallForm';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { useServerConfig } from '../../libs/queries/useServerConfig';
import { callApi } from '../../services/api.service';

export function LinkRequestForm() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const config = useServerConfig();
  const [sentTo, setSentTo] = useState<string>();
  const form = useCallForm(
    accountsApi.requestPasswordReset.body,
    { email: '' },
    async body => {
      await callApi(accountsApi.requestPasswordReset, { body });
      setSentTo(body.email);
    },
  );

  if (config?.sendsMail === false) {
    return (
      <EmptyState
        icon={Key}
        title={t('account.reset.noMailTitle')}
        hint={t('account.reset.noMail')}
      >
        <OperatorContact />
      </EmptyState>
    );
  }
  if (sentTo) {
    return (
      <EmptyState
        icon={Mail}
        title={t('account.reset.sentTitle')}
        hint={t('account.reset.sent', { email: sentTo })}
        action={{ label: t('account.reset.done'), onPress: goBack }}
      />
    );
  }
  return (
    <FormLayout>
      <AppText tone="soft">{t('account.reset.ask')}</AppText>
      <EmailField {...form.field('email')} />
      <SubmitButton form={form} label={t('account.reset.send')} />
    </FormLayout>
  );
}
