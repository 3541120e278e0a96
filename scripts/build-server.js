import { build } from 'esbuild';

await build({
  entryPoints: {
    cli: 'server/cli/main.ts',
    'heic-worker': 'server/features/media/heic-worker.js',
    'road-worker': 'server/region/roads/road-worker.js',
  },
  outdir: 'dist',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  tsconfig: 'server/tsconfig.json',
  logLevel: 'warning',
});
