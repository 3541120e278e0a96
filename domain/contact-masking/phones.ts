import { findDigitGroups, type DigitGroup } from './digit-groups';
import { anyOf, textAfter, textBefore, type Stretch } from './fold';

const MIN_DIGITS = 7;
const MAX_DIGITS = 17;

/** What may stand between the groups of one number. */
const JOINT =
  /^(?:[^a-z\d;:?!&=%$•"'#]{0,4}|#|,? (?:dash|dot|(?:and )?then) )$/;
/** A joint at which one number may also end and another begin. */
const LOOSE_JOINT = /[ ,/]/;

const NUMBER = anyOf('number num\\.? no\\.? # code id');
const CALL_WORD = anyOf(`call text txt ph tel landline sms whats\\s?app zelle
  venmo reach (?:my|his|her|our)\\s(?:number|num|no|#)`);
/** These are also things for sale, as in "ring sizes" or "phone cases". */
const CALL_OR_GOODS = anyOf('ring dial phone cell mobile signal contact');
const CALL_TALK = new RegExp(
  `\\b${CALL_WORD}(?:me)?(?![a-z])[^\\d.?!]{0,20}\\.? ?$|` +
    `\\b${CALL_OR_GOODS}(?:[-:,( ]|${NUMBER}|me|us|at|on|is){0,8}$`,
);
/** Everyday words, as in "thanks a lot", are labels only before "number". */
const LABEL = new RegExp(
  `\\b${anyOf(`serial s/?n model part p/n isbn(?:-?1[03])? upc ean sku asin vin
    imei barcode order tracking invoice receipt confirmation ref(?:\\.|erence)?
    catalog(?:ue)? patent permit zip (?:item|lot|article)\\s?${NUMBER}`)}` +
    `(?:[ :]|${NUMBER}|is|was|reads|says){0,8}$`,
);
const UNIT = new RegExp(
  `^ ?${anyOf(`cm mm km ft feet inch(?:es)? lbs? kg oz miles watts? rpm btu
    dollars bucks usd euros? obo pieces?`)}\\b`,
);

/** A price or a size such as 12.50, unlike a number with dots throughout. */
const DECIMAL = /(?:^|[ ,])\d+\.\d\d?(?:[ ,]|$)/;

const digitsIn = (groups: DigitGroup[]) =>
  groups.map(group => group.digits).join('');

/** Such as `3-3-4`. */
const shapeOf = (groups: DigitGroup[]) =>
  groups.map(group => group.digits.length).join('-');

/** Round prices, years, or sizes that count upwards. */
function isList(groups: DigitGroup[]): boolean {
  const each = (pattern: RegExp) =>
    groups.every(group => pattern.test(group.digits));
  const values = groups.map(group => Number(group.digits));
  const rises =
    values.every((value, index) => value >= (values[index - 1] ?? 0)) &&
    new Set(values).size > values.length / 2;
  return (
    groups.length > 1 &&
    (each(/^[1-9]\d{0,2}(?:0|25|75|99)$/) ||
      each(/^(?:19|20)\d\d$/) ||
      (rises && each(/^[1-9]?\d$/)))
  );
}

/** Whether the digits are laid out as only a phone number is. */
function hasPhoneShape(groups: DigitGroup[], written: string): boolean {
  const digits = digitsIn(groups);
  const shape = shapeOf(groups);
  const isDisguised =
    groups.some(group => group.isDisguised) || /^[1-]+$/.test(shape);

  if (digits.length === MIN_DIGITS) {
    return isDisguised || (shape === '3-4' && /[-.]| 0/.test(written));
  }
  if (/^(?:00|011)[1-9]\d{7,}$|^0[1-9]\d{8,10}$/.test(digits)) {
    return isDisguised || !/^1-|-1-1/.test(shape);
  }
  if (shape === '3-3-4' || shape === '10') {
    return true;
  }
  return (
    /^1?[2-9]\d{9}$/.test(digits) &&
    (isDisguised || /^(?:1-)?(?:1[01]|3-7|6-4|(?:3-|1-1-1-){2}.*)$/.test(shape))
  );
}

function isPhone(text: string, groups: DigitGroup[], at: Stretch): boolean {
  const { length } = digitsIn(groups);
  if (length < MIN_DIGITS || length > MAX_DIGITS) {
    return false;
  }
  const written = text.slice(at.start, at.end);
  if (/^(?:1.)?\d{3}(?:[-.]|\) ?)\d{3}[-.]\d{4}$/.test(written)) {
    return true;
  }
  if (
    isList(groups) ||
    DECIMAL.test(written) ||
    UNIT.test(textAfter(text, at.end))
  ) {
    return false;
  }
  const before = textBefore(text, at.start);
  const couldBeHours = /^\d{1,4} ?- ?\d{1,2}(?:[03]0)?(?:[ ,]|$)/.test(written);
  return (
    hasPhoneShape(groups, written) ||
    (/\+ ?\(?$/.test(before) && length > MIN_DIGITS && !couldBeHours) ||
    (CALL_TALK.test(before) && !couldBeHours)
  );
}

/** Groups that follow one another with nothing but joints in between. */
function findChains(text: string): DigitGroup[][] {
  const chains: DigitGroup[][] = [];
  let chain: DigitGroup[] = [];
  let end = 0;
  for (const group of findDigitGroups(text)) {
    if (chain.length === 0 || !JOINT.test(text.slice(end, group.start))) {
      chain = [];
      chains.push(chain);
    }
    chain.push(group);
    end = group.end;
  }
  return chains;
}

function canSplit(text: string, left?: DigitGroup, right?: DigitGroup) {
  return !left || !right || LOOSE_JOINT.test(text.slice(left.end, right.start));
}

function longestPhoneFrom(text: string, chain: DigitGroup[], from: number) {
  const first = chain[from];
  if (!first || !canSplit(text, chain[from - 1], first)) {
    return null;
  }
  for (let to = from + MAX_DIGITS; to > from; to--) {
    const last = chain[to - 1];
    if (last && canSplit(text, last, chain[to])) {
      const stretch = { start: first.start, end: last.end };
      if (isPhone(text, chain.slice(from, to), stretch)) {
        return stretch;
      }
    }
  }
  return null;
}

/** Takes in the plus or the bracket that opens a number. */
function withOpening(text: string, { start, end }: Stretch): Stretch {
  const closesBracket = /^[^(]*\)/.test(text.slice(start, end));
  const opening = closesBracket ? /[+(]{0,2}$/ : /\+?$/;
  const length = opening.exec(textBefore(text, start))?.[0].length ?? 0;
  return { start: start - length, end };
}

/** Takes folded text. */
export function findPhones(text: string): Stretch[] {
  const isLabelled = ([first]: DigitGroup[]) =>
    first && LABEL.test(textBefore(text, first.start));

  return findChains(text)
    .filter(chain => !isLabelled(chain))
    .flatMap(chain =>
      chain.flatMap((_, from) => longestPhoneFrom(text, chain, from) ?? []),
    )
    .map(phone => withOpening(text, phone));
}
