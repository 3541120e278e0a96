/** Part of a text. The end is not included. */
export interface Stretch {
  start: number;
  end: number;
}

// Accents, soft hyphens, zero-width characters and the frames of keycap emoji.
const ORNAMENTS = /[\u0300-\u036f\u20e3\u00ad\u200b-\u200f\u2060]|\ufe0f/g;
const DASHES = /[\u2010-\u2015\u2212\u30fc]/;
const DOTS = /[\u00b7\u3002\u30fb]/;
/** Arabic, Persian, Devanagari and Bengali. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function foldCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if (code < 0x80) {
    return character.toLowerCase();
  }
  const zero = ZEROS.find(first => code >= first && code <= first + 9);
  if (zero) {
    return String(code - zero);
  }
  return character
    .normalize('NFKD')
    .toLowerCase()
    .replace(ORNAMENTS, '')
    .replace(DASHES, '-')
    .replace(DOTS, '.');
}

/**
 * The text in plain lower case with single spaces, and where in the original
 * each of its positions lies.
 */
export function fold(text: string): { folded: string; offsets: number[] } {
  const units: string[] = [];
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const plain = /\s/.test(character) ? ' ' : foldCharacter(character);
    if (plain !== ' ' || units[units.length - 1] !== ' ') {
      for (const unit of plain.split('')) {
        units.push(unit);
        offsets.push(offset);
      }
    }
    offset += character.length;
  }
  return { folded: units.join(''), offsets: [...offsets, offset] };
}

/** How far a rule looks either way, which keeps the whole search linear. */
const CONTEXT_LENGTH = 100;

export const textBefore = (text: string, position: number) =>
  text.slice(Math.max(0, position - CONTEXT_LENGTH), position);

export const textAfter = (text: string, position: number) =>
  text.slice(position, position + CONTEXT_LENGTH);

/** A pattern for any one of some patterns that are separated by white space. */
export const anyOf = (patterns: string) =>
  `(?:${patterns.trim().split(/\s+/).join('|')})`;
