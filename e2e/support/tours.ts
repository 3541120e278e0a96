import { button, field } from './controls';
import { addPhotos, describeSale, photoFiles } from './sale-form';
import { expect } from './test';

async function enterPostalCode(page) {
  await field(page, 'Or enter a postal code').fill('00101');
  await button(page, 'Go').click();
}

async function fillSaleForm(page) {
  await addPhotos(page, photoFiles(64, 48));
  await describeSale(page, { preset: 'Sat and Sun' });
  await page
    .getByRole('checkbox', { name: /later day/ })
    .last()
    .click();
}

async function loseConnection(page) {
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Items' }).click();
}

/**
 * Between them, these pass every screen, sheet and dialog. A stop is a step,
 * then words that show it has been taken. A step is a path to open, the name
 * of a button or tab to press, or a function.
 */
export const TOURS = {
  newcomer: [
    ['/welcome', 'Yard sales near you'],
    [enterPostalCode, 'Keep the good finds'],
    ['Just browse', '3 sales'],
    [/^2 sales here/, '2 sales here'],
    [/^Change location/, 'Use my location'],
  ],
  guest: [
    ['/sale/:sale', 'Ask for the address'],
    [/^Enlarge photo 1/, '1 / 2'],
    ['/sale/:item', 'No longer available'],
    ['/saved', 'Sign in to save'],
    ['/sign-in', 'Welcome back'],
    [/Create an account/, 'Display name'],
    ['Create account', 'at least 2'],
    ['/reset-password?token=sample', 'New password'],
    ['/privacy', 'Diagnostics'],
  ],
  shopper: [
    ['/map', 'min drive'],
    [/^Filters/, 'Min price'],
    ['/sale/:sale', 'At this sale'],
    ['/listings', 'Piano'],
    ['/item/:item', 'Evenings'],
    ['/seller/:seller', 'Moving'],
    ['Report or block', 'Block'],
    ['Block', 'each other’s posts'],
    ['/report/sale/:sale', 'What is wrong?'],
    ['/saved', 'Moving'],
    ['Following', 'Member since'],
    ['/saved/route', 'Arrive at'],
    ['/inbox', 'Moving'],
    ['/inbox/notifications', 'shared an address'],
    ['/thread/:thread', 'Exact address'],
    ['More options', 'Block'],
    [/^You: Call/, 'Copy'],
    ['/profile', 'Sign out'],
    [/^Home area/, 'Use my location'],
    ['/profile/edit', 'Display name'],
    ['Add a photo', 'Camera'],
    ['/profile/password', 'Current password'],
    ['/profile/blocked', 'Nuisance'],
  ],
  seller: [
    ['/post/sale', 'Add a photo'],
    [fillSaleForm, 'Is this your house?'],
    [/^Photo 2/, 'Make it the cover'],
    ['Preview', 'what shoppers will see'],
    ['/post/item', 'Pickup details'],
    ['/post', 'Resume'],
    ['/sale/:sale', 'Reveal now'],
    ['Rain plan', 'Move a day later'],
    ['Move a week later', 'The hours will be'],
    ['/item/:item', 'Mark sold'],
    ['More', 'Delete item'],
    ['/profile/posts', 'Moving'],
    [/^Manage Moving/, 'Delete sale'],
    ['/thread/:thread', 'Exact address'],
    ['Attach a photo', 'Camera'],
  ],
  moderator: [
    ['/admin', 'Hide content'],
    ['Hide content', 'No open reports'],
    ['Actioned', 'Show again'],
    ['/saved', 'No saved sales yet'],
    [loseConnection, 'Offline'],
  ],
};

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Runs in the page. Following a link is quicker than loading the app again. */
function followLink(path) {
  window.history.pushState(null, '', path);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

/** `records` are what the `:names` in a path stand for. */
export async function takeStep(page, step, records) {
  if (typeof step === 'function') {
    return step(page);
  }
  if (!(await button(page.getByRole('dialog'), step).isVisible())) {
    await closeSheet(page);
  }
  if (step[0] === '/') {
    const path = step.replace(/:(\w+)/, (_, name) => records[name].id);
    return page.evaluate(followLink, path);
  }
  const tab = page.getByRole('tab', { name: step, exact: true });
  return button(page, step).or(tab).click();
}
