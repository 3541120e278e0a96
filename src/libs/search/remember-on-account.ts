import type { ProfileChanges } from '#domain/user';
import { changeProfile } from '../session/account';
import { currentUser } from '../session/session';

/** Gives the account's next device a start. This one has its own copy, so a failure costs nothing. */
export function rememberOnAccount(changes: ProfileChanges): void {
  if (currentUser()?.status === 'active') {
    changeProfile(changes).catch(() => {});
  }
}
