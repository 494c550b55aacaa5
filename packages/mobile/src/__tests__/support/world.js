// The real server with simulated vehicles on it, all on one test clock. Whatever
// a test starts here is stopped after it.

import { act, cleanup } from '@testing-library/react-native';
import { startSimulatedModule } from '../../../../../dev/vehicle/simulatedModule';
import {
  aModule,
  aUser,
} from '../../../../server/src/__tests__/support/builders';
import {
  sampleCampus,
  startTestServer,
} from '../../../../server/src/__tests__/support/testServer';

export {
  aModule,
  aRider,
  aUser,
  RACK,
} from '../../../../server/src/__tests__/support/builders';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

const stops = [];
const requestsUnderWay = new Set();
let requestCount = 0;

export const stopAfterTest = stop => stops.push(stop);

afterEach(async () => {
  cleanup();
  while (stops.length > 0) await stops.pop()();
});

export async function aServer(overrides) {
  const server = await startTestServer(overrides);
  stopAfterTest(server.stop);
  return server;
}

/** A bound vehicle with a live module, locked unless `readings` say otherwise. */
export async function aVehicle(
  server,
  { owner = aUser(server), nickname = 'Blue Jay', ...readings } = {}
) {
  const factory = aModule(server);
  const { body } = await owner.post('/vehicles/bind', {
    vin: factory.vin,
    code: factory.bindingCode,
    nickname,
  });
  const module = await startSimulatedModule({
    factory,
    readings,
    serverUrl: server.url,
    clock: server.clock,
    campus: sampleCampus,
  });
  stopAfterTest(module.stop);
  // What happens next is then later than the first status.
  server.clock.skip(SECOND);
  return { id: body.id, path: `/vehicles/${body.id}`, owner, module, server };
}

/** Lets `settle` know of a phone's request. */
export function trackRequest(request) {
  const done = request
    .catch(() => {})
    .then(() => requestsUnderWay.delete(done));
  requestsUnderWay.add(done);
  requestCount += 1;
}

async function quiet() {
  do {
    await Promise.all(requestsUnderWay);
    await new Promise(setImmediate);
  } while (requestsUnderWay.size > 0);
}

/** Does something outside the app, then waits until the app has no more to ask. */
export async function settle(change = () => {}) {
  await act(async () => void (await change()));
  // Screens render as each `act` ends, and may then ask for more.
  let before;
  do {
    before = requestCount;
    await act(quiet);
  } while (requestCount > before || requestsUnderWay.size > 0);
}

/** Lives through some time in small steps, so that the radio and app keep up. */
export function pass({ clock }, ms, stepMs = 100) {
  return settle(async () => {
    for (let passed = 0; passed < ms; passed += stepMs) {
      await quiet();
      clock.advance(stepMs);
    }
  });
}

/** Reads from the server while the app goes on beside it. */
export async function read(user, path) {
  let answer;
  await settle(async () => (answer = await user.get(path)));
  return answer.body;
}

/** What the server has on record for a vehicle, newest first. */
export async function commandsOf({ owner, path }) {
  return (await read(owner, `${path}/commands`)).items;
}
