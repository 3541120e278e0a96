import { createStore } from '../utils/store.utils';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Cancel", unless given. */
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const openQuestion = createStore<OpenQuestion | null>(null);

/** Asks in a dialog. Dismissing it in any way answers no. */
export function askToConfirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise(resolve => {
    openQuestion.set({
      ...question,
      answer(confirmed) {
        openQuestion.set(null);
        resolve(confirmed);
      },
    });
  });
}
