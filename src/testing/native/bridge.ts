/** Loads a package outside Jest's sandbox, where Node's own globals still are. */
export const requireInNode = process
  .getBuiltinModule('module')
  .createRequire(__filename);

// Both are looked up late, because each launch loads React Native afresh.

export const isAndroid = () =>
  require('react-native').Platform.OS === 'android';

export function emit(event: string, payload?: unknown) {
  require('react-native').DeviceEventEmitter.emit(event, payload);
}

/** Every native module that sends events has these. */
export const eventSource = { addListener() {}, removeListeners() {} };

export const nativeError = (code: string, message: string) =>
  Object.assign(new Error(message), { code });
