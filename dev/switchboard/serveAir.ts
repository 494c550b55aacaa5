// Carries Bluetooth and the phone's switches to a phone in another process.

import { every, systemClock } from '@kickstand/shared';
import { fromHex, toHex } from '@kickstand/shared/bluetooth';
import type { WebSocket } from 'ws';
import type { PhoneSwitches } from '../phone/switches';
import type { SimulatedModule } from '../vehicle/simulatedModule';
import type { FromPhone, RadioAnswer, RadioCall, ToPhone } from './airMessages';

const ADVERTISE_EVERY_MS = 250;

export function serveAir(
  socket: WebSocket,
  modules: SimulatedModule[],
  switches: PhoneSwitches
): void {
  const connected = new Set<SimulatedModule>();
  const send = (message: ToPhone) => socket.send(JSON.stringify(message));

  function advertise() {
    const entries = modules.map(({ btMac, advertisement }) => {
      const bytes = advertisement();
      return [btMac, bytes && toHex(bytes)] as const;
    });
    send({ advertisements: Object.fromEntries(entries) });
  }

  function carryOut(module: SimulatedModule, request: RadioCall): RadioAnswer {
    if (request.call === 'connect') {
      if (!module.connect()) return null;
      connected.add(module);
    } else if (!connected.has(module)) {
      return null;
    } else if (request.call === 'read') {
      return toHex(module.read(request.characteristic));
    } else if (request.call === 'write') {
      module.write(request.characteristic, fromHex(request.value));
    } else {
      module.disconnect();
      connected.delete(module);
    }
    return '';
  }

  function receive(message: FromPhone) {
    if ('changes' in message) return switches.set(message.changes);
    const module = modules.find(({ btMac }) => btMac === message.btMac);
    const answer = module ? carryOut(module, message) : null;
    // First, so that the phone never hears a lock state older than its answer.
    advertise();
    send({ answer });
  }

  const stopAdvertising = every(systemClock, ADVERTISE_EVERY_MS, advertise);
  const stopWatching = switches.watch(
    phone => phone,
    phone => send({ phone })
  );
  send({ phone: switches.get() });

  socket.on('message', (data: Buffer) => {
    try {
      receive(JSON.parse(data.toString()) as FromPhone);
    } catch {
      socket.terminate();
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    stopAdvertising();
    stopWatching();
    for (const module of connected) module.disconnect();
  });
}
