// Properties of the frame codec, on seeded random input.

import { createHmac } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  advertisedId,
  BAD_TAG_REPLY,
  decodeAdvertisement,
  decodeChallenge,
  decodeCommand,
  decodeReply,
  deriveKey,
  encodeAdvertisement,
  encodeChallenge,
  encodeCommand,
  encodeReply,
  isCommandSigned,
  toHex,
} from '..';
import { COMMAND_TYPES } from '../../command';

const hmac = (key, message) =>
  createHmac('sha256', key).update(message).digest();
const forAll = (...property) =>
  fc.assert(fc.property(...property), { seed: 20260310, numRuns: 300 });

const bytes = length => fc.uint8Array({ minLength: length, maxLength: length });
const role = fc.constantFrom('owner', 'rider');
const epoch = fc.integer({ min: 0, max: 2 ** 32 - 1 });
const lock = fc.record({
  locked: fc.boolean(),
  relocked: fc.boolean(),
  secondsSinceLock: fc.nat(65_535),
});
const exchange = fc.record({
  hmac: fc.constant(hmac),
  key: bytes(32),
  deviceId: fc.string(),
  challenge: bytes(20),
});
const command = fc.record({
  type: fc.constantFrom(...COMMAND_TYPES),
  proximity: fc.boolean(),
  role,
  epoch,
});
const reply = fc.record({
  result: fc.constantFrom('ok', 'moving', 'lost', 'keyOutOfDate'),
  locked: fc.boolean(),
  armed: fc.boolean(),
});

function flipBit(frame, anyNumber) {
  const bit = anyNumber % (8 * frame.length);
  return frame.with(bit >> 3, frame[bit >> 3] ^ (1 << (bit % 8)));
}

test('an advertisement fits 13 bytes and reads back the same', () => {
  forAll(bytes(6).map(toHex), lock, (id, lock) => {
    const frame = encodeAdvertisement({ id, lock });

    expect(frame.length).toBeLessThanOrEqual(13);
    expect(decodeAdvertisement(frame)).toEqual({ id, lock });
  });
});

test('the advertised id is the same however the MAC is written', () => {
  expect(advertisedId('C0:4B:53:00:0A:01')).toBe('c04b53000a01');
  expect(advertisedId('c0-4b-53-00-0a-01')).toBe('c04b53000a01');
});

test('a challenge fits 20 bytes and reads back the same', () => {
  forAll(lock, bytes(16), (lock, nonce) => {
    const frame = encodeChallenge({ lock, nonce });

    expect(frame).toHaveLength(20);
    expect(decodeChallenge(frame)).toEqual({ lock, nonce });
  });
});

test('a lock long ago never wraps round to a recent one', () => {
  forAll(
    lock,
    fc.integer({ min: 65_536 }),
    bytes(16),
    (lock, secondsSinceLock, nonce) => {
      const frame = encodeChallenge({
        lock: { ...lock, secondsSinceLock },
        nonce,
      });

      expect(decodeChallenge(frame).lock.secondsSinceLock).toBe(65_535);
    }
  );
});

test('a command fits 20 bytes, verifies and reads back the same', () => {
  forAll(exchange, command, (exchange, command) => {
    const frame = encodeCommand(exchange, command);

    expect(frame).toHaveLength(20);
    expect(isCommandSigned(exchange, frame)).toBe(true);
    expect(decodeCommand(frame)).toEqual(command);
  });
});

test('a command with any bit changed does not verify', () => {
  forAll(exchange, command, fc.nat(), (exchange, command, bit) => {
    const frame = flipBit(encodeCommand(exchange, command), bit);

    expect(isCommandSigned(exchange, frame)).toBe(false);
  });
});

test.each(['key', 'challenge'])(
  'a command does not verify with any bit of the %s changed',
  part => {
    forAll(exchange, command, fc.nat(), (exchange, command, bit) => {
      const other = { ...exchange, [part]: flipBit(exchange[part], bit) };

      expect(isCommandSigned(other, encodeCommand(exchange, command))).toBe(
        false
      );
    });
  }
);

test('a command does not verify for another device', () => {
  forAll(exchange, command, (exchange, command) => {
    const other = { ...exchange, deviceId: `${exchange.deviceId}2` };

    expect(isCommandSigned(other, encodeCommand(exchange, command))).toBe(
      false
    );
  });
});

test('a reply fits 20 bytes and reads back the same', () => {
  forAll(exchange, bytes(20), reply, (exchange, sent, reply) => {
    const frame = encodeReply(exchange, sent, reply);

    expect(frame.length).toBeLessThanOrEqual(20);
    expect(decodeReply(exchange, sent, frame)).toEqual(reply);
  });
});

test('a reply with any bit changed is not believed', () => {
  forAll(exchange, bytes(20), reply, fc.nat(), (exchange, sent, reply, bit) => {
    const frame = flipBit(encodeReply(exchange, sent, reply), bit);

    expect(decodeReply(exchange, sent, frame)).toBeNull();
  });
});

test('a reply cut short is not believed', () => {
  forAll(
    exchange,
    bytes(20),
    reply,
    fc.nat(14),
    (exchange, sent, reply, length) => {
      const frame = encodeReply(exchange, sent, reply).subarray(0, length);

      expect(decodeReply(exchange, sent, frame)).toBeNull();
    }
  );
});

test('a reply to another command is not believed', () => {
  forAll(exchange, bytes(20), reply, fc.nat(), (exchange, sent, reply, bit) => {
    const frame = encodeReply(exchange, flipBit(sent, bit), reply);

    expect(decodeReply(exchange, sent, frame)).toBeNull();
  });
});

test('a reply to another challenge is not believed', () => {
  forAll(exchange, bytes(20), reply, fc.nat(), (exchange, sent, reply, bit) => {
    const challenge = flipBit(exchange.challenge, bit);
    const frame = encodeReply({ ...exchange, challenge }, sent, reply);

    expect(decodeReply(exchange, sent, frame)).toBeNull();
  });
});

test('the unsigned refusal tells no lock state', () => {
  forAll(exchange, bytes(20), (exchange, sent) => {
    expect(decodeReply(exchange, sent, BAD_TAG_REPLY)).toEqual({
      result: 'badTag',
    });
  });
});

test('bytes of any other length are no frame', () => {
  const stray = fc
    .uint8Array({ maxLength: 40 })
    .filter(({ length }) => length !== 9 && length !== 20);

  forAll(stray, frame => {
    expect(decodeAdvertisement(frame)).toBeNull();
    expect(decodeChallenge(frame)).toBeNull();
    expect(decodeCommand(frame)).toBeNull();
  });
});

test('each role and epoch has a key of its own', () => {
  forAll(bytes(32), fc.nat(), (vehicleKey, epoch) => {
    const keys = [
      vehicleKey,
      deriveKey(hmac, vehicleKey, 'owner', epoch),
      deriveKey(hmac, vehicleKey, 'rider', epoch),
      deriveKey(hmac, vehicleKey, 'owner', epoch + 1),
    ];

    expect(new Set(keys.map(toHex)).size).toBe(keys.length);
  });
});
