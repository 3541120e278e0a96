import { omit } from 'es-toolkit';
import { defineStored } from '../storage/stored-value';

/** What stands in each thread's composer, so that leaving loses none of it. */
export const typedTexts = defineStored<Record<string, string>>({
  name: 'typed-texts',
  version: 1,
  scope: 'account',
  initial: {},
});

export function setTypedText(threadId: string, text: string): void {
  void typedTexts.update(texts =>
    text ? { ...texts, [threadId]: text } : omit(texts, [threadId]),
  );
}
