import { Command } from 'commander';
import { once } from 'node:events';
import { preloadLiveSales } from '../features/sales/nearby/live-sales';
import { scheduleJobs } from '../jobs/scheduler';
import type { Context } from '../platform/context';
import { startServer } from '../server';
import { withContext } from './with-context';

export async function serveUntilStopped(
  context: Context,
  onListening: (url: string) => void,
) {
  const askedToStop = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  const server = await startServer(context);
  const stopJobs = scheduleJobs(context);
  preloadLiveSales(context);
  onListening(server.url);

  await askedToStop;
  await Promise.all([server.stop(), stopJobs()]);
}

async function serve(context: Context) {
  const admin = await context.db('users').where({ role: 'admin' }).first('id');
  await serveUntilStopped(context, url => {
    console.log(`Yard Sale is running at ${url}`);
    if (!admin) {
      console.log(
        'There is no moderator yet. Register in the app, then run: yard-sale admin grant EMAIL',
      );
    }
  });
}

export const serveCommand = new Command('serve')
  .description('serve the API, the socket and the browser build on one port')
  .action(() => withContext(serve));
