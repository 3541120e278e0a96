import type { Action } from '../../types/action.types';
import { createStore } from '../utils/store.utils';

interface Toast {
  message: string;
  action?: Action;
}

export const currentToast = createStore<Toast | null>(null);

/** A passing message over the foot of the screen. It replaces the last one. */
export function showToast(message: string, action?: Action) {
  currentToast.set({ message, action });
}
