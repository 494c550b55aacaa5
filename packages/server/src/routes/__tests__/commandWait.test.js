import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { COMMAND_TIMEOUT_MS, SERVER_TIME_HEADER } from '@kickstand/shared';
import { expect } from 'vitest';
import { aCommand, aLinkedVehicle } from '../../__tests__/support/commands';
import { test } from '../../__tests__/support/test';

/** An unlock whose wait has reached the server, as "100 Continue" proves. */
async function anAwaitedUnlock(server) {
  const vehicle = await aLinkedVehicle(server);
  const command = await aCommand(vehicle, 'unlock');
  const path = `/commands/${command.id}?wait=true`;
  const request = get(server.url + path, {
    headers: {
      Authorization: `Bearer ${vehicle.owner.token}`,
      Expect: '100-continue',
    },
  });
  const answer = once(request, 'response').then(async ([response]) => ({
    status: response.statusCode,
    headers: new Headers(response.headers),
    body: await json(response),
  }));
  await once(request, 'continue');
  return { vehicle, command, path, request, answer };
}

test('a wait ends as soon as the module answers', async ({ server }) => {
  const { vehicle, command, answer } = await anAwaitedUnlock(server);

  await vehicle.link.obey(command);

  expect((await answer).body.state).toBe('succeeded');
});

test('a wait outlasts a change of settings', async ({ server }) => {
  const { vehicle, command, answer } = await anAwaitedUnlock(server);
  await vehicle.owner.patch(vehicle.path, { alarmSensitivity: 'high' });

  await vehicle.link.obey(command);

  expect((await answer).body.state).toBe('succeeded');
});

test('a wait ends when the command times out', async ({ server }) => {
  const { answer } = await anAwaitedUnlock(server);

  server.clock.skip(COMMAND_TIMEOUT_MS);

  expect((await answer).body.state).toBe('timed_out');
});

test('a wait tells the time at its end, not at its start', async ({
  server,
}) => {
  const { answer } = await anAwaitedUnlock(server);

  server.clock.skip(COMMAND_TIMEOUT_MS);

  const { headers } = await answer;
  expect(Number(headers.get(SERVER_TIME_HEADER))).toBe(server.clock.now());
});

test('a wait ends when the vehicle is unbound', async ({ server }) => {
  const { vehicle, answer } = await anAwaitedUnlock(server);

  await vehicle.owner.delete(vehicle.path);

  expect((await answer).status).toBe(404);
});

test('a wait is answered before the server shuts down', async ({ server }) => {
  const { answer } = await anAwaitedUnlock(server);

  await server.restart();

  expect((await answer).body.state).toBe('timed_out');
});

test('an app that was closed while waiting learns the result later', async ({
  server,
}) => {
  const { vehicle, command, path, request, answer } =
    await anAwaitedUnlock(server);
  request.destroy();
  await expect(answer).rejects.toThrow();

  await vehicle.link.obey(command);

  expect((await vehicle.owner.get(path)).body.state).toBe('succeeded');
});
