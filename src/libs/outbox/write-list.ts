import type { Failure } from '../../services/api-error';
import {
  readStored,
  removeStored,
  storedKeys,
  writeStored,
} from '../../services/storage.service';
import { accountFolder } from '../storage/account-folder';

const FORMAT_VERSION = 1;

export interface QueuedWrite<Payload> {
  id: string;
  payload: Payload;
  queuedAt: number;
  /** Orders the list, which a clock that can be corrected cannot. */
  position: number;
  /** Set once the write will not be tried again by itself. */
  failure?: Failure;
}

/**
 * The current account's stored writes of one kind, oldest first. Each has a key
 * of its own, so that two browser tabs cannot overwrite each other's.
 */
export function createWriteList<Payload>(kind: string) {
  type Write = QueuedWrite<Payload>;
  const folder = () => `${accountFolder()}/outbox-${FORMAT_VERSION}/${kind}`;
  let lastRead: Write[] = [];

  /** Gives the same array until something in it changes. */
  function get(): Write[] {
    const writes = storedKeys(folder())
      .map(key => readStored(key) as Write)
      .sort((a, b) => a.position - b.position || a.queuedAt - b.queuedAt);
    const isUnchanged =
      writes.length === lastRead.length &&
      writes.every((write, index) => write === lastRead[index]);
    lastRead = isUnchanged ? lastRead : writes;
    return lastRead;
  }

  return {
    get,
    find: (id: string) => get().find(write => write.id === id),
    nextPosition: () => 1 + Math.max(0, ...get().map(write => write.position)),
    put: (write: Write) => writeStored(`${folder()}/${write.id}`, write),
    remove: (id: string) => removeStored(`${folder()}/${id}`),
  };
}

export type WriteList<Payload> = ReturnType<typeof createWriteList<Payload>>;
