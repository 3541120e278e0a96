import express, { Router } from 'express';
import servePrecompressed from 'express-static-gzip';
import { join } from 'node:path';
import { WEB_APP_FOLDER } from '../platform/package-files';

/** The browser build. Any page that a browser navigates to is the app's. */
export function serveWebApp(): Router {
  const hashedFiles = servePrecompressed(join(WEB_APP_FOLDER, 'assets'), {
    enableBrotli: true,
    serveStatic: { immutable: true, maxAge: '1y' },
  });
  return Router()
    .use('/assets', hashedFiles)
    .use(express.static(WEB_APP_FOLDER))
    .get('/{*page}', (request, response, next) => {
      if (request.headers.accept?.includes('text/html')) {
        response.sendFile('index.html', { root: WEB_APP_FOLDER });
      } else {
        next();
      }
    });
}
