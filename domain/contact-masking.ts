import { findEmails } from './contact-masking/emails';
import { fold, type Stretch } from './contact-masking/fold';
import { findPhones } from './contact-masking/phones';

/** Shorter than any contact, so that masked text still fits its field. */
export const CONTACT_MASK = '•••••';

function maskFound(text: string, find: (folded: string) => Stretch[]): string {
  const { folded, offsets } = fold(text);
  let result = '';
  let position = 0;
  for (const { start, end } of find(folded)) {
    if (start >= position) {
      result += text.slice(offsets[position], offsets[start]) + CONTACT_MASK;
    }
    position = Math.max(position, end);
  }
  return position === 0 ? text : result + text.slice(offsets[position]);
}

/** Hides phone numbers and emails. */
export function maskContacts(text: string): { text: string; masked: boolean } {
  const result = maskFound(maskFound(text, findEmails), findPhones);
  return { text: result, masked: result !== text };
}
