import type * as z from 'zod';

/**
 * Who may make a call. `account` is anyone signed in, even if suspended;
 * `active` leaves the suspended out.
 */
export type Access = 'anyone' | 'account' | 'active' | 'admin';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The multipart field of a call that takes a file in place of a body. */
  upload?: string;
  /** The JSON reply. A call with neither this nor `produces` answers 204. */
  response?: z.ZodType;
  /** The media type of a reply that has no schema. */
  produces?: string;
}

export type Api = Record<string, Endpoint>;

type InputPart<Call> = Extract<keyof Call, 'params' | 'query' | 'body'>;

/** What a client passes. */
export type InputOf<Call extends Endpoint> = {
  [Part in InputPart<Call>]: z.input<Call[Part]>;
};

/** What the server has after validation. */
export type ParsedInputOf<Call extends Endpoint> = {
  [Part in InputPart<Call>]: z.output<Call[Part]>;
};

export type ResponseOf<Call extends Endpoint> = Call extends {
  response: z.ZodType;
}
  ? z.output<Call['response']>
  : void;
