import { PHOTOS } from '#domain/limits';
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { downloadPhoto } from '../../testing/photos';
import { postSale, uploadPhoto } from '../../testing/sales';
import { hasSeaweed, startSeaweed } from '../../testing/seaweed';
import { startTestServer } from '../../testing/server';
import { s3Storage } from './s3';

test('photos go to an S3-compatible store when one is set', async ({
  skip,
}) => {
  skip(!hasSeaweed(), "SeaweedFS's `weed` is not on PATH");
  const store = await startSeaweed();
  onTestFinished(store.stop);
  const server = await startTestServer({ env: store.env });
  onTestFinished(server.stop);
  const { settings } = server.context;

  const seller = await server.register();
  const { cover } = await postSale(seller);
  await uploadPhoto(seller);
  expect(await store.countFiles()).toBe(6);
  expect(readdirSync(settings.DATA_DIR)).not.toContain('photos');

  server.clock.advance(PHOTOS.unusedLifetimeMs);
  await server.runJobs();
  expect(await store.countFiles()).toBe(3);
  const served = await downloadPhoto(server, cover.url, 'card');
  expect(await sharp(served).metadata()).toMatchObject({
    format: 'jpeg',
    width: 64,
  });

  const absent = { id: 'ab12', size: 'full' };
  expect(await s3Storage(settings).read(absent)).toBeNull();
  await s3Storage(settings).remove(absent);
  const withWrongKey = s3Storage({
    ...settings,
    S3_SECRET_ACCESS_KEY: 'wrong',
  });
  await expect(withWrongKey.write(absent, served)).rejects.toThrow('403');
});
