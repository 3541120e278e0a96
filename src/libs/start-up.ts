import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SECOND_MS } from '#domain/units';
import { onApiFailure, onClockReading } from '../services/api.service';
import {
  recheckConnection,
  watchConnection,
} from '../services/network.service';
import { watchOtherTabs } from '../services/other-tabs.service';
import {
  disconnectSocket,
  onFrame,
  onSocketReady,
  onTokenRejected,
  wakeSocket,
} from '../services/socket.service';
import { loadStorage } from '../services/storage.service';
import { correctClock, restoreClock, saveClock } from './clock/server-clock';
import { isOnline } from './hooks/useOnline';
import './kept-by-features';
import { flushOutbox } from './outbox/outbox';
import { syncReminders } from './posting/reminders';
import { forgetWithdrawnRecords } from './queries/cached-records';
import {
  restoreCache,
  saveCache,
  saveCacheAsItChanges,
} from './queries/kept-cache';
import { queryClient, READS } from './queries/query-client';
import { loseSession, refreshUser } from './session/account';
import { followKeptSession, restoreSession } from './session/session';

/** Keeps a call that always fails at once from being retried in a tight loop. */
const RECHECK_DELAY_MS = SECOND_MS;
const EXPIRY_CHECK_MS = 2 * SECOND_MS;

/** Reads back what the last run left. Needs no connection. */
export async function restoreData(): Promise<void> {
  await loadStorage();
  restoreClock();
  await restoreSession();
  restoreCache();
}

/** Keeps the device and the server in step, until the result is called. */
export function keepInStep(): () => void {
  const stops = [
    watchConnection(online => onlineManager.setOnline(online)),
    onlineManager.subscribe(resumeIfOnline),
    followAppState(),
    followFailures(),
    expireWritesWhileOffline(),
    forgetWithdrawnRecords(),
    saveCacheAsItChanges(),
    onClockReading(correctClock),
    onSocketReady(catchUp),
    onSocketReady(syncReminders),
    onFrame('resync', () => queryClient.invalidateQueries({ queryKey: READS })),
    onFrame('account:changed', refreshUser),
    onTokenRejected(loseSession),
    watchOtherTabs(followKeptSession),
    disconnectSocket,
  ];
  flushOutbox();
  void refreshUser();
  return () => stops.forEach(stop => stop());
}

function resumeIfOnline(online: boolean) {
  if (online) {
    wakeSocket();
    flushOutbox();
  }
}

/** Frames that were sent while the socket was down are lost. */
function catchUp() {
  onlineManager.setOnline(true);
  flushOutbox();
  void refreshUser();
  void queryClient.refetchQueries(
    { type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

function followAppState() {
  const subscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state !== 'background');
    if (state === 'active') {
      recheckConnection();
      wakeSocket();
      void refreshUser();
    } else {
      void saveCache();
      void saveClock();
    }
  });
  return () => subscription.remove();
}

function followFailures() {
  return onApiFailure(error => {
    if (error.isOffline) {
      onlineManager.setOnline(false);
      setTimeout(recheckConnection, RECHECK_DELAY_MS);
    } else if (error.code === 'unauthenticated') {
      void loseSession();
    } else if (error.code === 'suspended') {
      void refreshUser();
    }
  });
}

function expireWritesWhileOffline() {
  const timer = setInterval(() => {
    if (!isOnline()) {
      flushOutbox();
    }
  }, EXPIRY_CHECK_MS);
  return () => clearInterval(timer);
}
