import type { Stretch } from './fold';

/** Digits that stand together, however they were written. */
export interface DigitGroup extends Stretch {
  digits: string;
  /** Spelled out, or with letters in place of digits. */
  isDisguised: boolean;
}

const NUMBER_WORDS =
  `zero one two three four five six seven eight nine ten eleven
  twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(
    /\s+/,
  );
const SPANISH_DIGITS =
  'cero uno dos tres cuatro cinco seis siete ocho nueve'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const DIGITS_OF = new Map([
  ...NUMBER_WORDS.map((word, value) => [word, `${value}`] as const),
  ...SPANISH_DIGITS.map((word, value) => [word, `${value}`] as const),
  ...TENS.map((word, index) => [word, `${index + 2}0`] as const),
  ...Object.entries({ hundred: '00', oh: '0', o: '0', l: '1', i: '1' }),
]);
const EXTRA_DIGITS = new Map(Object.entries({ double: 1, triple: 2 }));

const longestFirst = (a: string, b: string) => b.length - a.length;
const NUMERAL = new RegExp(
  [...DIGITS_OF.keys(), ...EXTRA_DIGITS.keys(), '\\d+']
    .sort(longestFirst)
    .join('|'),
  'g',
);

const DAY = '(?:[0-2]?\\d|3[01])';
const YEAR = '(?:19|20)\\d\\d';

/** Numbers that say what they are: prices, ordinals, times and dates. */
const EXPLAINED = new RegExp(
  [
    '[$€£] ?\\d{1,6}(?:,\\d{3})?(?:\\.\\d\\d)?\\b',
    '\\b\\d{1,3}(?:st|nd|rd|th)\\b',
    `\\b\\d{1,2}(?::\\d\\d\\b|(?:[:.]?\\d\\d)? ?[ap]m\\b)`,
    `\\b${YEAR}[-/.]${DAY}[-/.]${DAY}\\b`,
    `\\b${DAY}[-/.]${DAY}[-/.]${YEAR}\\b`,
    `\\b${DAY}/${DAY}(?:/\\d\\d)?\\b`,
  ].join('|'),
  'g',
);

interface Numeral extends Stretch {
  word: string;
}

/** A run of letters counts only if it is numerals throughout, unlike "phone". */
function findNumerals(text: string): Numeral[] {
  return [...text.matchAll(/\d+|[a-z]+/g)].flatMap(({ 0: run, index }) => {
    const parts = [...run.matchAll(NUMERAL)];
    const neighbours = text.charAt(index - 1) + text.charAt(index + run.length);
    const isWord =
      /^[oli]+$/.test(run) && run !== 'o' && !/\d/.test(neighbours);
    if (isWord || parts.map(part => part[0]).join('') !== run) {
      return [];
    }
    return parts.map(({ 0: word, index: offset }) => {
      const start = index + offset;
      return { word, start, end: start + word.length };
    });
  });
}

/** "Double" and "forty" depend on the numeral straight after them. */
function digitsOf({ word, end }: Numeral, next?: Numeral): string {
  const nextWord = next && next.start <= end + 1 ? next.word : '';
  const extraDigits = EXTRA_DIGITS.get(word);
  if (extraDigits) {
    return (DIGITS_OF.get(nextWord) ?? nextWord).charAt(0).repeat(extraDigits);
  }
  const digits = DIGITS_OF.get(word) ?? word;
  const hasUnits = /^[1-9]$/.test(DIGITS_OF.get(nextWord) ?? '');
  return TENS.includes(word) && hasUnits ? digits.charAt(0) : digits;
}

/** Takes folded text. */
export function findDigitGroups(text: string): DigitGroup[] {
  const rest = text.replace(EXPLAINED, number => ';'.repeat(number.length));
  return findNumerals(rest).map((numeral, index, numerals) => ({
    start: numeral.start,
    end: numeral.end,
    digits: digitsOf(numeral, numerals[index + 1]),
    isDisguised: /[a-z]/.test(numeral.word),
  }));
}
