import type { Request, Response } from 'express';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } };
const MIN_BYTES_TO_COMPRESS = 1024;

/** On a page of results, a stream costs several times the compression itself. */
export const COMPRESSORS: Record<string, (body: Buffer) => Buffer> = {
  br: body => brotliCompressSync(body, BROTLI),
  gzip: body => gzipSync(body),
};

export function sendJson(request: Request, response: Response, json: Buffer) {
  const [encoding, compress] =
    Object.entries(COMPRESSORS).find(([name]) =>
      request.acceptsEncodings(name),
    ) ?? [];
  let body = json;
  if (encoding && compress && json.length >= MIN_BYTES_TO_COMPRESS) {
    body = compress(json);
    response.setHeader('Content-Encoding', encoding);
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', body.length);
  response.end(body);
}
