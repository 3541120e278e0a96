import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { MAX_CODE_UNITS_PER_CHARACTER } from './limits';

export interface LengthLimit {
  min: number;
  max: number;
}

// Controls, overrides of the writing direction and unpaired surrogates.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\u200B\u202A-\u202E\u2066-\u2069\uD800-\uDFFF\uFEFF]/gu;

/** Counts as a person does: a family emoji is one character. */
export const countCharacters = (text: string) => countGraphemes(text);

export function cleanParagraphs(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(UNPRINTABLE, '')
    .normalize('NFC')
    .trim();
}

export function cleanLine(text: string): string {
  return cleanParagraphs(text).replace(/\s+/g, ' ');
}

/** A check for `z.string()` that reports `too_small` or `too_big`. */
export function lengthWithin({ min, max }: LengthLimit) {
  return (text: string, check: z.RefinementCtx) => {
    const isOversized = text.length > max * MAX_CODE_UNITS_PER_CHARACTER;
    const length = isOversized ? Infinity : countCharacters(text);
    if (length > max) {
      check.addIssue({
        code: 'too_big',
        origin: 'string',
        maximum: max,
        message: `Use at most ${max} characters.`,
      });
    } else if (length < min) {
      check.addIssue({
        code: 'too_small',
        origin: 'string',
        minimum: min,
        message:
          min === 1 ? 'Fill this in.' : `Use at least ${min} characters.`,
      });
    }
  };
}

function cleanedText(clean: (text: string) => string, limit: LengthLimit) {
  return z
    .string()
    .overwrite(clean)
    .superRefine(lengthWithin(limit))
    .describe(`${limit.min} to ${limit.max} characters`);
}

export const lineSchema = (limit: LengthLimit) => cleanedText(cleanLine, limit);

export const paragraphsSchema = (limit: LengthLimit) =>
  cleanedText(cleanParagraphs, limit);
