import { expect } from '@playwright/test';

/** For each browser context: whether it is cut off, and its sockets' ends. */
const lines = new WeakMap();

/** Runs in the page. Only journeys that go offline pay for storing the app. */
function holdServiceWorker() {
  const { serviceWorker } = navigator;
  if (serviceWorker) {
    const register = serviceWorker.register.bind(serviceWorker);
    serviceWorker.register = async url => {
      window.startServiceWorker = () => register(url);
    };
  }
}

export async function controlNetwork(context) {
  const line = { isCut: false, ends: [] };
  lines.set(context, line);
  await context.addInitScript(holdServiceWorker);
  // Chromium's offline mode leaves open sockets open.
  await context.routeWebSocket(/\/socket$/, socket =>
    line.isCut
      ? socket.close()
      : line.ends.push(socket, socket.connectToServer()),
  );
}

async function isStoredForOffline() {
  const isStored = Boolean(navigator.serviceWorker.controller);
  if (!isStored) {
    await window.startServiceWorker?.();
  }
  return isStored;
}

/** Cuts calls and the socket. The page can still be reloaded. */
export async function goOffline(page) {
  await expect
    .poll(() => page.evaluate(isStoredForOffline), { intervals: [100] })
    .toBe(true);
  const line = lines.get(page.context());
  line.isCut = true;
  await Promise.all(line.ends.splice(0).map(end => end.close()));
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  lines.get(page.context()).isCut = false;
  await page.context().setOffline(false);
}
