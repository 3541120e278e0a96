import type { Context } from '../platform/context';

/** Work that one of the server processes does once in each period. */
export interface Job {
  name: string;
  periodMs: number;
  run(context: Context): Promise<void>;
}
