import {
  closeContext,
  openContext,
  type Context,
  type ContextOptions,
} from '../platform/context';
import { parseSettings, type Settings } from '../platform/settings';

/** Opens the database for one command and closes it afterwards. */
export async function withContext<Result>(
  work: (context: Context) => Promise<Result>,
  settings: Settings = parseSettings(process.env),
  options?: ContextOptions,
) {
  const context = await openContext(settings, options);
  try {
    return await work(context);
  } finally {
    await closeContext(context);
  }
}
