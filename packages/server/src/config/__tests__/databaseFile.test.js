import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { scratchFile } from '../../__tests__/support/scratchFile';
import { openKeyedDatabase } from '../databaseFile';

const KEY = Buffer.alloc(32, 1);

async function aDatabaseFile({ format } = {}) {
  const file = scratchFile('data/kickstand.sqlite');
  const db = await openKeyedDatabase(file, KEY);
  if (format) db.run(`PRAGMA user_version = ${format}`);
  db.close();
  return file;
}

test('a database opened again still syncs every commit to disk', async () => {
  const db = await openKeyedDatabase(await aDatabaseFile(), KEY);

  expect(db.get('PRAGMA journal_mode')).toEqual({ journal_mode: 'wal' });
  expect(db.get('PRAGMA synchronous')).toEqual({ synchronous: 2 });
  db.close();
});

test('another SECRET_KEY is refused', async () => {
  const opening = openKeyedDatabase(await aDatabaseFile(), Buffer.alloc(32, 2));

  await expect(opening).rejects.toThrow(/^SECRET_KEY: .*another key/);
});

test('a database from a newer release is refused untouched', async () => {
  const file = await aDatabaseFile({ format: 999 });
  const before = readFileSync(file);

  await expect(openKeyedDatabase(file, KEY)).rejects.toThrow(
    /^DATABASE_FILE: .*newer Kickstand/
  );
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a file that is no database is refused by name', async () => {
  const file = scratchFile('notes.txt');
  writeFileSync(file, 'Remember to lock up.');

  await expect(openKeyedDatabase(file, KEY)).rejects.toThrow(
    /^DATABASE_FILE: .*not a database/
  );
});
