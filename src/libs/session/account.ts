import { accountsApi } from '#domain/api/accounts';
import type { ProfileChanges } from '#domain/user';
import { ApiError } from '../../services/api-error';
import { callApi } from '../../services/api.service';
import { push } from '../../services/push.service';
import { showToast } from '../feedback/toast';
import { t } from '../i18n/i18n';
import { eraseAccountFolder } from '../storage/account-folder';
import {
  currentUser,
  endSession,
  revokeToken,
  updateSessionUser,
} from './session';

/** Leaves the account as it was last seen if the server cannot be asked. */
export async function refreshUser(): Promise<void> {
  const before = currentUser();
  if (!before) {
    return;
  }
  try {
    const latest = await callApi(accountsApi.getMe, {});
    // A change that was saved meanwhile is newer than this reply.
    if (currentUser() === before) {
      updateSessionUser(latest);
    }
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}

export async function changeProfile(changes: ProfileChanges): Promise<void> {
  updateSessionUser(await callApi(accountsApi.changeMe, { body: changes }));
}

export async function signOut(userId: string): Promise<void> {
  revokeToken();
  await leaveNoTraceOf(userId);
}

export async function deleteAccount(userId: string): Promise<void> {
  await callApi(accountsApi.deleteMe, {});
  await leaveNoTraceOf(userId);
}

/** For when the server no longer accepts the token. */
export async function loseSession(): Promise<void> {
  if (currentUser()) {
    showToast(t('account.signIn.ended'));
    await endSession();
  }
}

/** Takes the id, because the closing socket may have ended the session already. */
async function leaveNoTraceOf(userId: string) {
  await Promise.all([
    eraseAccountFolder(userId),
    endSession(),
    push.cancelAll(),
  ]);
}
