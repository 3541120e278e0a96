import {
  DIRECTIONS,
  formsOf,
  FULL_WORDS,
  NUMBER_WORDS,
  STREET_TYPES,
  TITLES,
  wordsOf,
} from './street-words';

/** A street's name with its abbreviations written out. */
export interface StreetName {
  words: string[];
  /** Without spaces, so that Green Spring is Greenspring. */
  key: string;
  /** The same, but with abbreviations left as they were written. */
  letters: string;
  /** What is left without types and directions: "joppa" of West Joppa Road. */
  proper: string[];
  properKey: string;
  /** The types and directions. */
  qualifiers: string[];
}

/** How closely a typed name fits a real one, from best to worst. */
export const LIKENESSES = ['same', 'typo', 'partial', 'partialTypo'] as const;
export type Likeness = (typeof LIKENESSES)[number];

/** Elm and Elk, or K and L, are different streets and not slips of a finger. */
const SHORTEST_NAME_WITH_TYPOS = 4;

const isQualifier = (word: string) =>
  STREET_TYPES.has(word) || DIRECTIONS.has(word);

function writeOut(word: string, next: string | undefined): string {
  const title = next && !isQualifier(next) ? TITLES.get(word) : undefined;
  return (
    title ??
    FULL_WORDS.get(word) ??
    word.replace(/^(\d+)(?:st|nd|rd|th|e|er|re|eme)$/, '$1')
  );
}

/** German joins the type to the name: Hauptstraße, Marktpl. */
function splitCompound(word: string): string[] {
  return word
    .replace(/(.{3})(?:strasse|str)$/, '$1 str')
    .replace(/(^|.{3})(?:platz|pl)$/, '$1 pl')
    .trim()
    .split(' ');
}

function nameOf(foldedWords: string[]): StreetName {
  const words = foldedWords
    .flatMap(splitCompound)
    .map((word, index, all) => writeOut(word, all[index + 1]));
  const plain = words.filter(word => !isQualifier(word));
  // North Avenue and Circle Road are named by their first word.
  const named = plain.length > 0;
  const proper = named ? plain : words.slice(0, 1);
  return {
    words,
    key: words.join(''),
    letters: foldedWords.join(''),
    proper,
    properKey: proper.join(''),
    qualifiers: named ? words.filter(isQualifier) : words.slice(1),
  };
}

export const streetName = (foldedWords: string[]) =>
  nameOf(foldedWords.map(word => NUMBER_WORDS.get(word) ?? word));

export const parseStreetName = (written: string) =>
  streetName(wordsOf(written));

/** From how a map writes a name to how else people type it. */
const OTHER_FORMS: [RegExp, string][] = [
  [/[äöü]/gi, '$&e'],
  [/^.*\bcounty (?:road |rd )?(?=\d)/i, 'County Road '],
  [/^\w+ (?:highway|hwy|route|rte) (?=\d)/i, 'Highway '],
  [/^\w+ (?:highway|hwy|route|rte) (?=\d)/i, 'Route '],
];

/** The forms of a real name to compare typing with. */
export function spellingsOf(written: string): StreetName[] {
  const forms = OTHER_FORMS.map(([pattern, form]) =>
    written.replace(pattern, form),
  );
  const names = [...new Set([written, ...forms])].map(parseStreetName);
  // A typo in Seven Mile Lane shows only while Seven is still a word.
  names.push(nameOf(wordsOf(written)));
  return [...new Map(names.map(name => [name.key, name])).values()];
}

/** Where one letter was dropped, added, changed or swapped; else -1. */
function placeOfTypo(typed: string, real: string): number {
  if (typed === real || Math.abs(typed.length - real.length) > 1) {
    return -1;
  }
  let place = 0;
  while (typed[place] === real[place]) {
    place += 1;
  }
  const restsAgree = (skipTyped: number, skipReal: number) =>
    typed.slice(place + skipTyped) === real.slice(place + skipReal);
  const swapped =
    typed[place] === real[place + 1] &&
    typed[place + 1] === real[place] &&
    restsAgree(2, 2);
  const oneSlip =
    restsAgree(0, 1) || restsAgree(1, 0) || restsAgree(1, 1) || swapped;
  return oneSlip ? place : -1;
}

function wordAt(words: string[], place: number): string {
  let end = 0;
  const found = words.find(word => (end += word.length) > place);
  return found ?? words[words.length - 1] ?? '';
}

const digitsOf = (text: string) => text.replace(/\D/g, '');

export function isOneTypoFrom(
  typed: string,
  real: StreetName,
  part: 'key' | 'properKey',
): boolean {
  const place = placeOfTypo(typed, real[part]);
  if (place < 0 || digitsOf(typed) !== digitsOf(real[part])) {
    return false;
  }
  // 100A Street runs beside 100 Street.
  if (/\d/.test(typed.charAt(place - 1))) {
    return false;
  }
  const word = wordAt(part === 'key' ? real.words : real.proper, place);
  return word === real.properKey
    ? word.length >= SHORTEST_NAME_WITH_TYPOS
    : word.length > 1;
}

function spellsOut(letters: string, [word, ...rest]: string[]): boolean {
  if (word === undefined) {
    return letters === '';
  }
  return formsOf(word).some(
    form =>
      letters.startsWith(form) && spellsOut(letters.slice(form.length), rest),
  );
}

/** "OakRd" hides an abbreviation, and "W ickfield" shows one that is not there. */
function hasMisplacedSpace(typed: StreetName, real: StreetName): boolean {
  return (
    typed.letters[0] === real.letters[0] && spellsOut(typed.letters, real.words)
  );
}

/** "Oak Rdd" or "9yh Street". "Oak Ct" is no slip for "Oak St": it means something. */
function hasTypoInAbbreviation(typed: StreetName, real: StreetName): boolean {
  const { words } = typed;
  if (words.length !== real.words.length) {
    return false;
  }
  const place = words.findIndex((word, index) => word !== real.words[index]);
  const slip = words[place] ?? '';
  const meant = real.words[place] ?? '';
  // With no other word to bear it out, Elk would pass for Lk, which is Lake.
  const isBorneOut = meant !== real.properKey || /^\d/.test(meant);
  return (
    isBorneOut &&
    words.every(
      (word, index) => index <= place || word === real.words[index],
    ) &&
    !FULL_WORDS.has(slip) &&
    digitsOf(slip) === digitsOf(meant) &&
    formsOf(meant).some(
      form => /\D{2}/.test(form) && placeOfTypo(slip, form) >= 0,
    )
  );
}

/**
 * Null when they are different streets. A partial name leaves out or reorders
 * types and directions, but never contradicts them.
 */
export function likeness(typed: StreetName, real: StreetName): Likeness | null {
  if (typed.key === real.key) {
    return 'same';
  }
  if (
    isOneTypoFrom(typed.key, real, 'key') ||
    hasMisplacedSpace(typed, real) ||
    hasTypoInAbbreviation(typed, real)
  ) {
    return 'typo';
  }
  if (!typed.qualifiers.every(word => real.qualifiers.includes(word))) {
    return null;
  }
  if (typed.properKey === real.properKey) {
    return 'partial';
  }
  return isOneTypoFrom(typed.properKey, real, 'properKey')
    ? 'partialTypo'
    : null;
}
