/** Runs in the page. */
function recordNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends window.Notification {
    constructor(...details) {
      super(...details);
      window.shownNotifications.push(this);
    }
  };
}

/** Allows system notifications, and gives a way to read and tap them. */
export async function watchNotifications(page) {
  await page.addInitScript(recordNotifications);
  await page.evaluate(recordNotifications);
  await page.context().grantPermissions(['notifications']);
  return {
    /** Those since the page last loaded. */
    shown: () =>
      page.evaluate(() =>
        window.shownNotifications.map(({ title, body, silent }) => ({
          title,
          body,
          silent,
        })),
      ),
    tapLatest: () =>
      page.evaluate(() =>
        window.shownNotifications.at(-1).dispatchEvent(new Event('click')),
      ),
  };
}
