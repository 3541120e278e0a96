import { WHOLE_WORLD } from '#domain/bounds';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readTiger } from './tiger';

const HEADER = 'from;to;interpolation;street;city;state;postcode;geometry';
const ROW = '2;98;even;Peña St;Example;MA;02134;LINESTRING(-71 42,-71.1 42)';
const RANGE = {
  street: 'Peña St',
  first: 2,
  last: 98,
  step: 2,
  line: [
    { lat: 42, lng: -71 },
    { lat: 42, lng: -71.1 },
  ],
  postalCode: '02134',
};

const folder = mkdtempSync(join(tmpdir(), 'yard-sale-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function read(contents) {
  const file = join(folder, 'ranges.csv');
  writeFileSync(file, contents);
  const ranges = [];
  const addRange = (street, range) => ranges.push({ street, ...range });
  await readTiger(file, WHOLE_WORLD, { addRange }, () => {});
  return ranges;
}

test.each([
  ['nothing odd', text => text],
  ['a byte order mark', text => `\ufeff${text}`],
  ['mixed line ends', text => text.replace('\n', '\r\n')],
  ['blank rows', text => text.replace('\n', '\n  \n;;;;;;;\n\n')],
  ['a header in capitals', text => text.replace(HEADER, HEADER.toUpperCase())],
  ['spaces around values', text => text.replaceAll(';', ' ; ')],
  ['tabs', text => text.replaceAll(';', '\t')],
  ['no leading zeros', text => text.replaceAll('02134', '2134')],
])('a file with %s gives the same ranges', async (_, change) => {
  const contents = change(`${HEADER}\n${ROW}\n${ROW}\n`);
  expect(await read(contents)).toEqual([RANGE, RANGE]);
});

test.each([
  ['from', ROW.replace('2', '')],
  ['to', ROW.replace('98', '1.000')],
  ['interpolation', ROW.replace('even', 'N/A')],
  ['geometry', ROW.slice(0, -3)],
])('a bad "%s" amid good rows is named', async (column, row) => {
  await expect(read([HEADER, ROW, row, ROW, ROW].join('\n'))).rejects.toThrow(
    `line 3, in the column "${column}"`,
  );
});
