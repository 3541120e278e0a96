import { MAX_BODY_BYTES, PHOTOS } from '#domain/limits';
import { MEGABYTE } from '#domain/units';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { codeOf, invalid, Refusal } from '../platform/errors';

// Other sites' pages cannot write, so a body is safe to read whatever its label.
const parseJson = promisify(
  express.json({ limit: MAX_BODY_BYTES, type: () => true }),
);

const uploads = multer({
  limits: {
    fileSize: PHOTOS.maxBytes,
    files: 1,
    fields: 8,
    fieldSize: 1024,
  },
});

export async function readJson(
  request: Request,
  response: Response,
): Promise<unknown> {
  try {
    await parseJson(request, response);
  } catch (error) {
    if (error instanceof Error && error.name === 'PayloadTooLargeError') {
      throw new Refusal(
        413,
        'too_large',
        `A request can be at most ${MAX_BODY_BYTES} bytes.`,
      );
    }
    throw invalid({ body: 'Expected a JSON object.' });
  }
  return request.body ?? {};
}

export async function readUpload(
  request: Request,
  response: Response,
  field: string,
): Promise<Buffer> {
  const malformed = { [field]: 'Send one file in this multipart field.' };
  try {
    await promisify(uploads.single(field))(request, response);
  } catch (error) {
    if (codeOf(error) === 'LIMIT_FILE_SIZE') {
      const message = `A photo can be at most ${PHOTOS.maxBytes / MEGABYTE} MB.`;
      throw new Refusal(413, 'too_large', message, { [field]: message });
    }
    throw invalid(malformed);
  }
  if (!request.file) {
    throw invalid(malformed);
  }
  return request.file.buffer;
}
