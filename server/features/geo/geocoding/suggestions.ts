import { parseStreetName } from '#domain/street-name';
import { STREET_TYPES, wordsOf } from '#domain/street-words';
import type { SpelledStretch } from '../../../region/region.store';

const MAX_SUGGESTIONS = 5;

/** A letter after a space may be starting the name, unless more follows it. */
const NUMBERS_FIRST = [/^\d[\d/½-]*[a-z]?(?: 1\/2)?,? /i, /^\d+ [a-df-h] /i];
const NUMBER_LAST = / \d+ ?[a-z]?$/i;

function namesStartingLike(
  typed: string,
  stretches: SpelledStretch[],
): string[] {
  const words = wordsOf(typed);
  const unfinished = words.pop();
  if (!unfinished) {
    return [];
  }
  // The last word may be an abbreviation ("Oak Rd") or a beginning ("St" of Stone).
  const beginning = parseStreetName(words.join(' ')).key + unfinished;
  const starts = [
    beginning,
    words.join('') + unfinished,
    parseStreetName(typed).key,
  ];
  const startsWithTyped = (text: string) =>
    starts.some(start => text.startsWith(start));

  const ranked = stretches.flatMap(({ name, spelling }) => {
    const written = wordsOf(name);
    // Any word may begin it, except the Road that ends every second name.
    const firstWord = startsWithTyped(spelling.key)
      ? 0
      : written.findIndex(
          (word, index) =>
            (index === 0 || !STREET_TYPES.has(word)) &&
            startsWithTyped(written.slice(index).join('')),
        );
    return firstWord < 0 ? [] : [{ name, firstWord }];
  });
  ranked.sort(
    (a, b) => a.firstWord - b.firstWord || a.name.localeCompare(b.name),
  );
  return ranked.map(({ name }) => name);
}

/** Whole street lines that keep the house number where it was typed. */
export function completeStreet(
  typed: string,
  stretches: SpelledStretch[],
): string[] {
  const complete = (before: string, after: string) =>
    namesStartingLike(
      typed.slice(before.length, typed.length - after.length),
      stretches,
    ).map(name => before + name + after);
  const numbersBefore = NUMBERS_FIRST.flatMap(
    pattern => pattern.exec(typed) ?? [],
  );
  const numbersAfter = NUMBER_LAST.exec(typed) ?? [];
  const lines = [
    ...numbersBefore.flatMap(number => complete(number, '')),
    ...(/^\d+$/.test(typed) ? [] : complete('', '')),
    ...numbersAfter.flatMap(number => complete('', number)),
  ];
  return [...new Set(lines)].slice(0, MAX_SUGGESTIONS);
}
