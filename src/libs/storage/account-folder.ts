import {
  removeStored,
  storedKeys,
  watchStorage,
} from '../../services/storage.service';
import { createStore } from '../utils/store.utils';

/** Something that is kept on the device for each account. */
interface Belonging {
  adoptFromGuest?: () => Promise<unknown>;
  isUnsent: () => boolean;
  cleanUp: () => unknown;
}

export const GUEST_FOLDER = 'guest';

const folder = createStore(GUEST_FOLDER);
const belongings: Belonging[] = [];

/** Where the keys of whoever is using the app begin. */
export const accountFolder = folder.get;

export function openAccountFolder(userId: string | undefined): void {
  folder.set(userId ? `account/${userId}` : GUEST_FOLDER);
}

export function watchAccountFolder(listener: () => void): () => void {
  const stops = [watchStorage(listener), folder.subscribe(listener)];
  return () => stops.forEach(stop => stop());
}

export function addBelonging(belonging: Belonging): void {
  belongings.push(belonging);
}

export async function adoptGuestBelongings(): Promise<void> {
  await Promise.all(belongings.map(belonging => belonging.adoptFromGuest?.()));
}

export function hasUnsentWork(): boolean {
  return belongings.some(belonging => belonging.isUnsent());
}

export async function eraseAccountFolder(userId: string): Promise<void> {
  const wasOpen = accountFolder();
  openAccountFolder(userId);
  const cleanUps = belongings.map(belonging => belonging.cleanUp());
  const removals = storedKeys(accountFolder()).map(removeStored);
  folder.set(wasOpen);
  await Promise.all([...cleanUps, ...removals]);
}
