// Opens the SQLite file, and runs plain SQL with each statement prepared once.

import Database from 'better-sqlite3';
import { migrate } from './migrate';

export interface Db {
  get: <Row>(sql: string, ...params: unknown[]) => Row | undefined;
  all: <Row>(sql: string, ...params: unknown[]) => Row[];
  run: (sql: string, ...params: unknown[]) => Database.RunResult;
  /** All of `work` or none of it. Nests as a savepoint. */
  transaction: <Result>(work: () => Result) => Result;
  close: () => void;
}

/** A record as SQLite holds it, with 0 and 1 for booleans. */
export type Stored<Record> = {
  [Key in keyof Record]: Record[Key] extends boolean ? number : Record[Key];
};

export function openDatabase(file: string): Db {
  const sqlite = new Database(file);
  migrate(sqlite);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // 64 MB holds the statuses and fences of 10,000 vehicles.
  sqlite.pragma('cache_size = -64000');

  const statements = new Map<string, Database.Statement>();
  function prepared<Row>(sql: string) {
    let statement = statements.get(sql);
    if (!statement) {
      statement = sqlite.prepare(sql);
      statements.set(sql, statement);
    }
    return statement as Database.Statement<unknown[], Row>;
  }

  const atomically = sqlite.transaction((work: () => unknown) => work());

  return {
    get: <Row>(sql: string, ...params: unknown[]) =>
      prepared<Row>(sql).get(...params),
    all: <Row>(sql: string, ...params: unknown[]) =>
      prepared<Row>(sql).all(...params),
    run: (sql, ...params) => prepared(sql).run(...params),
    // Immediate, so that an operator command writing beside the server makes
    // it wait instead of fail.
    transaction: <Result>(work: () => Result) =>
      atomically.immediate(work) as Result,
    close: () => sqlite.close(),
  };
}

/** Copies one moment of the database, without holding up its writers. */
export function copyDatabase(file: string, target: string): void {
  const sqlite = new Database(file, { readonly: true });
  try {
    sqlite.prepare('VACUUM INTO ?').run(target);
  } finally {
    sqlite.close();
  }
}
