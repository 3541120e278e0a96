import { format } from 'node:util';
import { phone } from './phone';
import { installPhoneGlobals, stopTimers } from './runtime';

const PATIENCE_MS = 30_000;

let running;
let complaints = [];

beforeEach(() => {
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

afterEach(async () => {
  await closeApp();
  // On a phone, each of these would be a yellow or a red box.
  expect(complaints).toEqual([]);
});

async function closeApp() {
  await running?.unmountAsync();
  running = undefined;
  phone.network.hangUp();
  stopTimers();
}

/** Loads index.js afresh, so that only what the phone keeps is remembered. */
function loadRootComponent() {
  jest.resetModules();
  installPhoneGlobals();
  const { AppRegistry } = require('react-native');
  const registration = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[_name, provideComponent]] = registration.mock.calls;
  return provideComponent();
}

/** Starts the whole app, or restarts it. `as` signs in a registered person. */
export async function launchApp({ as } = {}) {
  await closeApp();
  phone.system.splashVisible = true;
  const Root = loadRootComponent();
  const testing = require('@testing-library/react-native/pure');
  const { configure, fireEvent, renderAsync, userEvent, waitFor } = testing;

  configure({ asyncUtilTimeout: PATIENCE_MS });
  // Replies and frames arrive when they will, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const screen = await renderAsync(require('react').createElement(Root));
  running = screen;
  await waitFor(() => expect(phone.system.splashVisible).toBe(false));
  if (as) {
    await require('../libs/session/session').beginSession(as.session);
  }

  const user = userEvent.setup();
  return {
    screen,
    fireEvent,
    waitFor,
    async tap(name, role = 'button') {
      fireEvent.press(
        await screen.findByRole(role, { name, disabled: false }),
        { nativeEvent: {} },
      );
    },
    async type(label, text) {
      await user.paste(await screen.findByLabelText(label), text);
    },
    /** Native views that a person can see, such as `MapMarker`. */
    views: type =>
      screen.root
        .findAllByType(type)
        .filter(view => !testing.isHiddenFromAccessibility(view)),
    /** A browser shows text outside a Text. A phone does not. */
    strayText: () =>
      screen.root
        .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
        .flatMap(view =>
          view.children.filter(child => typeof child === 'string'),
        ),
  };
}
