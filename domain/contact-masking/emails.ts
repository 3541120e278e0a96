import { anyOf, textAfter, textBefore, type Stretch } from './fold';

const bracketed = (word: string) => ` ?[-_*([{<] ?${word} ?[-_*)\\]}>] ?`;

const LETTER = 'a-z\\u00df-\\u052f';
const AT = new RegExp(`${bracketed('(?:at|@)')}| ?@ ?| at | on `, 'g');
const WORDED_DOT = `(?:${bracketed('(?:d[o0]t|\\.)')}| (?:d[o0]t|period) )`;
const DOT = `(?:${WORDED_DOT}| \\. ?|\\.|(?:[.,] ?| dot| )(?=com\\b)|\\. (?=net\\b|org\\b))`;
const LABEL = `[${LETTER}\\d][${LETTER}\\d-]*`;
const ENDING = anyOf(`com net org edu gov info biz io co me us uk ca au nz ie de
  fr es nl mx app dev xyz email`);
const PROVIDER = anyOf(`g[-\\s]?mail googlemail yahoo ymail hot\\s?mail outlook
  icloud aol proton(?:mail)? gmx fastmail`);

const NAME_PART = `[${LETTER}\\d][${LETTER}\\d_%+'-]*`;
const NAME = new RegExp(
  `${NAME_PART}(?:(?:${WORDED_DOT}| \\. |\\.| (?:underscore|dash) )${NAME_PART}){0,5}$`,
);

/** From the surest to the loosest. */
const DOMAINS = [
  `${LABEL}(?:\\.${LABEL})*\\.[${LETTER}]{2,}(?:${WORDED_DOT}${ENDING}\\b)?`,
  `${LABEL}(?:${DOT}${LABEL}){0,3}${DOT}${ENDING}\\b`,
  `${PROVIDER}(?:${DOT}?${ENDING})?\\b`,
].map(pattern => new RegExp(`^${pattern}`));

const KNOWN_ENDING = new RegExp(`(?:\\b|_|dot)${ENDING}$`);
const KNOWN_PROVIDER = new RegExp(`^${PROVIDER}`);
const HANDLE = /[a-z]\d|[a-z][._+][a-z\d]|\b(?:dot|underscore)\b/;

/** What comes before "at" in an ordinary sentence. */
const PROSE = new RegExp(
  `^${anyOf(`[\\d.]+ me us you u him her them it its it's i'?m we'?re this that
    these those one ones is are was were am be been there here up out over
    look looking meet see pickup open starts? only and or also just more`)}$`,
);
const SHOP_TALK = new RegExp(
  `\\b${anyOf(`saw seen found bought buy got cheap(?:er)? sells? sold selling
    listed listing posted retails? costs? priced? prices new same available sale
    online manuals? specs reviews? photos? pics pictures details info parts
    order(?:ed)? check works? worked`)}\\b`,
);
const MAIL_TALK = new RegExp(
  `\\b${anyOf(`e-?mail mail write reach contact send message msg address paypal
    zelle venmo e-?transfer`)}\\b`,
);

/** Each has the part to mask as its one group, at its end. */
const OTHER_FORMS = [
  // My gmail is kim88
  `\\b${PROVIDER}(?: address| name)?(?: is|:) ([a-z]{1,30}[._]?[a-z]{0,30}\\d{1,6})\\b(?![.@]\\w)`,
  // k i m @ e x a m p l e . o r g
  '\\b((?:[\\w.] ){3,40}@(?: [a-z.]){5,40})\\b',
].map(pattern => new RegExp(pattern, 'g'));

interface Candidate {
  lead: string;
  name: string;
  at: string;
  domain: string;
}

function isEmail({ lead, name, at, domain }: Candidate): boolean {
  const isProse = PROSE.test(name);
  const hasKnownEnding = KNOWN_ENDING.test(domain);
  const isProvider = KNOWN_PROVIDER.test(domain);
  // Outlook is also the name of many a street.
  if (at === ' on ' || at + domain === ' at outlook') {
    return (
      isProvider && !isProse && (HANDLE.test(name) || MAIL_TALK.test(lead))
    );
  }
  if (!/^ (?:at |@ ?)$/.test(at)) {
    return hasKnownEnding || isProvider || !(isProse || /^\d/.test(domain));
  }

  // A free-standing "at" may just as well say where something is sold.
  if (isProse || !(hasKnownEnding || isProvider)) {
    return false;
  }
  if (isProvider || HANDLE.test(name)) {
    return true;
  }
  if (MAIL_TALK.test(lead)) {
    return !SHOP_TALK.test(name);
  }
  const isDisguised = at.includes('@') || /[^\w.-]/.test(domain);
  const clause = lead.replace(/^.*[.,:?!] /, '');
  return (isDisguised || clause === '') && !SHOP_TALK.test(clause + name);
}

function findAroundAt(text: string): Stretch[] {
  return [...text.matchAll(AT)].flatMap(({ 0: at, index }) => {
    const after = textAfter(text, index + at.length);
    const domain = DOMAINS.map(shape => shape.exec(after)?.[0]).find(Boolean);
    const name = domain && NAME.exec(textBefore(text, index))?.[0];
    if (!domain || !name) {
      return [];
    }
    const start = index - name.length;
    return isEmail({ lead: textBefore(text, start), name, at, domain })
      ? [{ start, end: index + at.length + domain.length }]
      : [];
  });
}

function findOtherForms(text: string): Stretch[] {
  const matches = OTHER_FORMS.flatMap(form => [...text.matchAll(form)]);
  return matches.map(({ 0: whole, 1: contact = '', index }) => {
    const end = index + whole.length;
    return { start: end - contact.length, end };
  });
}

/** Takes folded text. */
export const findEmails = (text: string): Stretch[] =>
  [...findAroundAt(text), ...findOtherForms(text)].sort(
    (a, b) => a.start - b.start,
  );
