import { afterAll, expect, test } from 'vitest';
import {
  aRider,
  aUser,
  aVehicle,
  RACK,
} from '../../__tests__/support/builders';
import { startTestServer } from '../../__tests__/support/testServer';

const CALLERS = ['owner', 'rider', 'stranger', 'noToken'];

const SPOT = `${RACK.lat},${RACK.lng}`;
const CONTACT = { contact: 'bo@example.edu' };
const HONK = { commandId: 'honk-<id>', type: 'honk' };
const RECORD = {
  ...HONK,
  state: 'succeeded',
  createdAt: '2026-03-10T12:00:00Z',
  finishedAt: '2026-03-10T12:00:00Z',
};
const FENCE = {
  name: 'Dorm',
  centerLat: RACK.lat,
  centerLng: RACK.lng,
  radiusM: 200,
  alertOn: 'exit',
};

// The statuses are in the order of CALLERS. A `<name>` is filled in below.
// prettier-ignore
const ENDPOINTS = [
  ['GET /health',                               [200, 200, 200, 200]],
  ['POST /auth/code',                           [202, 202, 202, 202], CONTACT],
  ['POST /auth/verify',                         [422, 422, 422, 422], { contact: 'cy@example.edu', code: '123456' }],
  ['POST /auth/sign-out',                       [204, 204, 204, 401]],
  ['POST /auth/sign-out-others',                [204, 204, 204, 401]],
  ['GET /me',                                   [200, 200, 200, 401]],
  ['PATCH /me',                                 [200, 200, 200, 401], { displayName: 'Bo' }],
  ['GET /me/notifications',                     [200, 200, 200, 401]],
  ['PATCH /me/notifications',                   [200, 200, 200, 401], { offline: false }],
  ['POST /push-tokens',                         [204, 204, 204, 401], { token: 'phone-<id>', platform: 'ios' }],
  ['POST /vehicles/bind',                       [201, 409, 409, 401], { vin: '<vin>', code: '<code>' }],
  ['GET /vehicles',                             [200, 200, 200, 401]],
  ['GET /vehicles/<id>',                        [200, 200, 404, 401]],
  ['PATCH /vehicles/<id>',                      [200, 403, 404, 401], { lostMode: true }],
  ['DELETE /vehicles/<id>',                     [204, 403, 404, 401]],
  ['GET /vehicles/<id>/key',                    [200, 200, 404, 401]],
  ['GET /vehicles/<id>/members',                [200, 403, 404, 401]],
  ['POST /vehicles/<id>/members',               [201, 403, 404, 401], CONTACT],
  ['DELETE /vehicles/<id>/members/<riderId>',   [204, 403, 404, 401]],
  ['POST /vehicles/<id>/transfer',              [204, 403, 404, 401], { userId: '<riderId>' }],
  ['PATCH /vehicles/<id>/membership',           [200, 200, 404, 401], { proximityUnlock: true }],
  ['DELETE /vehicles/<id>/membership',          [409, 204, 404, 401]],
  ['POST /vehicles/<id>/commands',              [202, 202, 404, 401], HONK],
  ['GET /vehicles/<id>/commands',               [200, 200, 404, 401]],
  ['POST /vehicles/<id>/bluetooth-commands',    [201, 201, 404, 401], RECORD],
  ['GET /commands/<commandId>',                 [200, 200, 404, 401]],
  ['GET /commands/<commandId>?wait=true',       [200, 200, 404, 401]],
  ['GET /vehicles/<id>/geofences',              [200, 403, 404, 401]],
  ['POST /vehicles/<id>/geofences',             [201, 403, 404, 401], FENCE],
  ['PATCH /vehicles/<id>/geofences/<fenceId>',  [200, 403, 404, 401], { enabled: false }],
  ['DELETE /vehicles/<id>/geofences/<fenceId>', [204, 403, 404, 401]],
  ['POST /vehicles/<id>/guard-spot',            [200, 403, 404, 401]],
  ['GET /alerts',                               [200, 200, 200, 401]],
  ['GET /alerts/unread',                        [200, 200, 200, 401]],
  ['POST /alerts/read',                         [204, 204, 204, 401]],
  ['POST /alerts/<alertId>/read',               [204, 204, 404, 401]],
  ['GET /trips',                                [200, 200, 200, 401]],
  ['GET /trips/totals',                         [200, 200, 200, 401]],
  ['GET /campus',                               [200, 200, 200, 401]],
  ['GET /route?from=<spot>&to=<spot>',          [200, 200, 200, 401]],
  ['POST /gateway/status',                      [401, 401, 401, 401], {}],
];

const server = await startTestServer();
afterAll(() => server.stop());

/** A shared vehicle with one of everything that a path can name. */
async function aScene() {
  const vehicle = await aVehicle(server, { event: 'vibration' });
  const { id, owner, path, module } = vehicle;
  const rider = aRider(server, vehicle);
  const record = { ...RECORD, commandId: `earlier-${id}` };
  const names = {
    id,
    vin: module.vin,
    code: module.bindingCode,
    spot: SPOT,
    riderId: rider.id,
    commandId: (await owner.post(`${path}/bluetooth-commands`, record)).body.id,
    fenceId: (await owner.post(`${path}/geofences`, FENCE)).body.id,
    alertId: (await owner.get('/alerts')).body.items[0].id,
  };
  return {
    callers: {
      owner,
      rider,
      stranger: aUser(server),
      noToken: server.anonymous,
    },
    fillIn: text => text?.replace(/<(\w+)>/g, (_, name) => names[name]),
  };
}

async function statusFor(caller, call, body) {
  const { callers, fillIn } = await aScene();
  const [method, path] = call.split(' ');
  const request = callers[caller][method.toLowerCase()];
  return (await request(fillIn(path), fillIn(JSON.stringify(body)))).status;
}

test.for(ENDPOINTS)(
  '%s answers owner, rider, stranger and no token with %j',
  async ([call, statuses, body]) => {
    const answers = CALLERS.map(caller => statusFor(caller, call, body));

    expect(await Promise.all(answers)).toEqual(statuses);
  }
);
