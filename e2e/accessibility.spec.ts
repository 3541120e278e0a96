import { messagesIn } from '../server/testing/chat';
import { audit } from './support/audit';
import { startConversation } from './support/chat';
import { button, field } from './support/controls';
import { crowdTown } from './support/crowded-town';
import { saleRow } from './support/map';
import { expect, test } from './support/test';
import { takeStep, TOURS } from './support/tours';

for (const [who, stops] of Object.entries(TOURS)) {
  test(`all that a ${who} sees can be read and reached`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const { people, records } = await crowdTown(server);
    const page = await openApp({
      path: '/privacy',
      user: people[who],
      viewport: { width: 320, height: 568 },
      reducedMotion: 'reduce',
      ...(who === 'newcomer' && { onboarded: false, location: null }),
    });
    await page.getByRole('heading').first().waitFor();

    for (const [step, words] of stops) {
      await takeStep(page, step, records);
      await page.getByText(words).filter({ visible: true }).first().waitFor();
      expect.soft(await audit(page), `at “${words}”`).toEqual([]);
    }
  });
}

test('a shopper finds a sale, saves it and asks about it by keyboard', async ({
  server,
  openApp,
}) => {
  const { buyer, sale, thread } = await startConversation(server);
  const page = await openApp({ user: buyer });
  const focused = page.locator(':focus');
  const sheet = page.getByRole('dialog', { name: 'Filters' });

  async function tabTo(control) {
    await control.waitFor();
    for (
      let presses = 0;
      presses < 40 && !(await control.and(focused).count());
      presses += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await expect(control).toBeInViewport();
    await expect(control).not.toHaveCSS('outline-style', 'none');
  }
  async function use(control, key = 'Enter') {
    await tabTo(control);
    await page.keyboard.press(key);
  }

  await use(button(page, /^Filters/));
  await tabTo(button(sheet, 'Apply'));
  await page.keyboard.press('Tab');
  await expect(button(sheet, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, /^Filters/)).toBeFocused();

  await page.keyboard.press('Enter');
  await use(sheet.getByRole('checkbox', { name: 'Furniture' }), 'Space');
  await use(button(sheet, 'Apply'));
  await expect(button(page, /^Filters.* 1 filter/)).toBeFocused();

  await use(saleRow(page, sale.title));
  await use(button(page, /^Enlarge photo/));
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await expect(button(page, /^Enlarge photo/)).toBeFocused();
  await use(button(page, `Save ${sale.title}`));
  await use(button(page, 'Message seller'));
  await tabTo(field(page, 'Message'));
  await page.keyboard.type('Any chairs?');
  await use(button(page, 'Send'));
  await expect
    .poll(() => messagesIn(buyer, thread))
    .toMatchObject([{ body: 'Any chairs?' }]);

  await use(button(page, 'Back'));
  await expect(button(page, 'Message seller')).toBeFocused();
  await use(button(page, 'Back'));
  await expect(saleRow(page, sale.title)).toBeFocused();
  await expect(page).toHaveTitle('Sales near you · Yard Sale');
  await expect(button(page, `Remove ${sale.title} from Saved`)).toBeVisible();
});

/** Runs in the page. Notes every height at which the element is drawn. */
function traceHeights(element) {
  const heights = new Set();
  (function trace() {
    heights.add(Math.round(element.getBoundingClientRect().top));
    requestAnimationFrame(trace);
  })();
  return heights;
}

test('with reduced motion, things jump rather than glide', async ({
  server,
  openApp,
}) => {
  const { seller, sale } = await startConversation(server);
  const page = await openApp({ user: seller, reducedMotion: 'reduce' });

  async function expectJump(moved, control) {
    await expect(moved).toBeInViewport();
    const element = await moved.elementHandle();
    await element.waitForElementState('stable');
    const heights = await element.evaluateHandle(traceHeights);
    await control.click();
    await page.waitForFunction(({ size }) => size > 1, heights);
    await element.waitForElementState('stable');
    expect(await heights.evaluate(all => [...all])).toHaveLength(2);
  }

  await expectJump(
    saleRow(page, sale.title),
    button(page, 'Show more of the list'),
  );

  await page.goto('/post/sale');
  await field(page, 'Street address').focus();
  await expectJump(field(page, 'Street address'), button(page, 'Add a photo'));
});
