import AsyncStorage from '@react-native-async-storage/async-storage';
import { createListeners } from './listeners.utils';
import { watchOtherTabs } from './other-tabs.service';

const PREFIX = 'yard-sale/';

/** A copy of all that is stored, so that reading never has to wait. */
const values = new Map<string, unknown>();
const changes = createListeners();
let lastWrite: Promise<unknown> = Promise.resolve();

export const watchStorage = changes.add;

export async function loadStorage(): Promise<void> {
  await lastWrite;
  const keys = await AsyncStorage.getAllKeys();
  const texts = await AsyncStorage.getMany(keys);
  values.clear();
  Object.entries(texts).forEach(([key, text]) => copyIn(key, text));
}

export const readStored = (key: string): unknown => values.get(key);

export function storedKeys(folder: string): string[] {
  return [...values.keys()].filter(key => key.startsWith(`${folder}/`));
}

/** Readers see it at once. `undefined` removes the key. */
export function writeStored(key: string, value: unknown): Promise<void> {
  // The native module may run calls in parallel, and so out of order.
  const write = lastWrite.then(() =>
    value === undefined
      ? AsyncStorage.removeItem(PREFIX + key)
      : AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)),
  );
  lastWrite = write.catch(() => {});
  remember(key, value);
  return write;
}

export const removeStored = (key: string) => writeStored(key, undefined);

/** Resolves once every write so far has ended. */
export const storageSettled = () => lastWrite;

function remember(key: string, value: unknown) {
  if (value === undefined) {
    values.delete(key);
  } else {
    values.set(key, value);
  }
  changes.tell();
}

function copyIn(fullKey: string, text: string | null) {
  if (fullKey.startsWith(PREFIX)) {
    remember(fullKey.slice(PREFIX.length), parse(text));
  }
}

/** One damaged value must not keep the app from starting. */
function parse(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null') ?? undefined;
  } catch {
    return undefined;
  }
}

watchOtherTabs(copyIn);
