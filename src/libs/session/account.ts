import { accountsApi } from '#domain/api/accounts';
import type { ProfileChanges } from '#domain/user';
import { ApiError } from '../../services/api-error';
import { callApi } from '../../services/api.service';
import { push } from '../../services/push.service';
import { eraseAccountFolder } from '../storage/account-folder';
import { currentUser, endSession, updateSessionUser } from './session';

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

export async function signOut(): Promise<void> {
  // Offline, the server's record lapses by itself, and its token is gone.
  callApi(accountsApi.signOut, {}).catch(() => {});
  await Promise.all([eraseAccountFolder(), endSession(), push.cancelAll()]);
}
