import { SECOND_MS } from '#domain/units';
import { noop } from 'es-toolkit';
import { execFile, fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import baseConfig from './valhalla-config.json' with { type: 'json' };

const PACKAGE = '@valhallajs/valhallajs';
const HUNG_AFTER_MS = 30 * SECOND_MS;

// Valhalla rejects a config that lacks a section, even one that we never use.
const configFor = (graphFolder: string) => ({
  ...baseConfig,
  mjolnir: { ...baseConfig.mjolnir, tile_dir: graphFolder },
});

/** The engine is optional, and has no build for Windows or Intel Macs. */
export const canRoute = () =>
  import('@valhallajs/valhallajs').then(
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

function startEngine(graphFolder: string): ChildProcess {
  const config = JSON.stringify(configFor(graphFolder));
  return fork(new URL('./road-worker.js', import.meta.url), [config], {
    // Each thread would load a copy of the graph.
    env: { ...process.env, UV_THREADPOOL_SIZE: '1' },
    execArgv: [],
  }).on('error', noop);
}

async function nextReply(engine: ChildProcess) {
  const replies = on(engine, 'message', {
    close: ['disconnect'],
    signal: AbortSignal.timeout(HUNG_AFTER_MS),
  });
  for await (const [reply] of replies) {
    return reply;
  }
  throw new Error('The routing engine stopped');
}

/**
 * The engine gets a process of its own, from its first call. In ours it would
 * take the threads that read photos, and a crash would stop the server.
 */
export function openRoadGraph(graphFolder: string) {
  const inTurn = pLimit(1);
  let engine: ChildProcess | undefined;
  let isClosed = false;

  function stopEngine() {
    engine?.kill();
    engine = undefined;
  }

  async function ask(action: string, request: object): Promise<unknown> {
    if (isClosed) {
      throw new Error('The region is no longer in use');
    }
    if (!engine?.connected) {
      engine = startEngine(graphFolder);
    }
    engine.send({ action, request });
    const { answer, failure } = await nextReply(engine).catch(error => {
      stopEngine();
      throw error;
    });
    if (failure) {
      throw Object.assign(new Error('The engine refused'), failure);
    }
    return answer;
  }

  return {
    ask: (action: string, request: object) => inTurn(ask, action, request),
    close() {
      isClosed = true;
      stopEngine();
    },
  };
}
