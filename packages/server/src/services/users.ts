// Accounts.

import { randomUUID } from 'node:crypto';
import { DISPLAY_NAME_MAX_LENGTH, type User } from '@kickstand/shared';
import type { Context } from '../context';
import { findUserByContact, insertUser } from '../db/users';
import { isEmail } from './contacts';

export function findOrCreateUser(
  { db, clock }: Context,
  contact: string
): User {
  return (
    findUserByContact(db, contact) ??
    insertUser(db, {
      id: randomUUID(),
      phone: isEmail(contact) ? null : contact,
      email: isEmail(contact) ? contact : null,
      displayName: firstDisplayName(contact),
      createdAt: clock.now(),
    })
  );
}

function firstDisplayName(contact: string): string {
  return isEmail(contact)
    ? contact.split('@')[0].slice(0, DISPLAY_NAME_MAX_LENGTH)
    : `Rider ${contact.slice(-4)}`;
}
