import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { currentUser } from './session';

let answerWaitingTap: ((resumed: boolean) => void) | undefined;

/** For the sign-in screen to call once it has closed, however that went. */
export function resumeWaitingTap(): void {
  answerWaitingTap?.(true);
  answerWaitingTap = undefined;
}

/** A second tap before the screen opens replaces the first. */
function waitForSignIn(): Promise<boolean> {
  answerWaitingTap?.(false);
  return new Promise(resolve => {
    answerWaitingTap = resolve;
  });
}

/**
 * Gives a check to await before anything that needs an account. A guest signs
 * in and comes back first. Pass `account` for what the suspended may still do.
 */
export function useRequireAccount() {
  const navigation = useNavigation();
  return useCallback(
    async (access: 'account' | 'active' = 'active'): Promise<boolean> => {
      if (!currentUser()) {
        navigation.navigate('SignIn');
        if (!(await waitForSignIn())) {
          return false;
        }
      }
      const user = currentUser();
      if (access === 'active' && user?.status === 'suspended') {
        showToast(t('account.suspended'));
        return false;
      }
      return user !== null;
    },
    [navigation],
  );
}
