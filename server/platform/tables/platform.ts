import 'knex';

declare module 'knex/types/tables' {
  interface Tables {
    counters: { name: string; value: number };
    quotas: { key: string; used: number; resetsAt: number };
  }
}
