import { changeSale, morningOf, postSale } from '../server/testing/sales';
import { TOWN_HOUSES } from '../server/testing/town';
import { button } from './support/controls';
import { expect, test } from './support/test';

const { eastBank, uptown } = TOWN_HOUSES;

const pinOf = ({ point }) => `${point.lat},${point.lng}`;

/** Runs in the page, so that a busy machine is not taken for a weak signal. */
function waitLongerForRechecks() {
  const schedule = window.setTimeout;
  window.setTimeout = (run, ms, ...rest) =>
    schedule(run, ms === 2000 ? 60_000 : ms, ...rest);
}

/** A shopper on a sale's detail who has missed every live update about it. */
async function visitWithoutNews({ server, openApp }, fields = {}) {
  const seller = await server.register();
  const sale = await postSale(seller, {
    ...eastBank.address,
    addressBlurred: false,
    ...fields,
  });
  const page = await openApp({ path: '/favicon.svg' });
  await page.routeWebSocket(/\/socket$/, socket =>
    socket.connectToServer().onMessage(frame => {
      if (JSON.parse(frame).type !== 'sale:changed') {
        socket.send(frame);
      }
    }),
  );
  await page.addInitScript(() => {
    window.destinations = [];
    window.open = url => {
      window.destinations.push(new URL(url).searchParams.get('destination'));
      return {};
    };
  });
  await page.goto(`/sale/${sale.id}`);
  await expect(page.getByText(/^Posted .* min drive$/)).toBeVisible();

  return {
    page,
    dialog: page.getByRole('dialog'),
    change: changes => changeSale(seller, sale, changes),
    askTheWay: () => button(page, 'Directions').click(),
    destinations: () => page.evaluate(() => window.destinations),
  };
}

test('Directions unlocks on time, then warns of each wasted drive', async ({
  server,
  openApp,
  moveTime,
}) => {
  const { page, dialog, change, askTheWay, destinations } =
    await visitWithoutNews(
      { server, openApp },
      { addressBlurred: true, revealAt: '2027-05-14T18:00' },
    );
  async function expectWarning(warning, answer = 'Not now') {
    await askTheWay();
    await expect(dialog).toContainText(warning, { useInnerText: true });
    await button(dialog, answer).click();
  }

  await page.evaluate(waitLongerForRechecks);
  await moveTime('2027-05-14T18:00:00-04:00');
  await expectWarning('This sale is closed now Opens tomorrow at 8 AM');
  expect(await destinations()).toEqual([]);

  await moveTime('2027-05-15T09:00:00-04:00');
  await expect(
    page.getByText(/^Leave now to arrive at 9:\d\d AM/),
  ).toBeVisible();
  await askTheWay();
  await expect.poll(destinations).toEqual([pinOf(eastBank)]);

  await moveTime('2027-05-15T12:58:00-04:00');
  await expectWarning('It closes before you arrive');

  await change(uptown.address);
  await expectWarning(
    'This sale has moved It is now at 219 College Avenue',
    'Get directions',
  );
  await expect.poll(destinations).toEqual([eastBank, uptown].map(pinOf));

  await change({ dates: [morningOf('2027-05-22')], addressBlurred: false });
  await expectWarning('The dates have changed Sat, May 22, 8 AM – 1 PM');
  await expect(page.getByText('Was Sat, May 15, 8 AM – 1 PM')).toBeVisible();

  await change({ status: 'ended' });
  await askTheWay();
  await expect(page.getByText('This sale is over')).toBeVisible();
  await expect(button(page, /^Directions/)).toBeDisabled();
  expect(await destinations()).toHaveLength(2);
});

test('Directions works with no signal, an approximate pin or no maps app', async ({
  server,
  openApp,
}) => {
  const typedAddress = '87 East Bank Drive, East Sampleton, 00102';
  const { page, dialog, askTheWay, destinations } = await visitWithoutNews(
    { server, openApp },
    {
      street: '87 East Bank Drive, East Sampleton',
      dates: [morningOf('2027-05-13')],
      pinApproximate: true,
    },
  );

  await page.route('**/sales/*', () => {});
  await askTheWay();
  await expect.poll(destinations).toEqual([typedAddress]);

  await page.evaluate(() => (window.open = () => null));
  await askTheWay();
  await expect(dialog).toContainText(typedAddress);
  await expect(button(dialog, 'Copy address')).toBeVisible();
});
