import { ESLint } from 'eslint';

const BROWSER_MODULE =
  /node_modules\/(react-dom|react-native-web|maplibre-gl|idb-keyval)\/|^src\/.*\.web\.tsx?$/;

// React Native does define `window` and `navigator`, but next to nothing in them.
const MISSING_GLOBALS = `
  BroadcastChannel DOMException MessageEvent Notification TextDecoder crypto document
  history indexedDB localStorage location navigator sessionStorage structuredClone window`;
const MISSING_FROM_INTL = `
  DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat
  Segmenter supportedValuesOf`;
const MISSING_METHODS = `
  formatRange formatRangeToParts formatToParts toReversed toSorted toSpliced`;

const words = text => text.trim().split(/\s+/);
const message = 'A phone lacks it, or gets it wrong.';

const linter = new ESLint({
  useEslintrc: false,
  allowInlineConfig: false,
  baseConfig: {
    parser: '@typescript-eslint/parser',
    parserOptions: { sourceType: 'module' },
    rules: {
      'no-restricted-globals': [
        'error',
        ...words(MISSING_GLOBALS).map(name => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...words(MISSING_FROM_INTL).map(property => ({
          object: 'Intl',
          property,
          message,
        })),
        ...words(MISSING_METHODS).map(property => ({ property, message })),
        ...['Object', 'Map'].map(object => ({
          object,
          property: 'groupBy',
          message,
        })),
      ],
    },
  },
});

/** What would go wrong on a phone in one bundled module. */
export async function faultsOf(path, code) {
  if (BROWSER_MODULE.test(path)) {
    return [`${path} is for browsers only.`];
  }
  if (!/^(src|domain)\/.*\.tsx?$/.test(path)) {
    return [];
  }
  const [{ messages }] = await linter.lintText(code, { filePath: path });
  return messages.map(fault => `${path}:${fault.line} ${fault.message}`);
}
