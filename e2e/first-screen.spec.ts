import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { sumBy } from 'es-toolkit';
import { postSaleAt } from './support/map';
import { expect, test } from './support/test';

const built = file => readFileSync(`dist/web/${file}`);

for (const screen of ['Map', 'SaleDetail']) {
  test(`${screen} needs at most 500 KB of compressed script`, () => {
    const manifest = JSON.parse(built('.vite/manifest.json').toString());
    const needed = new Set([
      'index.html',
      `../src/screens/${screen}/${screen}.tsx`,
    ]);
    for (const chunk of needed) {
      manifest[chunk].imports?.forEach(imported => needed.add(imported));
    }
    const bytes = sumBy(
      [...needed],
      chunk => gzipSync(built(manifest[chunk].file)).length,
    );
    expect(bytes).toBeLessThanOrEqual(500_000);
  });
}

test("a shared link's text does not wait for the map's code", async ({
  server,
  openApp,
}) => {
  const sale = await postSaleAt(await server.register(), 900, 0, {
    pricingNotes: 'Cash only',
  });
  const page = await openApp({ path: 'about:blank' });
  const mapCode = new Promise(resolve =>
    page.route('**/BrowserMap*.js', resolve),
  );

  await page.goto(`/sale/${sale.id}`, { waitUntil: 'commit' });
  await expect(page.getByText('Cash only')).toBeVisible();

  await (await mapCode).continue();
  await expect(
    page.getByRole('region', { name: 'Map of the approximate area' }),
  ).toBeVisible();
});

test('a link that was cut short leads on to the Map', async ({ openApp }) => {
  const page = await openApp({ path: '/sale/3f2a9' });
  await expect(page.getByText('No longer available')).toBeVisible();
  await page.getByRole('button', { name: 'See sales nearby' }).click();
  await expect(page).toHaveURL('/map');
});

test('script is sent as the build compressed it', async ({
  server,
  request,
}) => {
  const { file } = JSON.parse(built('.vite/manifest.json').toString())[
    'index.html'
  ];
  const fetchWith = encoding =>
    request.get(`${server.url}/${file}`, {
      headers: { 'accept-encoding': encoding },
    });

  const response = await fetchWith('gzip, br');
  expect(response.headers()).toMatchObject({
    'content-length': String(built(`${file}.br`).length),
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await response.body()).equals(built(file))).toBe(true);
  expect((await fetchWith('gzip')).headers()['content-encoding']).toBe('gzip');
});
