// Brings a database up to date with the numbered files in `migrations/`.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from 'better-sqlite3';

const FOLDER = join(import.meta.dirname, 'migrations');

export function migrate(sqlite: Database): void {
  // Immediate, so that two programs started together take turns.
  sqlite.transaction(applyMissing).immediate(sqlite);
}

function applyMissing(sqlite: Database): void {
  const files = readdirSync(FOLDER)
    .filter(name => name.endsWith('.sql'))
    .sort();
  const applied = sqlite.pragma('user_version', { simple: true }) as number;
  if (applied > files.length) {
    throw new Error(
      `${sqlite.name} was written by a newer Kickstand (format ${applied}; this release reads up to ${files.length}).`
    );
  }
  if (applied === files.length) return;

  for (const file of files.slice(applied)) {
    sqlite.exec(readFileSync(join(FOLDER, file), 'utf8'));
  }
  sqlite.pragma(`user_version = ${files.length}`);
}
