import {
  readStored,
  removeStored,
  writeStored,
} from '../../services/storage.service';
import {
  accountFolder,
  addBelonging,
  GUEST_FOLDER,
  watchAccountFolder,
} from './account-folder';

interface Definition<Value> {
  name: string;
  /** A value that was stored under another version reads as `initial`. */
  version: number | string;
  scope: 'account' | 'device';
  initial: Value;
  /** Merges at sign-in. Without it, what the guest stored is dropped. */
  adopt?: (guests: Value, own: Value) => Value;
  /** Signing out asks before erasing such a value. */
  isUnsent?: (value: Value) => boolean;
  /** Removes what the value refers to, such as files, at sign-out. */
  cleanUp?: (value: Value) => unknown;
}

export interface StoredValue<Value> {
  get: () => Value;
  /** Readers see it at once; resolves when it is on the disk. */
  set: (value: Value) => Promise<void>;
  update: (change: (value: Value) => Value) => Promise<void>;
  clear: () => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

/** A JSON value that outlives the app. Define it at module level. */
export function defineStored<Value>(
  definition: Definition<Value>,
): StoredValue<Value> {
  const { name, version, scope, initial, adopt, isUnsent, cleanUp } =
    definition;
  const key = () => `${scope === 'device' ? scope : accountFolder()}/${name}`;

  function read(from: string): Value {
    const entry = readStored(from) as
      { version: typeof version; value: Value } | undefined;
    return entry?.version === version ? entry.value : initial;
  }

  const get = () => read(key());
  const set = (value: Value) => writeStored(key(), { version, value });

  function subscribe(listener: () => void) {
    let last = get();
    return watchAccountFolder(() => {
      if (get() !== last) {
        last = get();
        listener();
      }
    });
  }

  async function adoptFromGuest() {
    const guestKey = `${GUEST_FOLDER}/${name}`;
    const guests = read(guestKey);
    if (adopt && guests !== initial) {
      await set(adopt(guests, get()));
    }
    await removeStored(guestKey);
  }

  if (scope === 'account') {
    addBelonging({
      adoptFromGuest,
      isUnsent: () => isUnsent?.(get()) ?? false,
      cleanUp: () => cleanUp?.(get()),
    });
  }

  return {
    get,
    set,
    subscribe,
    update: change => set(change(get())),
    clear: () => removeStored(key()),
  };
}
