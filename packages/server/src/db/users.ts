// The users table.

import type { User } from '@kickstand/shared';
import { toIso } from '../time';
import type { Db } from './database';

type UserRow = Omit<User, 'createdAt'> & { createdAt: number };

const toUser = (row: UserRow): User => ({
  ...row,
  createdAt: toIso(row.createdAt),
});

export function insertUser(db: Db, row: UserRow): User {
  db.run(
    `INSERT INTO users (id, phone, email, displayName, createdAt)
     VALUES (:id, :phone, :email, :displayName, :createdAt)`,
    row
  );
  return toUser(row);
}

export function findUser(db: Db, id: string): User | undefined {
  const row = db.get<UserRow>('SELECT * FROM users WHERE id = ?', id);
  return row && toUser(row);
}

export function findUserByContact(db: Db, contact: string): User | undefined {
  const row = db.get<UserRow>(
    'SELECT * FROM users WHERE phone = :contact OR email = :contact',
    { contact }
  );
  return row && toUser(row);
}

export function renameUser(db: Db, id: string, displayName: string): void {
  db.run('UPDATE users SET displayName = ? WHERE id = ?', displayName, id);
}
