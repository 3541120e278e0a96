import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';
import { ok } from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort } from '../../scripts/postgres.js';

export const hasSeaweed = () => !spawnSync('weed', ['version']).error;

async function portFlags() {
  const flags = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await findFreePort();
    flags[`${part}.port.grpc`] = await findFreePort();
  }
  return flags;
}

/** A real S3-compatible store on loopback, and the settings that lead to it. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'yard-sale-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'test',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin'],
  };
  const flags = {
    ...(await portFlags()),
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 16,
    'volume.minFreeSpace': 0,
    'filer.localSocket': join(folder, 'filer.sock'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
    s3: true,
  };
  await writeFile(
    flags['s3.config'],
    JSON.stringify({ identities: [identity] }),
  );

  const args = Object.entries(flags).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const weed = spawn('weed', ['server', ...args], {
    cwd: folder,
    stdio: 'ignore',
  });
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  }

  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${flags['s3.port']}`,
    S3_BUCKET: 'yard-sale',
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  const client = new AwsClient({
    service: 's3',
    region: 'us-east-1',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  });
  async function askBucket(method) {
    const response = await client.fetch(`${env.S3_ENDPOINT}/${env.S3_BUCKET}`, {
      method,
    });
    ok(response.ok, `The bucket answered ${response.status}`);
    return response.text();
  }

  try {
    await retry(() => askBucket('PUT'), { retries: 250, delay: 200 });
  } catch (error) {
    await stop();
    throw error;
  }
  const countFiles = async () =>
    (await askBucket('GET')).split('.jpg</Key>').length - 1;
  return { env, countFiles, stop };
}
