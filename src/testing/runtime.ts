/** Node has these, and a phone does not. */
const MISSING_ON_A_PHONE = {
  globals: ['BroadcastChannel', 'MessageEvent', 'crypto', 'structuredClone'],
  intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
};

/** Swaps Node's fetch, URL, WebSocket and the rest for React Native's own. */
export function installPhoneGlobals() {
  MISSING_ON_A_PHONE.globals.forEach(name => delete globalThis[name]);
  MISSING_ON_A_PHONE.intl.forEach(name => delete Intl[name]);

  const events = 'react-native/src/private/webapis/dom/events';
  globalThis.Event = require(`${events}/Event`).default;
  globalThis.EventTarget = require(`${events}/EventTarget`).default;

  // React Native's fetch installs itself only where there is none.
  delete globalThis.fetch;
  for (const part of ['Globals', 'XHR', 'Navigator']) {
    require(`react-native/Libraries/Core/setUp${part}`);
  }
  // Without it fetch reads text, which spares a double of the blob store.
  delete globalThis.FileReader;

  // Without it the library takes Jest for a debugger, and warns.
  globalThis.nativeCallSyncHook = () => {};
  require('react-native-get-random-values');
}

const timers = new Set();

export function trackTimers() {
  for (const name of ['setTimeout', 'setInterval']) {
    const start = globalThis[name];
    globalThis[name] = (...args) => {
      const timer = start(...args);
      timers.add(timer);
      return timer;
    };
  }
}

/** An app that is closed polls and retries no more. */
export function stopTimers() {
  timers.forEach(timer => timer.close());
  timers.clear();
}
