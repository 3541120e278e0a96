import type { Database, Statement } from 'better-sqlite3';

/** Groups values by key on disk, since a state's worth does not fit in memory. */
export class Spool<Value> {
  private readonly insertValue: Statement<[string]>;
  private readonly insertKey: Statement<[string, number | bigint]>;

  constructor(
    private readonly scratch: Database,
    private readonly name: string,
  ) {
    scratch.exec(`
      create table ${name} (id integer primary key, json text);
      create table ${name}_keys (key text, id integer);`);
    this.insertValue = scratch.prepare(`insert into ${name} (json) values (?)`);
    this.insertKey = scratch.prepare(`insert into ${name}_keys values (?, ?)`);
  }

  add(keys: string[], value: Value): void {
    const { lastInsertRowid } = this.insertValue.run(JSON.stringify(value));
    keys.forEach(key => this.insertKey.run(key, lastInsertRowid));
  }

  /** Can be read once. `share` tells how far the reading has come. */
  *groups(): Generator<{ key: string; values: Value[]; share: number }> {
    const { scratch, name } = this;
    scratch.exec(`create index ${name}_order on ${name}_keys (key, id)`);
    const keys = scratch
      .prepare<[], string>(`select distinct key from ${name}_keys`)
      .pluck()
      .all();
    const valuesOf = scratch
      .prepare<[string], string>(
        `select json from ${name}_keys join ${name} using (id) where key = ?`,
      )
      .pluck();
    for (const [index, key] of keys.entries()) {
      const values = valuesOf.all(key).map((json): Value => JSON.parse(json));
      yield { key, values, share: (index + 1) / keys.length };
    }
  }
}
