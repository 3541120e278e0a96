import fc from 'fast-check';

const NO_ID = '00000000-0000-0000-0000-000000000000';

const cursorOf = text => Buffer.from(text).toString('base64url');

const TEXTS = [
  '',
  '   ',
  '\u0000',
  'one\u0000two three',
  'lone \ud800 half \udfff',
  '\u202Eback to front',
  'İß𝕏👨‍👩‍👧‍👦'.repeat(9),
  'ﷺ'.repeat(40),
  `e${'\u0301'.repeat(300)} and more`,
  `%_\\'"?; -- $1 ??`,
  '.*+(([{',
  '__proto__',
  'constructor',
  'a'.repeat(80),
  '1 '.repeat(250),
  'a'.repeat(6000),
  'one\u0000@example.com',
];

const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e21, -1e308, 5e-324];
const NUMBER_TEXTS = ['NaN', 'Infinity', '-0', '1e999', '0x10', '9'.repeat(40)];
const DEGREES = [90, -90, 89.9999999, 180, -180, 179.9999999];
const POINTS = ['90,180', '-90,-180', '0,0', '1e-320,0'];

const TIMES = [
  '0000-01-01T00:00',
  '2000-01-01T00:00:00+23:59',
  '2027-02-30T08:00',
  '2027-11-07T01:30',
  '2027-05-22T12:59:59.999999999999Z',
  '2999-12-31T23:59:59-23:59',
];

const IDS = [
  NO_ID,
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  'f'.repeat(32),
  `/media/${'0'.repeat(32)}/full.jpg`,
];

const CURSORS = [
  `${2 ** 53 - 1} ${NO_ID}`,
  `-${2 ** 53 - 1} ${NO_ID}`,
  `1e400 ${NO_ID}`,
  `1.5 ${NO_ID}`,
  '1 \u0000',
].map(cursorOf);

const SHAPES = [null, true, [], {}, [[[]]], [null], { length: 2 ** 32 }];

/** Values that have broken parsers, drivers and arithmetic before. */
export const ODD_VALUES = [
  ...[TEXTS, NUMBERS, NUMBER_TEXTS, DEGREES, POINTS].flat(),
  ...[TIMES, IDS, CURSORS].flat(),
  ...SHAPES,
];

export const anyOddValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(undefined, ...ODD_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.double({ min: -200, max: 200 }),
  fc.jsonValue(),
);

/** Whole bodies and frames that are not the JSON object expected. */
export const ODD_MESSAGES = [
  '',
  'null',
  '7',
  '"text"',
  '[]',
  '{"type":',
  '{"type":{"toString":1}}',
  '{"__proto__":{"role":"admin"}}',
  `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
  `${'{"id":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  Buffer.from([0xff, 0xfe, 0x00, 0x7b]),
];
