// `backup FILE`: a consistent copy of the database, while the server runs.

import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Command } from 'commander';
import { existingDatabaseFile } from '../config/databaseFile';
import { copyDatabase } from '../db/database';

export const backupCommand = new Command('backup')
  .description(
    'make a consistent copy of the database, also while it is in use'
  )
  .argument('<file>', 'where to write the copy; must not exist yet')
  .action(backup);

function backup(file: string): void {
  const source = existingDatabaseFile();
  if (existsSync(file)) {
    throw new Error(`${file} already exists; give the backup a new name.`);
  }
  if (!existsSync(dirname(file))) {
    throw new Error(`The folder ${dirname(file)} does not exist.`);
  }

  // Renamed only once whole, so that half a copy never passes for a backup.
  const partial = `${file}.${process.pid}.partial`;
  writeFileSync(partial, '', { flag: 'wx', mode: 0o600 });
  try {
    copyDatabase(source, partial);
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
  console.log(`Backed up ${source} to ${file}.`);
}
