import { expect, vi } from 'vitest';
import { test } from '../../__tests__/support/test';
import { findOrCreateUser } from '../../services/users';
import { groupCommits } from '../groupCommits';
import { findUserByContact } from '../users';

const CONTACTS = ['a@example.edu', 'b@example.edu', 'c@example.edu'];

test('the work of one turn shares one transaction', async ({ server }) => {
  const transaction = vi.spyOn(server.ctx.db, 'transaction');
  const commit = groupCommits(server.ctx.db);
  const work = vi.fn();

  await Promise.all([commit(work), commit(work)]);

  expect(work).toHaveBeenCalledTimes(2);
  expect(transaction).toHaveBeenCalledOnce();
});

test('work that fails is undone without failing its neighbours', async ({
  server,
}) => {
  const { ctx } = server;
  const commit = groupCommits(ctx.db);

  const outcomes = await Promise.allSettled(
    CONTACTS.map(contact =>
      commit(() => {
        findOrCreateUser(ctx, contact);
        if (contact === CONTACTS[1]) throw new Error('Broken');
      })
    )
  );

  const stored = CONTACTS.filter(contact => findUserByContact(ctx.db, contact));
  expect(outcomes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(stored).toEqual([CONTACTS[0], CONTACTS[2]]);
});
