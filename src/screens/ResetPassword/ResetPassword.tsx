import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { StackProps } from '../../types/navigation.types';
import { LinkRequestForm } from './LinkRequestForm';
import { NewPasswordForm } from './NewPasswordForm';

export function ResetPasswordScreen({
  route,
  navigation,
}: StackProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const token = route.params?.token;
  return (
    <Screen header={<Header title={t('account.reset.title')} />}>
      {token ? (
        <NewPasswordForm
          key={token}
          token={token}
          onSignedIn={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
          onAskAgain={() => navigation.setParams({ token: undefined })}
        />
      ) : (
        <LinkRequestForm />
      )}
    </Screen>
  );
}
