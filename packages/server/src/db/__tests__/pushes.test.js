import { expect } from 'vitest';
import { anAlert } from '../../__tests__/support/alerts';
import { aVehicle } from '../../__tests__/support/builders';
import { aPhone, aPushToken } from '../../__tests__/support/pushPhone';
import { test } from '../../__tests__/support/test';
import { DAY_MS } from '../../time';
import { deleteOldPushes, listPushesAfter } from '../pushes';

const queuedFor = (server, user) =>
  listPushesAfter(server.ctx.db, user.id, 0).map(({ type }) => type);

test('the clean-up keeps only what a phone or the fallback still needs', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const phone = await aPhone(server, vehicle.owner);
  anAlert(server, vehicle, { type: 'low_battery' });
  anAlert(server, vehicle, { type: 'vibration' });
  await phone.acknowledgeAll({ shown: false });
  anAlert(server, vehicle, { type: 'offline' });

  deleteOldPushes(server.ctx.db, server.clock.now());

  expect(queuedFor(server, vehicle.owner)).toEqual(['vibration', 'offline']);
});

test('a push waits no longer than a week for its phone', async ({ server }) => {
  const vehicle = await aVehicle(server);
  await aPushToken(vehicle.owner);
  anAlert(server, vehicle);

  deleteOldPushes(server.ctx.db, server.clock.now() + 8 * DAY_MS);

  expect(queuedFor(server, vehicle.owner)).toEqual([]);
});
