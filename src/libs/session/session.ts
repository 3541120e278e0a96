import { replaceEqualDeep } from '@tanstack/react-query';
import { accountsApi, type SignedIn } from '#domain/api/accounts';
import type { User } from '#domain/user';
import { callApi, setApiToken } from '../../services/api.service';
import { tagCrashReports } from '../../services/crash-reports.service';
import { connectSocket } from '../../services/socket.service';
import { clearToken, loadToken, saveToken } from '../../services/token.service';
import { clearCache } from '../queries/kept-cache';
import { queryClient } from '../queries/query-client';
import {
  adoptGuestBelongings,
  openAccountFolder,
} from '../storage/account-folder';
import { defineStored } from '../storage/stored-value';
import { createStore, useStore } from '../utils/store.utils';

const session = createStore<SignedIn | null>(null);

/** Lets the app start signed in with no connection. */
const keptUser = defineStored<User | null>({
  name: 'user',
  version: 1,
  scope: 'device',
  initial: null,
});

export const currentUser = () => session.get()?.user ?? null;

export function useUser(): User | null {
  return useStore(session)?.user ?? null;
}

function actAs(next: SignedIn | null) {
  setApiToken(next?.token);
  connectSocket(next?.token);
  tagCrashReports(next?.user.id);
  session.set(next);
  openAccountFolder(next?.user.id);
}

function switchTo(next: SignedIn | null) {
  // What a guest saw is public, and stays on screen until it is refreshed.
  if (currentUser()) {
    void clearCache();
  }
  actAs(next);
  void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
}

async function readKeptSession(): Promise<SignedIn | null> {
  const token = await loadToken();
  const user = keptUser.get();
  return token && user ? { token, user } : null;
}

export async function restoreSession(): Promise<void> {
  actAs(await readKeptSession());
}

/** Takes on a sign-in or sign-out that another browser tab made. */
export async function followKeptSession(): Promise<void> {
  const kept = await readKeptSession();
  if (kept?.token !== session.get()?.token) {
    switchTo(kept);
  }
}

/** Offline, the server's record lapses by itself, and its token is gone. */
export function revokeToken(): void {
  if (currentUser()) {
    callApi(accountsApi.signOut, {}).catch(() => {});
  }
}

/** A reset link can sign in over another account's session. */
export async function beginSession(signedIn: SignedIn): Promise<void> {
  revokeToken();
  await endSession();
  await saveToken(signedIn.token);
  switchTo(signedIn);
  await Promise.all([keptUser.set(signedIn.user), adoptGuestBelongings()]);
}

/** Clears the cache. The rest of the account's folder stays, out of sight. */
export async function endSession(): Promise<void> {
  if (currentUser()) {
    switchTo(null);
    await Promise.all([clearToken(), keptUser.clear()]);
  }
}

export function updateSessionUser(latest: User): void {
  const current = session.get();
  if (current?.user.id !== latest.id) {
    return;
  }
  const user = replaceEqualDeep(current.user, latest);
  if (user !== current.user) {
    session.set({ ...current, user });
    void keptUser.set(user);
  }
}
