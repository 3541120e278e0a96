import { v4 as uuid } from 'uuid';
import { createListeners } from '../../services/listeners.utils';
import { serverNow } from '../clock/server-clock';
import {
  accountFolder,
  addBelonging,
  watchAccountFolder,
} from '../storage/account-folder';
import { createCourier, type Delivery } from './courier';
import { createWriteList } from './write-list';

export type { QueuedWrite } from './write-list';

type Outcome = 'sent' | 'waiting' | 'failed';

interface Definition<Payload> extends Delivery<Payload> {
  /** A write replaces those still queued for the same subject. */
  subjectOf?: (payload: Payload) => string;
  /** Signing out drops such writes without asking. */
  expendable?: boolean;
  /** Removes what a payload refers to, such as files, at sign-out. */
  cleanUp?: (payload: Payload) => unknown;
}

const flushes = createListeners();

/** Sends what can be sent, and fails what has expired. */
export const flushOutbox = () => flushes.tell();

/**
 * A kind of write that is stored, then sent when it can be. Each kind keeps its
 * own order, so a post's photos hold up no message. Define it at module level.
 */
export function defineWrite<Payload>(definition: Definition<Payload>) {
  const { kind, subjectOf, expendable, cleanUp } = definition;
  const list = createWriteList<Payload>(kind);
  const courier = createCourier(list, definition);

  const writesFor = (subject: string) =>
    list.get().filter(write => subjectOf?.(write.payload) === subject);

  async function store(payload: Payload, id: string) {
    const sameSubject = subjectOf ? writesFor(subjectOf(payload)) : [];
    const replaced = sameSubject.filter(write => write.id !== id);
    const before = list.find(id);
    const position = list.nextPosition();
    try {
      await list.put({ id, payload, position, queuedAt: serverNow() });
    } catch (error) {
      await (before ? list.put(before) : list.remove(id));
      throw error;
    }
    await Promise.all(replaced.map(write => list.remove(write.id)));
  }

  /**
   * Resolves once the write is stored, and rejects if it cannot be. The id of
   * a failed write puts it at the back, for another 24 hours.
   */
  async function enqueue(payload: Payload, id: string = uuid()) {
    await store(payload, id);
    void courier.dispatch();
  }

  /** Enqueues, and tells how the first try went. */
  async function submit(payload: Payload, id = uuid()): Promise<Outcome> {
    const folder = accountFolder();
    const failedIds = new Set<string>();
    const stop = courier.onFailure(failedId => failedIds.add(failedId));
    await store(payload, id).then(courier.dispatch).finally(stop);
    if (failedIds.has(id)) {
      return 'failed';
    }
    return list.find(id) || accountFolder() !== folder ? 'waiting' : 'sent';
  }

  function pendingFor(subject: string): Payload | undefined {
    const latest = writesFor(subject).pop();
    return latest?.failure ? undefined : latest?.payload;
  }

  flushes.add(() => {
    if (list.get().some(write => !write.failure)) {
      void courier.dispatch();
    }
  });
  addBelonging({
    isUnsent: () => !expendable && list.get().length > 0,
    cleanUp: () =>
      Promise.all(list.get().map(write => cleanUp?.(write.payload))),
  });

  return {
    enqueue,
    submit,
    pendingFor,
    discard: list.remove,
    get: list.get,
    subscribe: watchAccountFolder,
  };
}

export type Writes<Payload> = ReturnType<typeof defineWrite<Payload>>;
