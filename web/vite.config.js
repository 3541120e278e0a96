import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import svgr from 'vite-plugin-svgr';

const fromRoot = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/** Some React Native packages publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' };

/** The paths of screens. Every other path is the server's. */
const SCREEN_PATH =
  '/((map|listings|post|saved|inbox|welcome|sign-in|reset-password|sale|item|thread|profile|seller|report|admin|privacy)(/[\\w-]*)*)?(\\?|$)';

const DEV_SERVER_PATH = '/(@|node_modules/|[\\w-]+\\.(tsx?|css|svg))';

const DRAWER_LIBRARY = /@gorhom\/bottom-sheet/;

/** Without this transform Reanimated's animations silently do nothing. */
const worklets = (...include) => ({
  name: 'worklets',
  transform: {
    filter: {
      id: { include },
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    handler: (code, id) =>
      transformAsync(code, {
        filename: id.split('?')[0],
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      }).then(result => ({ code: result.code, map: result.map })),
  },
});

const leanGestures = () => ({
  name: 'lean-gestures',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native-reanimated$/ },
    handler: (_, importer) =>
      importer.includes('/react-native-gesture-handler/')
        ? fromRoot('web/reanimated-for-gestures.js')
        : null,
  },
});

export default defineConfig(({ mode }) => ({
  root: fromRoot('web'),
  logLevel: mode === 'production' ? 'warn' : 'info',
  cacheDir: fromRoot('.cache/vite'),
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  oxc: { jsx: { runtime: 'automatic' } },
  plugins: [
    svgr({ include: /@material-design-icons\/.*\.svg$/ }),
    worklets(`${fromRoot('src')}/**`, DRAWER_LIBRARY),
    leanGestures(),
    compression({ include: /^assets\/.*\.(js|css)$/, algorithms: ['brotli'] }),
    VitePWA({
      injectRegister: false,
      manifest: false,
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg}'],
        navigateFallbackAllowlist: [new RegExp(`^${SCREEN_PATH}`)],
        runtimeCaching: [
          {
            urlPattern: /\/(map-style|tiles)\//,
            handler: 'NetworkFirst',
            options: { cacheName: 'map', expiration: { maxEntries: 200 } },
          },
        ],
        clientsClaim: true,
        skipWaiting: true,
      },
    }),
  ],
  build: {
    outDir: fromRoot('dist/web'),
    emptyOutDir: true,
    manifest: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
  server: {
    proxy: {
      [`^(?!${SCREEN_PATH}|${DEV_SERVER_PATH})`]: {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        ws: true,
      },
    },
  },
  optimizeDeps: {
    // Imported by the icons, which the scan does not read.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [worklets(DRAWER_LIBRARY)],
    },
  },
}));
