/** Maps every spelling of a word to the first one of its entry. */
function spellings(entries: string): Map<string, string> {
  return new Map(
    entries.split(',').flatMap(entry => {
      const [full = '', ...others] = entry.trim().split(' ');
      return [full, ...others].map(spelling => [spelling, full] as const);
    }),
  );
}

/** Words that tell Oak Court from Oak Road, and that people often leave out. */
export const STREET_TYPES = spellings(`
  alley aly, avenue ave av aven, boulevard blvd boul bd blv, bypass byp,
  circle cir circ crcl, close, court ct crt, crescent cres, drive dr drv,
  expressway expy, extension ext, freeway fwy, highway hwy, lane ln, loop,
  parkway pkwy pky, pike, place pl, plaza plz, road rd, route rte rt,
  square sq, street st str strasse rue, terrace ter terr, trail trl tr,
  turnpike tpke, way wy, chemin ch, impasse imp, allee, rang`);

export const DIRECTIONS = spellings(`
  north n nord, south s sud, east e est, west w ouest o,
  northeast ne, northwest nw, southeast se, southwest sw`);

/** Words that end some names (Deer Run) and are part of others (Deer Run Road). */
export const NAME_ENDINGS = spellings(`
  bay, beach bch, bend bnd, bluff blf, branch br, bridge brg, brook brk,
  canyon cyn, causeway cswy, center ctr centre, chase, cliff clf, club clb,
  commons cmns, connector conn, corner cor, course crse, cove cv, creek crk,
  crest crst, crossing xing, cutoff, estates ests, falls fls, field fld,
  fields flds, forest frst, forge frg, fork frk, garden gdn, gardens gdns,
  garth, gate, gateway gtwy, glen gln, green grn, grove grv,
  harbor hbr harbour, haven hvn, heights hts, hill hl, hills hls, hollow holw,
  junction jct, knoll knl, knolls knls, lake lk, lakes lks, landing lndg,
  manor mnr, meadow mdw, meadows mdws, mews, mill ml, mills mls, mountain mtn,
  orchard orch, park pk, pass, path, point pt, ranch rnch, ridge rdg,
  river riv, row, run, shore shr, shores shrs, spring spg, springs spgs, spur,
  station sta, summit smt, trace trce, valley vly, view vw, village vlg,
  vista vis, walk, woods wds`);

const OTHER_WORDS = spellings(`
  and &, county co cnty, fort ft, junior jr, mount mt, sainte ste,
  saint sankt, doctor doktor`);

/** From every spelling above to the word written out. */
export const FULL_WORDS = new Map([
  ...STREET_TYPES,
  ...DIRECTIONS,
  ...NAME_ENDINGS,
  ...OTHER_WORDS,
]);

export const NUMBER_WORDS = spellings(`
  1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth,
  9 ninth, 10 tenth, 11 eleventh, 12 twelfth, 1 one, 2 two, 3 three, 4 four,
  5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten`);

/** What "St" and "Dr" mean when a name follows them. */
export const TITLES = new Map([
  ['st', 'saint'],
  ['dr', 'doctor'],
]);

const FORMS = new Map<string, string[]>();
for (const [form, full] of [...FULL_WORDS, ...TITLES]) {
  FORMS.set(full, [...(FORMS.get(full) ?? []), form]);
}

const NUMBER_ENDINGS = ['', 'st', 'nd', 'rd', 'th'];

/** The ways to type a word that has been written out. */
export function formsOf(word: string): string[] {
  return /^\d+$/.test(word)
    ? NUMBER_ENDINGS.map(ending => word + ending)
    : (FORMS.get(word) ?? [word]);
}

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
};

/** Lower case, with no accents or apostrophes and one kind of dash and slash. */
export function foldAddress(text: string): string {
  return text
    .replace(/['`´‘’ʼ]/g, '')
    .replace(/½/g, ' 1/2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060]/g, '')
    .replace(/[ßæœøłđ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\u2044/g, '/');
}

const WORD = /&|[a-z\d\u00c0-\u1fff\u3040-\ud7a3]+/g;

export function wordsOf(text: string): string[] {
  return foldAddress(text).match(WORD) ?? [];
}
