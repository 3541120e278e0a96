import type { ErrorBody } from '#domain/api/errors';

export type Failure = ErrorBody['error'];

const NO_REPLY = 0;

/** Why a call or a frame did not succeed. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Failure['fields'];

  constructor(status: number, { code, message, fields }: Failure) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  get isOffline(): boolean {
    return this.status === NO_REPLY;
  }

  /** The same call may well succeed later. */
  get isTemporary(): boolean {
    return this.isOffline || this.status >= 500;
  }
}

export const offlineError = () =>
  new ApiError(NO_REPLY, { code: 'offline', message: 'No connection.' });
