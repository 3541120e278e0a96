import { isOneTypoFrom, streetName, type StreetName } from './street-name';
import { parseHouseNumber } from './street-number';
import {
  DIRECTIONS,
  foldAddress,
  NAME_ENDINGS,
  STREET_TYPES,
  wordsOf,
} from './street-words';

/** One way to understand a typed street line. */
export interface StreetReading {
  /** As `parseHouseNumber` spells it: "12", "12b", "37-12". */
  number: string | null;
  name: StreetName;
  ending: Ending;
}

/**
 * Whether last words were dropped as a town, a state or a unit: none were, they
 * look like one, or it is a guess that only the very same name can bear out.
 */
export type Ending = 'whole' | 'likely' | 'guessed';

interface Parts {
  number: string | null;
  words: string[];
}

const UNIT_WORD =
  'apt|apartment|appt?|unit|suite|ste|floor|bldg|building|lot|room|rm|whg|wohnung';
const UNIT = new RegExp(
  `\\b(?:${UNIT_WORD})(?:[ .#]*\\d+[a-z]?|[ .#]+[a-z](?:-?\\d+)?)\\b(?: ?-)?`,
  'g',
);
const HASH_UNIT = /# ?[a-z\d]+(?: ?-)?/g;
const NUMBER_WORD = /\b(?:no|nr|number)\.? ?(?=\d)/g;

/** In County Road 40, the 40 is not a unit. */
const NUMBERED_ROAD = /^(?:co|county|state|us|farm|highway|hwy|route|rte?)$/;

/** Enough for any real address; a line of nothing but numbers has hundreds. */
const MAX_READINGS = 16;

const DIGITS = '\\d+(?: ?[-/] ?\\d+)?';
const JOINED = `${DIGITS}(?: 1/2| ?(?:bis|ter)|-?[a-z])?`;
const SPACED = `${DIGITS} [a-z]`;

/** "12 B Rider Avenue" may be number 12 or 12B, so both are tried. */
const NUMBER_FIRST = [JOINED, SPACED].map(
  number => new RegExp(`^[ ,#]*(${number})\\b[ ,]*(.+)`),
);
const NUMBER_LATER = [SPACED, JOINED].map(
  number => new RegExp(`(${number})\\b`, 'g'),
);

function withoutUnits(line: string): string {
  const plain = line.replace(UNIT, ',').replace(NUMBER_WORD, '');
  const withoutHash = plain.replace(HASH_UNIT, ',');
  // In "#12 Main Street" the only number is the house's.
  return /\d/.test(withoutHash) ? withoutHash : plain;
}

const wordsBeforeComma = (text: string) =>
  wordsOf(text.split(',').find(part => wordsOf(part).length > 0) ?? '');

/** "Hauptstraße 12", and "Straße des 17. Juni 135" by its last number first. */
function numberAfterName(line: string): Parts[] {
  return NUMBER_LATER.flatMap(pattern =>
    Array.from(line.matchAll(pattern), match => ({
      number: parseHouseNumber(match[0]),
      before: line.slice(0, match.index),
    }))
      .filter(({ before }) => !/[^ ,] *, *[^ ,]/.test(before))
      .map(({ number, before }) => ({ number, words: wordsOf(before) }))
      .reverse(),
  );
}

function splitNumber(line: string): Parts[] {
  const numberFirst = NUMBER_FIRST.flatMap(pattern => {
    const [, number, rest] = pattern.exec(line) ?? [];
    return number && rest
      ? [{ number: parseHouseNumber(number), words: wordsBeforeComma(rest) }]
      : [];
  });
  // "7 Mile Lane" and "County Road 40" may have no house number at all.
  const nameAlone = { number: null, words: wordsBeforeComma(line) };
  return numberFirst.length > 0
    ? [...numberFirst, nameAlone]
    : [nameAlone, ...numberAfterName(line)];
}

/** Null if the street's name cannot end before `cut`. */
function endingAt(
  words: string[],
  cut: number,
  towns: string[],
): Ending | null {
  const rest = words.slice(cut);
  const tail = `${rest.join(' ')} `;
  const town = towns.find(name => tail.startsWith(`${name} `));
  if (town) {
    // Connecticut and Wyoming are spelled like Court and Way.
    const [next = ''] = wordsOf(tail.slice(town.length));
    const isState = next === 'ct' || next === 'wy';
    return STREET_TYPES.has(next) && !isState ? null : 'likely';
  }
  const [first = ''] = rest;
  // Oak Road North and Oak Road Spur are not Oak Road.
  const continuesName = DIRECTIONS.has(first) || NAME_ENDINGS.has(first);
  if (continuesName || rest.some(word => STREET_TYPES.has(word))) {
    return null;
  }
  if (/^\d{1,4}$/.test(first)) {
    return words.some(word => NUMBERED_ROAD.test(word)) ? null : 'guessed';
  }
  const [last = ''] = words
    .slice(1, cut)
    .filter(word => !DIRECTIONS.has(word))
    .slice(-1);
  return STREET_TYPES.has(last) ? 'likely' : 'guessed';
}

function withoutTail(
  { number, words }: Parts,
  towns: string[],
): StreetReading[] {
  return words
    .flatMap((_word, cut) => {
      const ending = cut > 0 ? endingAt(words, cut, towns) : null;
      return ending
        ? [{ number, name: streetName(words.slice(0, cut)), ending }]
        : [];
    })
    .reverse();
}

/**
 * Every plausible reading of a typed street line, likeliest first; only a map
 * can choose among them. Knowing the `towns` nearby helps to drop one that
 * trails the street without a comma.
 */
export function readStreet(
  typed: string,
  towns: readonly string[] = [],
): StreetReading[] {
  const line = foldAddress(typed)
    .replace(/\s+/g, ' ')
    .replace(/(\d)([a-z]{4})/g, '$1 $2');
  const splits = splitNumber(withoutUnits(line)).filter(
    ({ words }) => words.length > 0,
  );
  const townNames = towns.map(town => wordsOf(town).join(' '));
  const whole = splits.map(({ number, words }): StreetReading => ({
    number,
    name: streetName(words),
    ending: 'whole',
  }));
  const cutShort = splits.flatMap(parts => withoutTail(parts, townNames));
  return [...whole, ...cutShort].slice(0, MAX_READINGS);
}

/** The line without its unit or a town after a comma, for a stricter geocoder. */
export function plainStreet(typed: string): string {
  const parts = withoutUnits(typed.toLowerCase()).split(',');
  const last = parts.findIndex(part => /[a-z]{2}/.test(part));
  const number = parts[last + 1]?.match(/^ *\d{1,4}[a-z]? *$/) ?? [];
  return [...parts.slice(0, last + 1), ...number]
    .join(' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** Room for "6707 on North Baythorne" and "Baythorne Road, number 6707". */
const WORDS_BETWEEN_NUMBER_AND_NAME = 2;
const PRICE = /[$£]\d+|\b\d{1,6} ?[€¢]/g;

/** Where the name that begins at `start` ends, or -1 if none begins there. */
function endOfName(words: string[], start: number, name: StreetName): number {
  let written = '';
  for (const [offset, word] of words.slice(start).entries()) {
    if (offset === 0 || !name.qualifiers.includes(word)) {
      written += word;
    }
    if (
      written === name.properKey ||
      isOneTypoFrom(written, name, 'properKey')
    ) {
      return start + offset + 1;
    }
    if (written.length > name.properKey.length) {
      break;
    }
  }
  return -1;
}

function mentions(words: string[], { number, name }: StreetReading): boolean {
  const digits: string[] = number?.match(/\d+/g) ?? [];
  const isNumber = (word: string) =>
    digits.includes(word.replace(/[a-z]$/, ''));
  const reach = WORDS_BETWEEN_NUMBER_AND_NAME + 1;
  return words.some((_word, start) => {
    const end = endOfName(words, start, name);
    if (end < 0) {
      return false;
    }
    const before = words.slice(Math.max(0, start - reach), start);
    return [...before, ...words.slice(end, end + reach)].some(isNumber);
  });
}

/** Whether `text` gives away the house number and street of `street`. */
export function mentionsAddress(text: string, street: string): boolean {
  const spaced = foldAddress(text)
    .replace(PRICE, ' price ')
    .replace(/(\d)([a-z]{3})/g, '$1 $2')
    .replace(/([a-z]{2})(\d)/g, '$1 $2');
  const { words } = streetName(wordsOf(spaced));
  return readStreet(street).some(reading => mentions(words, reading));
}
