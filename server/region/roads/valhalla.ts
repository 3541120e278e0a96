import type { Actor } from '@valhallajs/valhallajs';
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import baseConfig from './valhalla-config.json' with { type: 'json' };

const PACKAGE = '@valhallajs/valhallajs';

/** The engine is optional, and has no build for Windows or Intel Macs. */
const loadEngine = () => import('@valhallajs/valhallajs');

// Valhalla rejects a config that lacks a section, even one that we never use.
const configFor = (graphFolder: string) => ({
  ...baseConfig,
  mjolnir: { ...baseConfig.mjolnir, tile_dir: graphFolder },
});

export const canRoute = () =>
  loadEngine().then(
    () => true,
    () => false,
  );

export async function buildRoadGraph(roadsFile: string, graphFolder: string) {
  const home = dirname(createRequire(import.meta.url).resolve(PACKAGE));
  const builder = join(
    home,
    process.platform,
    process.arch,
    'valhalla_build_tiles',
  );
  const config = JSON.stringify(configFor(graphFolder));
  await promisify(execFile)(builder, ['--inline-config', config, roadsFile]);
}

export async function openRoadGraph(graphFolder: string): Promise<Actor> {
  const engine = await loadEngine();
  return new engine.Actor(configFor(graphFolder));
}
