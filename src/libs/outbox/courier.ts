import { MutationObserver } from '@tanstack/react-query';
import { OUTBOX_LIFETIME_MS } from '#domain/limits';
import { ApiError, type Failure } from '../../services/api-error';
import { reportFault } from '../../services/crash-reports.service';
import { createListeners } from '../../services/listeners.utils';
import { takeTurnAmongTabs } from '../../services/other-tabs.service';
import { storageSettled } from '../../services/storage.service';
import { serverNow } from '../clock/server-clock';
import { isOnline } from '../hooks/useOnline';
import { t } from '../i18n/i18n';
import { queryClient } from '../queries/query-client';
import { currentUser } from '../session/session';
import type { QueuedWrite, WriteList } from './write-list';

export interface Sending<Payload> {
  id: string;
  /** Stores the steps done so far. Rejects if the write was taken back. */
  saveProgress: (payload: Payload) => Promise<void>;
}

export interface Delivery<Payload> {
  kind: string;
  /** Must be safe to repeat, since a reply can be lost. */
  send: (payload: Payload, sending: Sending<Payload>) => Promise<unknown>;
  /**
   * Takes back the content of a write that was refused or has expired. Without
   * it, the write stays listed with its failure.
   */
  onFailed?: (payload: Payload, failure: Failure, id: string) => unknown;
}

/** After a 401, the write waits for the same account to sign in again. */
const canWait = (error: unknown) =>
  error instanceof ApiError && (error.isTemporary || error.status === 401);

function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, fields: error.fields };
  }
  reportFault(error);
  return { code: 'unexpected', message: t('account.errors.unexpected') };
}

/** Sends one list's writes, one at a time and in order. */
export function createCourier<Payload>(
  list: WriteList<Payload>,
  { kind, send, onFailed }: Delivery<Payload>,
) {
  const failedIds = createListeners<string>();
  const nextWaiting = () => list.get().find(write => !write.failure);
  let lastRound: Promise<unknown> = Promise.resolve();

  async function fail(id: string, failure: Failure) {
    const write = list.find(id);
    if (!write) {
      return;
    }
    failedIds.tell(id);
    if (onFailed) {
      await onFailed(write.payload, failure, id);
      await list.remove(id);
    } else {
      await list.put({ ...write, failure });
    }
  }

  async function deliver({ id, payload }: QueuedWrite<Payload>) {
    async function saveProgress(progress: Payload) {
      const write = list.find(id);
      if (!write) {
        throw new Error('The write was taken back');
      }
      await list.put({ ...write, payload: progress });
    }

    try {
      await send(payload, { id, saveProgress });
      await list.remove(id);
    } catch (error) {
      if (canWait(error)) {
        throw error;
      }
      if (list.find(id)) {
        await fail(id, failureOf(error));
      }
    }
  }

  async function deliverAll() {
    for (let write = nextWaiting(); write; write = nextWaiting()) {
      await storageSettled();
      if (write !== nextWaiting()) {
        continue;
      }
      if (serverNow() - write.queuedAt >= OUTBOX_LIFETIME_MS) {
        const message = t('account.errors.expired');
        await fail(write.id, { code: 'expired', message });
      } else if (isOnline() && currentUser()) {
        await deliver(write);
      } else {
        return;
      }
    }
  }

  /** Rejects when a write has to wait for another try. */
  function makeRound(): Promise<void> {
    const round = lastRound.then(() =>
      takeTurnAmongTabs(`outbox/${kind}`, deliverAll),
    );
    lastRound = round.catch(() => {});
    return round;
  }

  // Offline, a round ends and the next flush starts another. A paused mutation
  // would keep every query waiting on reconnect until it had finished.
  const retries = new MutationObserver(queryClient, {
    mutationFn: makeRound,
    retry: true,
  });

  /** Resolves after one round. What is left is tried again, with backoff. */
  async function dispatch(): Promise<void> {
    try {
      await makeRound();
    } catch {
      if (!retries.getCurrentResult().isPending) {
        void retries.mutate();
      }
    }
  }

  return { dispatch, onFailure: failedIds.add };
}
