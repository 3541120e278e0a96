import type { RequestHandler } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { TooManyRequests } from '../platform/errors';
import { scaledLimit } from '../platform/quota';
import type { Settings } from '../platform/settings';

/** Room for a street of neighbours behind one address, all loading maps. */
const REQUESTS_PER_MINUTE = 12_000;

export function limitRequests(settings: Settings): RequestHandler {
  const limiter = new RateLimiterMemory({
    points: scaledLimit(REQUESTS_PER_MINUTE, settings),
    duration: 60,
  });
  return (request, _response, next) => {
    limiter.consume(request.ip ?? '').then(
      () => next(),
      (refused: RateLimiterRes) =>
        next(new TooManyRequests(refused.msBeforeNext)),
    );
  };
}
