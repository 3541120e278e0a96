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

export const OTHER_WORDS = spellings(`
  and &, bend bnd, branch br, bridge brg, brook brk, center ctr centre,
  county co cnty, cove cv, creek crk, crossing xing, estates ests, fort ft,
  gardens gdns, glen gln, grove grv, harbor hbr harbour, heights hts, hill hl,
  hills hls, hollow holw, junction jct, junior jr, lake lk, landing lndg,
  manor mnr, meadow mdw, meadows mdws, mount mt, mountain mtn, park pk,
  point pt, ridge rdg, sainte ste, saint sankt, spring spg, springs spgs,
  station sta, trace trce, valley vly, view vw, village vlg, doctor doktor`);

export const NUMBER_WORDS = spellings(`
  1 first, 2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth,
  9 ninth, 10 tenth, 11 eleventh, 12 twelfth, 1 one, 2 two, 3 three, 4 four,
  5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten`);

/** What "St" and "Dr" mean when a name follows them. */
export const TITLES = new Map([
  ['st', 'saint'],
  ['dr', 'doctor'],
]);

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
