import express, { Router, type RequestHandler } from 'express';
import servePrecompressed from 'express-static-gzip';
import { join } from 'node:path';
import { WEB_APP_FOLDER } from '../platform/package-files';

/** Link previews and link checkers fetch these without asking for HTML. */
const PUBLIC_PAGES = ['/map', '/listings', '/item/:id', '/seller/:id'];

const sendApp: RequestHandler = (_request, response) =>
  response.sendFile('index.html', { root: WEB_APP_FOLDER });

const onlyForBrowsers: RequestHandler = (request, _response, next) =>
  request.headers.accept?.includes('text/html') ? next() : next('route');

/** The browser build. Any page that a browser navigates to is the app's. */
export function serveWebApp(): Router {
  const hashedFiles = servePrecompressed(join(WEB_APP_FOLDER, 'assets'), {
    enableBrotli: true,
    serveStatic: { immutable: true, maxAge: '1y' },
  });
  return Router()
    .use('/assets', hashedFiles)
    .use(express.static(WEB_APP_FOLDER))
    .get(PUBLIC_PAGES, sendApp)
    .get('/{*page}', onlyForBrowsers, sendApp);
}
