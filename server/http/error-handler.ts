import { SECOND_MS } from '#domain/units';
import type { ErrorRequestHandler } from 'express';
import { Refusal, TooManyRequests } from '../platform/errors';
import type { Log } from '../platform/log';

function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) {
    return error;
  }
  // Express marks a client's mistakes, such as a malformed path, with a status.
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  return status >= 400 && status < 500
    ? new Refusal(status, 'invalid', 'The request is malformed.')
    : null;
}

export function handleErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    let refusal = asRefusal(error);
    if (!refusal) {
      log.error({ err: error }, 'A request failed');
      refusal = new Refusal(
        500,
        'internal',
        'Something went wrong. Try again.',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (refusal instanceof TooManyRequests) {
      response.setHeader(
        'Retry-After',
        Math.ceil(refusal.retryAfterMs / SECOND_MS),
      );
    }
    response.status(refusal.status).json(refusal.toBody());
  };
}
