const { readdirSync, existsSync } = require('node:fs');

/** Code in `target` may not import from any of `from`. */
const forbid = (target, ...from) => ({ target, from });

const screensFolder = `${__dirname}/src/screens`;
const screens = existsSync(screensFolder) ? readdirSync(screensFolder) : [];
const waysIn = ['cli', 'http', 'realtime', 'jobs'].map(way => `server/${way}`);

const importDirection = [
  forbid('domain', 'src', 'server'),
  forbid('src', 'server'),
  forbid('server', 'src'),
  forbid('src/components', 'src/screens'),
  forbid('src/libs', 'src/screens', 'src/components'),
  forbid('src/services', 'src/screens', 'src/components', 'src/libs'),
  ...screens.map(name => ({
    target: `src/screens/${name}`,
    from: 'src/screens',
    except: [`./${name}`],
  })),
  forbid('server/features', ...waysIn),
  forbid('server/region', ...waysIn, 'server/features'),
  forbid('server/policy', ...waysIn, 'server/features'),
  forbid('server/platform', ...waysIn, 'server/features', 'server/policy'),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'data', 'android', 'ios'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': { typescript: true },
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importDirection },
    ],
    'no-console': 'error',
    'no-nested-ternary': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.cjs', 'scripts/**', 'bench/**', 'server/cli/**'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 2022 },
      rules: { 'no-console': 'off' },
    },
    {
      files: ['*.test.*', '**/testing/**', 'e2e/**'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
    {
      // Playwright names its fixture callback `use`, which is not React's.
      files: ['e2e/**', 'server/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
