import { PHOTOS } from '#domain/limits';
import { MEGABYTE, SECOND_MS } from '#domain/units';
import type { RequestHandler } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { clientAt, limitHeldAtOnce } from '../platform/client-address';
import { TooManyRequests } from '../platform/errors';
import { scaledLimit } from '../platform/quota';
import type { Settings } from '../platform/settings';

/** Room for a street of neighbours behind one address, all loading maps. */
const REQUESTS_PER_MINUTE = 12_000;
const UPLOAD_BYTES_AT_ONCE = 128 * MEGABYTE;
const RETRY_UPLOAD_AFTER_MS = 5 * SECOND_MS;

export function limitRequests(settings: Settings): RequestHandler {
  const limiter = new RateLimiterMemory({
    points: scaledLimit(REQUESTS_PER_MINUTE, settings),
    duration: 60,
  });
  return (request, _response, next) => {
    limiter.consume(clientAt(request.ip)).then(
      () => next(),
      (refused: RateLimiterRes) =>
        next(new TooManyRequests(refused.msBeforeNext)),
    );
  };
}

/** An upload is in memory from its first byte, however slowly the rest comes. */
export function limitArrivingUploads(settings: Settings): RequestHandler {
  const hold = limitHeldAtOnce(
    Math.max(scaledLimit(UPLOAD_BYTES_AT_ONCE, settings), PHOTOS.maxBytes),
  );
  return (request, response, next) => {
    const declaredBytes = Number(request.headers['content-length'] ?? Infinity);
    const { isAllowed, release } = hold(
      clientAt(request.ip),
      Math.min(declaredBytes, PHOTOS.maxBytes),
    );
    request.on('close', release);
    response.on('close', release);
    next(isAllowed ? undefined : new TooManyRequests(RETRY_UPLOAD_AFTER_MS));
  };
}
