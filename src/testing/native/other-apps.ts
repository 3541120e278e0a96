import { emit, eventSource, nativeError } from './bridge';

let refused: RegExp | undefined;
let startingUrl: string | null = null;

/** What the app has handed to the rest of the phone, and links coming back. */
export const otherApps = {
  /** The system settings appear here as `app-settings:`. */
  opened: [] as string[],
  shared: [] as { message?: string; url?: string }[],
  clipboard: '',
  /** No app on this phone opens such URLs. */
  refuse(urls: RegExp) {
    refused = urls;
  },
  sendLink: (url: string) => emit('url', { url }),
  /** The next launch is caused by this link. */
  sendLinkWhileClosed(url: string) {
    startingUrl = url;
  },
  reset() {
    Object.assign(otherApps, { opened: [], shared: [], clipboard: '' });
    refused = undefined;
    startingUrl = null;
  },
};

export const LinkingManager = {
  ...eventSource,
  async getInitialURL() {
    const url = startingUrl;
    startingUrl = null;
    return url;
  },
  async openURL(url) {
    if (refused?.test(url)) {
      throw nativeError('EUNSPECIFIED', `Unable to open URL: ${url}`);
    }
    otherApps.opened.push(url);
    return true;
  },
};

export const ShareModule = {
  async share({ message }) {
    otherApps.shared.push({ message });
    return { action: 'sharedAction' };
  },
};

export const ActionSheetManager = {
  showShareActionSheetWithOptions({ message, url }, _fail, succeed) {
    otherApps.shared.push({ message, url });
    succeed(true, 'com.apple.UIKit.activity.Message');
  },
};

export const RNCClipboard = {
  ...eventSource,
  setString(text) {
    otherApps.clipboard = text;
  },
};
