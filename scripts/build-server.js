import { build } from 'esbuild';

await build({
  entryPoints: { cli: 'server/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  tsconfig: 'server/tsconfig.json',
  logLevel: 'warning',
});
