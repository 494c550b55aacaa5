import { expect } from 'vitest';
import {
  aRider,
  aUser,
  aVehicle,
  RACK,
} from '../../__tests__/support/builders';
import {
  aFencedVehicle,
  alertTypes,
  east,
  postFence,
  readFences,
  reportEvery,
} from '../../__tests__/support/fences';
import { test } from '../../__tests__/support/test';

const NO_FIX = { lat: null, lng: null };
const HOURS_UNDER_WAY = { from: '11:00', to: '13:00', timeZone: 'UTC' };

const postFences = (vehicle, length) =>
  Promise.all(Array.from({ length }, () => postFence(vehicle)));

test('a new fence is on at all hours, and knows where the vehicle is', async ({
  server,
}) => {
  const vehicle = await aVehicle(server, east(500));

  const { status, body } = await postFence(vehicle, { name: '  Library ' });

  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    vehicleId: vehicle.id,
    name: 'Library',
    centerLat: RACK.lat,
    centerLng: RACK.lng,
    radiusM: 200,
    alertOn: 'exit',
    enabled: true,
    onlyWhileLocked: false,
    activeHours: null,
    guardsSpot: false,
    insideNow: false,
  });
});

test('a vehicle with no position counts as inside', async ({ server }) => {
  const { body } = await postFence(await aVehicle(server, NO_FIX));

  expect(body.insideNow).toBe(true);
});

test('fences are listed in the order drawn, with their names as typed', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const names = ["St John's", '🛵'.repeat(30), '图书馆', 'Gym'];
  for (const name of names) await postFence(vehicle, { name });

  expect((await readFences(vehicle)).map(({ name }) => name)).toEqual(names);
});

test.for([
  ['name', '   '],
  ['name', 'x'.repeat(31)],
  ['radiusM', 99],
  ['radiusM', 5001],
  ['centerLat', 91],
  ['alertOn', 'never'],
  ['activeHours', { ...HOURS_UNDER_WAY, from: '24:00' }],
  ['activeHours', { ...HOURS_UNDER_WAY, from: '13:00' }],
  ['activeHours', { ...HOURS_UNDER_WAY, timeZone: 'Campus/North' }],
])('a %s of %j is refused by name', async ([field, value], { server }) => {
  const { status, body } = await postFence(await aVehicle(server), {
    [field]: value,
  });

  expect(status).toBe(400);
  expect(body.message).toContain(field);
});

test('the limit of ten holds under concurrent requests', async ({ server }) => {
  const vehicle = await aVehicle(server);

  const answers = await postFences(vehicle, 14);

  expect(answers.filter(({ status }) => status === 409)).toHaveLength(4);
  expect(await readFences(vehicle)).toHaveLength(10);
});

test.for([
  ['rider', 403, aRider],
  ['stranger', 404, server => aUser(server)],
])(
  'a %s gets %i from every call',
  async ([, expected, aPerson], { server }) => {
    const vehicle = await aFencedVehicle(server);
    const person = aPerson(server, vehicle);

    const answers = await Promise.all([
      person.get(`${vehicle.path}/geofences`),
      person.post(`${vehicle.path}/geofences`, {}),
      person.post(`${vehicle.path}/guard-spot`),
      person.patch(vehicle.fencePath, { enabled: false }),
      person.delete(vehicle.fencePath),
    ]);

    expect(answers.map(({ status }) => status)).toEqual(
      Array(5).fill(expected)
    );
  }
);

test('a fence cannot be reached through another vehicle', async ({
  server,
}) => {
  const [fence] = await readFences(await aFencedVehicle(server));
  const { owner, path } = await aVehicle(server);

  const { status } = await owner.delete(`${path}/geofences/${fence.id}`);

  expect(status).toBe(404);
});

test('deleting a fence keeps its name on past alerts', async ({ server }) => {
  const vehicle = await aFencedVehicle(server);
  await vehicle.module.report(east(500));

  await vehicle.owner.delete(vehicle.fencePath);

  expect(await readFences(vehicle)).toEqual([]);
  expect((await vehicle.owner.get('/alerts')).body.items).toMatchObject([
    { fenceName: 'Dorm' },
  ]);
});

test.for([
  ['new', { activeHours: HOURS_UNDER_WAY }, {}],
  ['resized', { radiusM: 1000 }, { radiusM: 100 }],
  ['moved', { centerLng: east(500).lng }, { centerLng: RACK.lng }],
  ['rescheduled', {}, { activeHours: HOURS_UNDER_WAY }],
])(
  'a %s fence does not fire by itself',
  async ([, fence, changes], { server }) => {
    const away = { ...east(500), locked: false };
    const vehicle = await aFencedVehicle(server, { fence, ...away });

    const { body } = await vehicle.owner.patch(vehicle.fencePath, changes);
    await vehicle.module.report(away);

    expect(body).toMatchObject({ ...fence, ...changes, insideNow: false });
    expect(await alertTypes(vehicle)).toEqual([]);
  }
);

test('a fence switched on after the vehicle left does not fire', async ({
  server,
}) => {
  const vehicle = await aFencedVehicle(server, { fence: { enabled: false } });
  await vehicle.module.report(east(500));

  await vehicle.owner.patch(vehicle.fencePath, { enabled: true });
  await vehicle.module.report(east(500));

  expect(await alertTypes(vehicle)).toEqual([]);
});

test('renaming a fence does not swallow a crossing under way', async ({
  server,
}) => {
  const vehicle = await aFencedVehicle(server, east(190));
  await vehicle.module.report(east(220));
  const [fence] = await readFences(vehicle);

  await vehicle.owner.patch(vehicle.fencePath, { ...fence, name: 'Hall' });
  await reportEvery(10, server, vehicle, [east(220)]);

  expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
});
