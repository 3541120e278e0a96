import type { ErrorBody } from '#domain/api/errors';
import type * as z from 'zod';

type Fields = Record<string, string>;

/** A request that the server declines, with a reason fit to show the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Fields,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    const { code, message, fields } = this;
    return { error: { code, message, fields } };
  }
}

export class TooManyRequests extends Refusal {
  constructor(
    readonly retryAfterMs: number,
    message = 'Too many requests. Try again in a moment.',
  ) {
    super(429, 'rate_limited', message);
  }
}

/** A fault that the operator can put right, told in one line with no stack. */
export class OperatorError extends Error {}

export function invalid(fields: Fields): Refusal {
  const [field, problem] = Object.entries(fields)[0] ?? [];
  return new Refusal(400, 'invalid', `${field}: ${problem}`, fields);
}

export const unauthenticated = () =>
  new Refusal(401, 'unauthenticated', 'Sign in to do this.');

export const forbidden = (message: string) =>
  new Refusal(403, 'forbidden', message);

export const notFound = (message = 'This is no longer available.') =>
  new Refusal(404, 'not_found', message);

export const conflict = (message: string) =>
  new Refusal(409, 'conflict', message);

const MAX_FIELDS_NAMED = 20;

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  const fields: Fields = {};
  for (const issue of parsed.error.issues.slice(0, MAX_FIELDS_NAMED)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw invalid(fields);
}

/** The `code` that Node and the database drivers put on their errors. */
export function codeOf(error: unknown): string | undefined {
  const hasCode = error instanceof Object && 'code' in error;
  return hasCode ? String(error.code) : undefined;
}

/** For an `OperatorError`. A failure of several addresses has only a code. */
export function reasonOf(error: unknown): string | undefined {
  return (error instanceof Error && error.message) || codeOf(error);
}
