import { expect, vi } from 'vitest';
import { test } from '../../__tests__/support/test';
import { aVisitor } from '../../__tests__/support/visitor';
import { SEND_TIMEOUT_MS } from '../../senders/senders';

const NOT_SENT = { status: 503, body: { code: 'code_not_sent' } };

const spyOnMail = server => vi.spyOn(server.ctx.senders, 'mail');

/** Resolves once a mail is on its way to a server that will never answer. */
function whenMailHangs(server) {
  return new Promise(resolve => {
    spyOnMail(server).mockImplementationOnce(
      () => new Promise(() => resolve())
    );
  });
}

test('a sender that is down gives a clear error', async ({ server }) => {
  spyOnMail(server).mockRejectedValue(new Error('down'));

  expect(await aVisitor(server).askForCode()).toMatchObject(NOT_SENT);
});

test('a sender that never answers is given up on', async ({ server }) => {
  const hanging = whenMailHangs(server);
  const answer = aVisitor(server).askForCode();
  await hanging;

  server.clock.skip(SEND_TIMEOUT_MS);

  expect(await answer).toMatchObject(NOT_SENT);
});

test('a mail that hangs holds up nobody else', async ({ server }) => {
  const hanging = whenMailHangs(server);
  const stuck = aVisitor(server, 'ada@example.edu').askForCode();
  await hanging;

  const answer = await aVisitor(server, 'bo@example.edu').signIn();

  expect(answer.status).toBe(200);
  server.clock.skip(SEND_TIMEOUT_MS);
  await stuck;
});

test('codes still on their way count toward the limit', async ({ server }) => {
  const visitor = aVisitor(server);
  spyOnMail(server).mockReturnValue(new Promise(() => {}));

  const answers = Array.from({ length: 6 }, visitor.askForCode);

  expect((await Promise.race(answers)).status).toBe(429);
  server.clock.skip(SEND_TIMEOUT_MS);
  await Promise.all(answers);
});

test('codes that were not sent spend no allowance', async ({ server }) => {
  const visitor = aVisitor(server);
  const mail = spyOnMail(server).mockRejectedValue(new Error('down'));
  for (let i = 0; i < 5; i++) await visitor.askForCode();
  mail.mockRestore();

  expect((await visitor.askForCode()).status).toBe(202);
});

test('a failed resend leaves the earlier code working', async ({ server }) => {
  const visitor = aVisitor(server);
  await visitor.askForCode();
  spyOnMail(server).mockRejectedValue(new Error('down'));
  await visitor.askForCode();

  expect((await visitor.verify()).status).toBe(200);
});
