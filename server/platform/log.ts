import pino from 'pino';
import { codeOf } from './errors';
import type { Settings } from './settings';

export type Log = pino.Logger;

/** Any other field is dropped, so that a careless call cannot leak it. */
const LOGGED_FIELDS = ['call', 'status', 'ms', 'job', 'count', 'err'];

function keepLoggedFields(fields: Record<string, unknown>) {
  const kept: Record<string, unknown> = {};
  for (const name of LOGGED_FIELDS) {
    kept[name] = fields[name];
  }
  return kept;
}

/** Libraries quote tokens, emails and rows in their messages: leave it out. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const afterMessage = error.stack?.replace(error.message, '');
  return {
    type: error.name,
    code: codeOf(error),
    frames: afterMessage?.match(/(?<=^ {4}at ).*/gm),
  };
}

export function createLog(
  level: Settings['LOG_LEVEL'],
  destination: pino.DestinationStream = pino.destination({ sync: false }),
): Log {
  return pino(
    {
      level,
      base: undefined,
      formatters: { log: keepLoggedFields },
      serializers: { err: describeError },
    },
    destination,
  );
}
