import { HOUR_MS } from '#domain/units';
import { keyBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { changeSale, morningOf, postSale } from '../../testing/sales';
import { startTestServer } from '../../testing/server';

const PUBLIC_URL = 'https://sales.example.com';
const WEEKEND = [morningOf('2027-05-15'), morningOf('2027-05-16')];

let server, seller;

beforeAll(async () => {
  server = await startTestServer({
    env: {
      PUBLIC_URL,
      IOS_APP_IDS: 'TEAM.com.example.app, TEAM.com.example.app.staging',
      ANDROID_APP_IDS: 'com.example.app',
      ANDROID_CERT_FINGERPRINTS: 'ab:cd',
    },
  });
  seller = await server.register();
});

afterAll(() => server.stop());

const readPage = ({ id }, viewer = server.guest) =>
  viewer.call('getSalePage', { params: { id } });

function previewIn(page) {
  const tags = page.matchAll(/property="og:(\w+)" content="([^"]*)" \/>/g);
  return Object.fromEntries(
    [...tags].map(([, name, text]) => [name, text.replace(/\s/g, ' ')]),
  );
}

async function readEvents({ id }, viewer = server.guest) {
  const file = await viewer.call('getSaleCalendar', { params: { id } });
  expect(file).toMatch(/^BEGIN:VCALENDAR\r\n.*\r\nEND:VCALENDAR\r\n$/s);
  for (const line of file.split('\r\n')) {
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  }
  const [, ...events] = file.replaceAll('\r\n ', '').split(/^BEGIN:VEVENT$/m);
  return events.map(event =>
    Object.fromEntries(
      [...event.matchAll(/^(\w+)[^:]*:(.*)$/gm)].map(line => line.slice(1)),
    ),
  );
}

describe('the page of a shared link', () => {
  test('is the app, with the title, dates and photo for a preview', async () => {
    const sale = await postSale(seller, { dates: WEEKEND });
    const page = await readPage(sale);

    expect(page).toContain('id="root"');
    expect(page).toContain('<title>Moving sale, whole house</title>');
    expect(previewIn(page)).toMatchObject({
      title: 'Moving sale, whole house',
      description: `Yard sale in ${sale.town} · Sat, May 15, 8:00 AM – 1:00 PM · Sun, May 16, 8:00 AM – 1:00 PM`,
      image: PUBLIC_URL + sale.cover.url,
      url: `${PUBLIC_URL}/sale/${sale.id}`,
    });
  });

  test('leaves out even a public street, since previews are kept', async () => {
    const sale = await postSale(seller, { addressBlurred: false });
    expect(await readPage(sale)).not.toContain(sale.street);
  });

  test('says that an ended sale has ended', async () => {
    const sale = await postSale(seller);
    await changeSale(seller, sale, { status: 'ended' });
    expect(previewIn(await readPage(sale)).description).toBe(
      `Yard sale in ${sale.town} · Ended`,
    );
  });

  test('is the bare app for a draft, a missing sale or a mangled id', async () => {
    const draft = await postSale(seller, { status: 'draft' });
    for (const id of [draft.id, randomUUID(), 'cut-short']) {
      const response = await seller.request('getSalePage', { params: { id } });
      const page = await response.text();
      expect(response.status).toBe(404);
      expect(page).toContain('id="root"');
      expect(previewIn(page)).toEqual({});
    }
  });
});

describe('the calendar file', () => {
  test('has an event for each block', async () => {
    const sale = await postSale(seller, {
      dates: WEEKEND,
      addressBlurred: false,
    });
    const common = {
      SUMMARY: 'Moving sale\\, whole house',
      LOCATION: `12 Example Lane\\, ${sale.town}\\, 21209`,
      URL: `${PUBLIC_URL}/sale/${sale.id}`,
    };
    expect(await readEvents(sale)).toMatchObject([
      { ...common, DTSTART: '20270515T120000Z', DTEND: '20270515T170000Z' },
      { ...common, DTSTART: '20270516T120000Z', DTEND: '20270516T170000Z' },
    ]);
  });

  test('gives even the seller only the town of a blurred sale', async () => {
    const sale = await postSale(seller);
    const [event] = await readEvents(sale, seller);
    expect(event.LOCATION).toBe(sale.town);
  });

  test('replaces its events when the sale moves, and cancels them when it is called off', async () => {
    const sale = await postSale(seller);
    const [first] = await readEvents(sale);
    server.clock.advance(HOUR_MS);
    await changeSale(seller, sale, { dates: [morningOf('2027-05-22')] });
    const [moved] = await readEvents(sale);
    await changeSale(seller, sale, { status: 'ended' });
    const [calledOff] = await readEvents(sale);

    expect(moved).toMatchObject({
      UID: first.UID,
      DTSTART: '20270522T120000Z',
      STATUS: 'CONFIRMED',
    });
    expect(Number(moved.SEQUENCE)).toBeGreaterThan(Number(first.SEQUENCE));
    expect(calledOff).toMatchObject({ UID: first.UID, STATUS: 'CANCELLED' });
  });

  test.each([[['15', '16']], [['16', '17']], [['16', '17'], ['17']]])(
    'added again, leaves only the days that are still on (%#)',
    async (...edits) => {
      const inMay = days => ({
        dates: days.map(day => morningOf(`2027-05-${day}`)),
      });
      const sale = await postSale(seller, inMay(['15', '16', '17']));
      const first = await readEvents(sale);
      for (const days of edits) {
        await changeSale(seller, sale, inMay(days));
      }
      const calendar = keyBy(
        [...first, ...(await readEvents(sale))],
        event => event.UID,
      );

      const stillOn = Object.values(calendar).filter(
        event => event.STATUS === 'CONFIRMED',
      );
      expect(stillOn.map(event => event.DTSTART)).toEqual(
        edits.at(-1).map(day => `202705${day}T120000Z`),
      );
    },
  );

  test('is not served for a draft', async () => {
    const { id } = await postSale(seller, { status: 'draft' });
    const refusal = await seller.refusal('getSaleCalendar', { params: { id } });
    expect(refusal.status).toBe(404);
  });
});

test("a seller's words stay text in the page, the preview and the calendar", async () => {
  const sale = await postSale(seller, {
    title: `</title><script>"$&';\\`,
    pricingNotes: 'Cheap\r\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Forged',
  });
  const escaped = '&lt;/title&gt;&lt;script&gt;&quot;$&amp;&#39;;\\';
  const page = await readPage(sale);

  expect(page).toContain(`<title>${escaped}</title>`);
  expect(page).not.toContain('<script>');
  expect(previewIn(page).title).toBe(escaped);
  expect(await readEvents(sale)).toMatchObject([
    {
      SUMMARY: `</title><script>"$&'\\;\\\\`,
      DESCRIPTION: expect.stringContaining('Cheap\\nEND:VEVENT\\nBEGIN'),
    },
  ]);
});

test('the two .well-known files name the apps in the settings', async () => {
  const apple = await server.guest.request('getAppleAppLinks');
  const android = await server.guest.request('getAndroidAppLinks');
  const components = expect.arrayContaining([{ '/': '/sale/*' }]);

  expect(apple.headers.get('content-type')).toContain('application/json');
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ['TEAM.com.example.app'], components },
    { appIDs: ['TEAM.com.example.app.staging'], components },
  ]);
  expect(await android.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.app',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ]);
});
