import { expect } from 'vitest';
import { aUser } from '../../__tests__/support/builders';
import { httpClient } from '../../__tests__/support/httpClient';
import { test } from '../../__tests__/support/test';
import { aVisitor } from '../../__tests__/support/visitor';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';

async function askForCodes(visitor, count) {
  for (let i = 0; i < count; i++) await visitor.askForCode();
}

async function guessWrong(visitor, count) {
  const wrongCode = visitor.lastCode() === '000000' ? '000001' : '000000';
  for (let i = 0; i < count; i++) await visitor.verify(wrongCode);
}

/** Leaves the last code with one try. */
async function guessWrongTwentyTimes(visitor) {
  for (let i = 0; i < 5; i++) {
    await visitor.askForCode();
    await guessWrong(visitor, 4);
  }
}

test.for([
  ['email', 'ada@example.edu'],
  ['phone', '+14155550123'],
])('a newcomer signs in by %s', async ([field, contact], { server }) => {
  const { body } = await aVisitor(server, contact).signIn();

  const me = await httpClient(server.url, body.token).get('/me');

  expect(me.body).toEqual({ ...body.user, [field]: contact });
});

test('another spelling reaches the same account', async ({ server }) => {
  const ada = aUser(server, 'ada@example.edu');

  const { body } = await aVisitor(server, ' Ada@Example.EDU ').signIn();

  expect(body.user.id).toBe(ada.id);
});

test('asking for a code does not tell who has an account', async ({
  server,
}) => {
  const known = await aVisitor(server, aUser(server).contact).askForCode();
  const unknown = await aVisitor(server).askForCode();

  expect(known.status).toBe(202);
  expect([unknown.status, unknown.body]).toEqual([202, known.body]);
});

test('a code pasted with spaces works', async ({ server }) => {
  const visitor = aVisitor(server);
  await visitor.askForCode();

  const answer = await visitor.verify(
    visitor.lastCode().replace(/.../g, '$& ')
  );

  expect(answer.status).toBe(200);
});

test("one person's code does not sign in another", async ({ server }) => {
  const ada = aVisitor(server, 'ada@example.edu');
  await ada.askForCode();

  const answer = await aVisitor(server, 'bo@example.edu').verify(
    ada.lastCode()
  );

  expect(answer.status).toBe(422);
});

test('a code works once', async ({ server }) => {
  const visitor = aVisitor(server);
  await visitor.signIn();

  const answer = await visitor.verify();

  expect(answer).toMatchObject({ status: 422, body: { code: 'code_expired' } });
});

test.for([
  [9, 200],
  [10, 422],
])('a code %i minutes old gets %i', async ([minutes, status], { server }) => {
  const visitor = aVisitor(server);
  await visitor.askForCode();
  server.clock.skip(minutes * MINUTE_MS);

  expect((await visitor.verify()).status).toBe(status);
});

test.for([
  [4, 200],
  [5, 422],
])(
  'the right code after %i wrong ones gets %i',
  async ([wrong, status], { server }) => {
    const visitor = aVisitor(server);
    await visitor.askForCode();
    await guessWrong(visitor, wrong);

    expect((await visitor.verify()).status).toBe(status);
  }
);

test('a sixth code in an hour must wait, even after a restart', async ({
  server,
}) => {
  const visitor = aVisitor(server);
  await askForCodes(visitor, 5);
  server.clock.skip(20 * MINUTE_MS);
  await server.restart();

  expect(await visitor.askForCode()).toMatchObject({
    status: 429,
    body: { message: 'Too many codes requested. Try again in 40 minutes.' },
  });
});

test('codes are sent again after the hour', async ({ server }) => {
  const visitor = aVisitor(server);
  await askForCodes(visitor, 5);
  server.clock.skip(HOUR_MS);

  expect((await visitor.askForCode()).status).toBe(202);
});

test('after twenty wrong codes even the right one must wait', async ({
  server,
}) => {
  const visitor = aVisitor(server);
  await guessWrongTwentyTimes(visitor);

  expect(await visitor.verify()).toMatchObject({
    status: 429,
    body: { message: 'Too many wrong codes. Try again in 24 hours.' },
  });
});

test('wrong codes are forgotten after a day', async ({ server }) => {
  const visitor = aVisitor(server);
  await guessWrongTwentyTimes(visitor);
  server.clock.skip(DAY_MS);

  expect((await visitor.signIn()).status).toBe(200);
});

test.for([
  ['broken JSON', '{"contact":', 400],
  ['a number', { contact: 4155550123 }, 400],
  ['a name', { contact: 'Ada' }, 422],
  ['a huge body', { contact: 'a'.repeat(20_000) }, 413],
])('%s is refused and sends nothing', async ([, body, status], { server }) => {
  const answer = await server.anonymous.post('/auth/code', body);

  expect(answer.status).toBe(status);
  expect(server.outbox).toEqual([]);
});
