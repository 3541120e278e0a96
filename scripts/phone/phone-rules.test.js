import { expect, test } from 'vitest';
import { faultsOf } from './phone-rules.js';

test.each([
  ['node_modules/maplibre-gl/dist/maplibre-gl.js', ''],
  ['src/services/share.service.web.ts', ''],
  ['src/a.tsx', 'export const title = <Text>{document.title}</Text>;'],
  ['domain/a.ts', 'new Intl.PluralRules();'],
  ['domain/a.ts', 'const { Segmenter } = Intl;'],
  ['domain/a.ts', 'new Intl.DateTimeFormat().formatToParts();'],
])('%s with "%s" is at fault', async (path, code) => {
  expect(await faultsOf(path, code)).toEqual([
    expect.stringMatching(/A phone lacks|browsers only/),
  ]);
});

test("a local name that a browser also uses is nobody's fault", async () => {
  const code = 'export const townOf = (location: Place) => location.town;';
  expect(await faultsOf('src/a.ts', code)).toEqual([]);
});
