import { contract } from '#domain/api/contract';
import type { Endpoint } from '#domain/api/endpoint';
import compression from 'compression';
import express, { type Express } from 'express';
import type { Context } from '../platform/context';
import { notFound, OperatorError } from '../platform/errors';
import { handleErrors } from './error-handler';
import { limitArrivingUploads, limitRequests } from './request-limit';
import { routes } from './routes';
import { securityHeaders } from './security-headers';
import { serveCall, type Handler } from './serve-call';
import { serveWebApp } from './web-app';

export function createApp(context: Context): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  trustProxy(app, context);
  app.use(securityHeaders(context.settings), limitRequests(context.settings));

  for (const name of Object.keys(contract) as (keyof typeof contract)[]) {
    const endpoint: Endpoint = contract[name];
    // `routes` is typed against the contract; a loop cannot keep the pairing.
    const handler = routes[name] as Handler;
    app[endpoint.method](
      endpoint.path,
      endpoint.produces ? [compression()] : [],
      endpoint.upload ? [limitArrivingUploads(context.settings)] : [],
      serveCall(context, name, endpoint, handler),
    );
  }

  app.use(compression(), serveWebApp());
  app.use(() => {
    throw notFound('There is no such call.');
  });
  app.use(handleErrors(context.log));
  return app;
}

function trustProxy(app: Express, { settings }: Context) {
  try {
    app.set('trust proxy', settings.TRUST_PROXY);
  } catch {
    throw new OperatorError(
      'Bad setting TRUST_PROXY: expected a number of proxies or their addresses.',
    );
  }
}
