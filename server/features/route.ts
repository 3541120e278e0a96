import type {
  Api,
  Endpoint,
  ParsedInputOf,
  ResponseOf,
} from '#domain/api/endpoint';
import type { Context } from '../platform/context';
import type { Member, Viewer } from '../policy/viewer';

/** The reply of a call that `produces` something with no schema. */
export interface RawReply {
  body: string | Buffer;
  status?: number;
  /** Without a Cache-Control of its own, a reply is not stored. */
  headers?: Record<string, string>;
}

/** A call that has passed its access check and its validation. */
export type Call<Target extends Endpoint> = ParsedInputOf<Target> & {
  context: Context;
  viewer: 'anyone' extends Target['access'] ? Viewer : Member;
  clientAddress: string;
  /** PUBLIC_URL, or else what the Host header claims: never put it in mail. */
  origin: string;
  file: Target extends { upload: string } ? Buffer : undefined;
};

/** A hot path may answer with its JSON already encoded. */
type Reply<Target extends Endpoint> = Target extends { produces: string }
  ? RawReply
  : ResponseOf<Target> | Buffer;

/** One handler for each call of a part of the contract. */
export type Routes<Part extends Api> = {
  [Name in keyof Part]: (
    call: Call<Part[Name]>,
  ) => Reply<Part[Name]> | Promise<Reply<Part[Name]>>;
};
