import type { Endpoint } from '#domain/api/endpoint';
import { omitBy } from 'es-toolkit';
import type { Request, RequestHandler, Response } from 'express';
import type * as z from 'zod';
import { findMember } from '../features/accounts/sessions';
import type { RawReply } from '../features/route';
import { clientAt } from '../platform/client-address';
import type { Context } from '../platform/context';
import {
  forbidden,
  notFound,
  parseOrRefuse,
  unauthenticated,
} from '../platform/errors';
import { GUEST, requireAccess, type Viewer } from '../policy/viewer';
import { readJson, readUpload } from './request-body';
import { sendJson } from './send-json';

export type Handler = (call: object) => unknown;

/** Takes one request through sign-in, access, validation and its handler. */
export function serveCall(
  context: Context,
  name: string,
  endpoint: Endpoint,
  handler: Handler,
): RequestHandler {
  const { access, params, query, body, upload } = endpoint;

  return async (request, response) => {
    logWhenDone(context, name, response);
    // The app sets its clock by this.
    response.setHeader('Date', new Date(context.clock.now()).toUTCString());
    response.setHeader('Cache-Control', 'no-store');

    refuseWriteFromOtherSite(endpoint, request);
    const viewer = await identify(context, request);
    requireAccess(viewer, access);

    const reply = await handler({
      context,
      viewer,
      clientAddress: clientAt(request.ip),
      origin:
        context.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`,
      params: params && parsePath(params, request),
      query: query && parseOrRefuse(query, filledIn(request.query)),
      body: body && parseOrRefuse(body, await readJson(request, response)),
      file: upload && (await readUpload(request, response, upload)),
    });
    send(response, endpoint, reply);
  };
}

/** Or any page could register and guess passwords from its visitors' addresses. */
function refuseWriteFromOtherSite({ method }: Endpoint, { headers }: Request) {
  if (method !== 'get' && headers['sec-fetch-site'] === 'cross-site') {
    throw forbidden('A page of another site cannot make this call.');
  }
}

/** A token that no longer works is refused everywhere, so the app signs out. */
async function identify(context: Context, request: Request): Promise<Viewer> {
  const { authorization } = request.headers;
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    return GUEST;
  }
  const member = await findMember(context, token);
  if (!member) {
    throw unauthenticated();
  }
  return member;
}

/** A malformed id, as in a link that was cut short, names nothing. */
function parsePath(schema: z.ZodObject, request: Request) {
  const parsed = schema.safeParse(request.params);
  if (!parsed.success) {
    throw notFound();
  }
  return parsed.data;
}

/** A form sends its empty fields too, as in `?radius=&date=`. */
function filledIn(query: Request['query']) {
  return omitBy(query, value => value === '');
}

function send(response: Response, endpoint: Endpoint, reply: unknown) {
  if (endpoint.produces) {
    const { body, status = 200, headers = {} } = reply as RawReply;
    response.status(status).type(endpoint.produces).set(headers).send(body);
  } else if (endpoint.response) {
    const json = Buffer.isBuffer(reply)
      ? reply
      : Buffer.from(JSON.stringify(reply));
    sendJson(response.req, response, json);
  } else {
    response.status(204).end();
  }
}

/** Logs the call's name, since its URL may hold coordinates or a search. */
function logWhenDone({ log }: Context, call: string, response: Response) {
  const startedAt = performance.now();
  response.on('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    log.info({ call, status: response.statusCode, ms });
  });
}
