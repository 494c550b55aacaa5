// Finds or makes the database that the settings name.

import { existsSync, mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { openDatabase, type Db } from '../db/database';
import { keepFirstFingerprint } from '../db/keyFingerprint';
import { fingerprintOf } from '../services/secrets';
import { readSettings, trySetting } from './readSettings';
import { databaseSettings } from './settings';

/** Under another key, no binding code would match and no vehicle key open. */
export async function openKeyedDatabase(
  file: string,
  secretKey: Buffer
): Promise<Db> {
  const db = await trySetting('DATABASE_FILE', () => {
    const folder = dirname(file);
    if (!existsSync(folder)) mkdirSync(folder, { mode: 0o700 });
    return openDatabase(file);
  });

  const fingerprint = fingerprintOf(secretKey);
  if (keepFirstFingerprint(db, fingerprint) !== fingerprint) {
    db.close();
    throw new Error(`SECRET_KEY: ${file} was written with another key`);
  }
  return db;
}

/** For commands that make no sense on a new, empty database. */
export function existingDatabaseFile(): string {
  const { DATABASE_FILE } = readSettings(databaseSettings, process.env);
  if (!existsSync(DATABASE_FILE)) {
    throw new Error(`DATABASE_FILE: ${resolve(DATABASE_FILE)} does not exist`);
  }
  return DATABASE_FILE;
}
