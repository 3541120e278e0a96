import { SECOND_MS } from '#domain/units';
import { AwsClient } from 'aws4fetch';
import type { Settings } from '../settings';
import { keyOf, type PhotoFile, type PhotoStorage } from './photo-storage';

const TIMEOUT_MS = 20 * SECOND_MS;
const RETRIES = 2;
const NOT_FOUND = 404;

/** Addresses the bucket by path, which every S3-compatible store accepts. */
export function s3Storage({
  S3_ENDPOINT,
  S3_BUCKET,
  S3_REGION: region,
  S3_ACCESS_KEY_ID: accessKeyId = '',
  S3_SECRET_ACCESS_KEY: secretAccessKey = '',
}: Settings): PhotoStorage {
  const client = new AwsClient({
    service: 's3',
    region,
    accessKeyId,
    secretAccessKey,
    retries: RETRIES,
  });

  /** The body of the reply, or null if there is no such file. */
  async function send(method: string, file: PhotoFile, bytes?: Buffer) {
    const url = `${S3_ENDPOINT}/${S3_BUCKET}/${keyOf(file)}`;
    const response = await client.fetch(url, {
      method,
      body: bytes,
      headers: bytes && { 'Content-Type': 'image/jpeg' },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.status === NOT_FOUND && !bytes) {
      return null;
    }
    if (!response.ok) {
      throw new Error(`The photo store answered ${method}: ${response.status}`);
    }
    return body;
  }

  return {
    async write(file, bytes) {
      await send('PUT', file, bytes);
    },
    read: file => send('GET', file),
    async remove(file) {
      await send('DELETE', file);
    },
  };
}
