// Holds the codec to the bytes that docs/module-protocol.md promises.

import { createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import * as bluetooth from '..';

const page = readFileSync(
  new URL('../../../../../docs/module-protocol.md', import.meta.url),
  'utf8'
);
const printed = name =>
  bluetooth.fromHex(page.match(new RegExp(`^${name} +([0-9a-f]+)$`, 'm'))[1]);

const hmac = (key, message) =>
  new Uint8Array(createHmac('sha256', key).update(message).digest());
const lock = { locked: true, relocked: false, secondsSinceLock: 600 };
const exchange = {
  hmac,
  key: printed('phoneKey'),
  deviceId: 'KS-000042',
  challenge: printed('challenge'),
};

const made = {
  advertisement: bluetooth.encodeAdvertisement({
    id: bluetooth.advertisedId('C0:4B:53:00:00:2A'),
    lock,
  }),
  phoneKey: bluetooth.deriveKey(hmac, printed('btKey'), 'rider', 3),
  challenge: bluetooth.encodeChallenge({ lock, nonce: printed('nonce') }),
  command: bluetooth.encodeCommand(exchange, {
    type: 'unlock',
    proximity: true,
    role: 'rider',
    epoch: 3,
  }),
  reply: bluetooth.encodeReply(exchange, printed('command'), {
    result: 'ok',
    locked: false,
    armed: false,
  }),
};

test.each(Object.keys(made))(
  "the worked example's %s is what the codec makes",
  name => {
    expect(made[name]).toEqual(printed(name));
  }
);

test.each(['Service', 'Challenge', 'Command', 'Reply'])(
  'the page gives the UUID of the %s',
  name => {
    const uuid = bluetooth[`${name.toUpperCase()}_UUID`];

    expect(page).toContain(`\`${uuid}\` | ${name}`);
  }
);
