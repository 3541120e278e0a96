import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { accountsApi } from '#domain/api/accounts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useServerConfig } from '../../libs/queries/useServerConfig';
import { beginSession } from '../../libs/session/session';
import { describeError } from '../../libs/utils/error.utils';
import { callApi } from '../../services/api.service';
import {
  canSignInWithGoogle,
  signInWithGoogle,
} from '../../services/google-sign-in.service';

async function continueWithGoogle(clientId: string) {
  const result = await signInWithGoogle(clientId);
  if (result.status === 'signed-in') {
    const body = { idToken: result.idToken };
    await beginSession(await callApi(accountsApi.signInWithGoogle, { body }));
  }
  return result.status;
}

export function GoogleButton() {
  const { t } = useTranslation();
  const clientId = useServerConfig()?.googleClientId;
  const attempt = useMutation({ mutationFn: continueWithGoogle });
  if (!clientId || !canSignInWithGoogle) {
    return null;
  }
  return (
    <>
      <Button
        variant="outline"
        label={t('account.signIn.google')}
        busy={attempt.isPending}
        onPress={() => attempt.mutate(clientId)}
      />
      {attempt.error && (
        <Banner kind="error" message={describeError(attempt.error)} />
      )}
      {attempt.data === 'failed' && (
        <Banner kind="error" message={t('account.signIn.googleFailed')} />
      )}
    </>
  );
}
