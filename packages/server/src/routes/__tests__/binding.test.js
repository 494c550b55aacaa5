import { expect } from 'vitest';
import { bind } from '../../__tests__/support/bind';
import { aModule, aUser, aVehicle } from '../../__tests__/support/builders';
import { test } from '../../__tests__/support/test';

const WRONG_CODE = { code: '99999999' };
const MISMATCH = { status: 422, body: { message: 'Code does not match' } };

async function failTenTimes(user, module) {
  for (let i = 0; i < 10; i++) await bind(user, module, WRONG_CODE);
}

test('the right code makes the caller the owner', async ({ server }) => {
  const user = aUser(server);

  const answer = await bind(user, aModule(server), { nickname: 'Blue' });

  expect(answer).toMatchObject({
    status: 201,
    body: { nickname: 'Blue', role: 'owner' },
  });
  expect((await user.get('/vehicles')).body).toEqual([answer.body]);
});

test.for([undefined, null, ' '])(
  'with the nickname %j a vehicle goes by its model',
  async (nickname, { server }) => {
    const module = aModule(server);

    const { body } = await bind(aUser(server), module, { nickname });

    expect(body.nickname).toBe(module.model);
  }
);

test('a VIN and code may be pasted loosely', async ({ server }) => {
  const module = aModule(server);
  const pasted = { vin: ` ${module.vin.toLowerCase()} `, code: '0123-4567' };

  expect((await bind(aUser(server), module, pasted)).status).toBe(201);
});

test.for([
  [{ vin: 'LKSTEST000000001' }, 'vin: Use 17'],
  [{ vin: 'LKSTESTO000000001' }, 'no I, O or Q'],
  [{ code: '1234567' }, 'code: Use all 8 digits'],
  [{ nickname: 'a'.repeat(31) }, 'nickname: Use at most 30'],
])('%j is refused with "%s"', async ([changes, cause], { server }) => {
  const answer = await bind(aUser(server), aModule(server), changes);

  expect(answer.status).toBe(400);
  expect(answer.body.message).toContain(cause);
});

test('an unknown VIN looks like a wrong code', async ({ server }) => {
  const unknown = { vin: 'LKS00000000000000', bindingCode: '01234567' };

  expect(await bind(aUser(server), unknown)).toMatchObject(MISMATCH);
});

test('a wrong code does not tell that a vehicle is bound', async ({
  server,
}) => {
  const { module } = await aVehicle(server);

  expect(await bind(aUser(server), module, WRONG_CODE)).toMatchObject(MISMATCH);
});

test("another owner's vehicle cannot be bound", async ({ server }) => {
  const { module } = await aVehicle(server);

  expect(await bind(aUser(server), module)).toMatchObject({
    status: 409,
    body: { message: 'Vehicle already bound; ask its owner to share' },
  });
});

test('binding again gives the owner the same vehicle', async ({ server }) => {
  const { id, owner, module } = await aVehicle(server);

  expect(await bind(owner, module)).toMatchObject({
    status: 201,
    body: { id },
  });
});

test('an account that keeps guessing must wait', async ({ server }) => {
  const guesser = aUser(server);
  await failTenTimes(guesser, aModule(server));

  expect((await bind(guesser, aModule(server))).status).toBe(429);
});

test('one guesser cannot shut the buyer out', async ({ server }) => {
  const module = aModule(server);
  const guesser = aUser(server);
  await failTenTimes(guesser, module);
  await failTenTimes(guesser, module);

  expect((await bind(aUser(server), module)).status).toBe(201);
});

test('fresh accounts do not buy more guesses at one VIN', async ({
  server,
}) => {
  const module = aModule(server);
  await failTenTimes(aUser(server), module);
  await failTenTimes(aUser(server), module);

  expect((await bind(aUser(server), module)).status).toBe(429);
});
