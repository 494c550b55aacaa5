// `import-modules FILE.csv`: registers a factory's modules, all or none.

import { Command } from 'commander';
import { openKeyedDatabase } from '../config/databaseFile';
import { readSettings } from '../config/readSettings';
import { keyedDatabaseSettings } from '../config/settings';
import type { Db } from '../db/database';
import { parseInput } from '../parseInput';
import { Refusal } from '../refusal';
import { registerIfNew } from '../services/modules';
import { moduleRow } from './moduleRow';
import { readTable, type TableRow } from './readTable';

const MAX_PROBLEMS_SHOWN = 20;

export const importModulesCommand = new Command('import-modules')
  .description('register factory modules, all rows or none')
  .argument('<file>', 'a CSV file with one module a row')
  .action(importModules);

async function importModules(file: string): Promise<void> {
  const env = readSettings(keyedDatabaseSettings, process.env);
  const rows = readTable(file, Object.keys(moduleRow.shape));
  if (rows.length === 0) throw new Error('There are no rows under the header.');

  const db = await openKeyedDatabase(env.DATABASE_FILE, env.SECRET_KEY);
  try {
    const added = db.transaction(() => registerRows(db, env.SECRET_KEY, rows));
    console.log(
      `Modules: ${added} new, ${rows.length - added} already registered.`
    );
  } finally {
    db.close();
  }
}

/** Returns how many were new, or throws with the problem of each bad row. */
function registerRows(db: Db, secretKey: Buffer, rows: TableRow[]): number {
  const problems: string[] = [];
  const rowOfVin = new Map<string, number>();
  let added = 0;

  for (const { number, cells } of rows) {
    try {
      const module = parseInput(moduleRow, cells);
      const earlier = rowOfVin.get(module.vin);
      rowOfVin.set(module.vin, number);
      if (earlier)
        problems.push(`Row ${number}, vin: Duplicate of row ${earlier}`);
      else if (registerIfNew(db, secretKey, module)) added++;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push(`Row ${number}, ${error.message}`);
    }
  }
  if (problems.length === 0) return added;

  const summary = `Nothing was imported. Rows to mend: ${problems.length}.`;
  throw new Error(
    [...problems.slice(0, MAX_PROBLEMS_SHOWN), summary].join('\n')
  );
}
