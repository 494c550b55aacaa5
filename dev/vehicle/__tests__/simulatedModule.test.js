// The simulated module against the real gateway.

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from './support/simulate';

const read = async (vehicle, path = vehicle.path) =>
  (await vehicle.owner.get(path)).body;

async function command(vehicle, module, type) {
  const commandId = randomUUID();
  await vehicle.owner.post(`${vehicle.path}/commands`, { commandId, type });
  await module.settled();
  return read(vehicle, `/commands/${commandId}`);
}

test.for([
  ['ok', 'succeeded'],
  ['error', 'failed'],
  ['silent', 'sent'],
])(
  'set to answer %s, it leaves a remote unlock %s',
  async ([answering, state], { vehicle, module }) => {
    await module.setAnswering(answering);

    expect(await command(vehicle, module, 'unlock')).toMatchObject({ state });
  }
);

test('it refuses a remote lock while it is ridden', async ({
  vehicle,
  module,
}) => {
  await module.setRiding(true);

  expect(await command(vehicle, module, 'lock')).toMatchObject({
    failReason: 'Vehicle is moving',
  });
});

test('a ride with no signal becomes a trip once the signal is back', async ({
  server,
  vehicle,
  module,
}) => {
  await module.setSignal(false);
  await module.setRiding(true);
  server.clock.advance(20 * 60_000);
  await module.lockByHand();

  await module.setSignal(true);

  expect((await read(vehicle, '/trips')).items).toMatchObject([
    { distanceKm: 6 },
  ]);
});

test('it acknowledges settings that changed while it had no signal', async ({
  vehicle,
  module,
}) => {
  await module.setSignal(false);
  const { body } = await vehicle.owner.patch(vehicle.path, { lostMode: true });

  await module.setSignal(true);

  expect(body.settingsApplied).toBe(false);
  expect((await read(vehicle)).settingsApplied).toBe(true);
});

test('left alone, it reports often enough to stay online', async ({
  server,
  vehicle,
  module,
}) => {
  server.clock.advance(30 * 60_000);
  await module.settled();

  expect((await read(vehicle)).online).toBe(true);
});

test('it takes commands again after a server restart', async ({
  server,
  vehicle,
  module,
}) => {
  await server.restart();
  await module.settled();

  expect(await command(vehicle, module, 'honk')).toMatchObject({
    state: 'succeeded',
  });
});
