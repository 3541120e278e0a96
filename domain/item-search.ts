import { uniq, without } from 'es-toolkit';
import { wordsOf } from './street-words';

/** What was typed in the search box, in the form that titles are matched in. */
export interface SearchPhrase {
  /** The stems of all words but the last. A title has each of them. */
  stems: string[];
  /** A title has its `stem` too, or else a word that begins with `start`. */
  last: { start: string; stem: string };
}

/**
 * Applied in turn, they bring a singular and its plural to the same stem,
 * which need not be a word: "lens" and "lenses" both give "len".
 */
const PLURAL_S = /([a-z]{2}[a-rt-z]|[a-z][b-df-hj-np-rtv-z]|\d)s$/;
const STEMMING: [ending: RegExp, replacement: string][] = [
  [/(shel|scar|hal|cal|wol|lea|loa|^el)ves$/, '$1f'],
  [/(kni|wi)ves$/, '$1fe'],
  [/^mice$/, 'mouse'],
  [/^geese$/, 'goose'],
  [/^feet$/, 'foot'],
  [/^teeth$/, 'tooth'],
  [PLURAL_S, '$1'],
  [/(.[sxzo]|[cs]h)e$/, '$1'],
  [PLURAL_S, '$1'],
  [/(..)ie$/, '$1y'],
  [/children$/, 'child'],
  [/men$/, 'man'],
];

function stemOf(word: string): string {
  return STEMMING.reduce((stem, rule) => stem.replace(...rule), word);
}

const SIGN = /([%_])/;

/** Punctuation only parts words, but `%` and `_` are searched for like words. */
function searchWordsOf(text: string): string[] {
  return text
    .replace(/&/g, ' and ')
    .split(SIGN)
    .flatMap(part => (SIGN.test(part) ? [part] : wordsOf(part)));
}

/** The second halves of goods that are written both as one word and as two. */
const COMPOUND_ENDS =
  `bag barrow basket bed bench bike board book box case chair coat house
  maker mower pack saw seat shelf shelves stand stool washer`.split(/\s+/);
const COMPOUND = new RegExp(
  `([a-z]{3}) ?((?:${COMPOUND_ENDS.join('|')})(?:e?s)?)\\b`,
  'gi',
);

/**
 * Every word and stem that finds a title. "T-shirt" is also "tshirt", "G.I."
 * "gi", "High chair" "highchair", and "Highchair" "high chair".
 */
export function keywordsOf(title: string): string[] {
  const joined = title.replace(/-/g, '').replace(/\b([a-z])\./gi, '$1');
  const compounds = ['$1$2', '$1 $2'].map(form =>
    title.replace(COMPOUND, form),
  );
  const words = searchWordsOf([title, joined, ...compounds].join(' '));
  return uniq(words.flatMap(word => [word, stemOf(word)]));
}

/** Null when the text holds nothing that a title could be found by. */
export function parseSearch(typed: string): SearchPhrase | null {
  const words = searchWordsOf(typed);
  const start = words.pop();
  if (!start) {
    return null;
  }
  return {
    // A title may as well join its words with a comma, a plus or "with".
    stems: uniq(without(words, 'and').map(stemOf)),
    last: { start, stem: stemOf(start) },
  };
}
