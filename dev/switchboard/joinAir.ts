// The far end of `serveAir`: a stand-in radio and the phone's switches, for a
// browser or a simulator.

import { systemClock } from '@kickstand/shared';
import { fromHex, toHex } from '@kickstand/shared/bluetooth';
import type { Peripheral } from '../phone/peripheral';
import { createStandInRadio } from '../phone/radio';
import { createPhoneSwitches, type PhoneSwitches } from '../phone/switches';
import type { FromPhone, RadioAnswer, RadioCall, ToPhone } from './airMessages';

export function joinAir(switchboardUrl: string) {
  const socket = new WebSocket(`${switchboardUrl.replace(/^http/, 'ws')}/air`);
  const send = (message: FromPhone) => socket.send(JSON.stringify(message));
  const awaitingAnswer: ((answer: RadioAnswer) => void)[] = [];
  let advertisements: Record<string, string | null> = {};

  const copy = createPhoneSwitches();
  const switches: PhoneSwitches = {
    ...copy,
    set(changes) {
      copy.set(changes);
      send({ changes });
    },
  };

  socket.addEventListener('message', ({ data }: MessageEvent<string>) => {
    const message = JSON.parse(data) as ToPhone;
    if ('phone' in message) copy.set(message.phone);
    else if ('answer' in message) awaitingAnswer.shift()?.(message.answer);
    else advertisements = message.advertisements;
  });
  socket.addEventListener('close', () => copy.set({ signals: {} }));

  function toPeripheral(btMac: string): Peripheral {
    const ask = (call: RadioCall) =>
      new Promise<RadioAnswer>(resolve => {
        awaitingAnswer.push(resolve);
        send({ ...call, btMac });
      });
    const advertised = advertisements[btMac];

    return {
      btMac,
      advertisement: () => (advertised ? fromHex(advertised) : null),
      connect: async () => (await ask({ call: 'connect' })) !== null,
      read: async characteristic =>
        fromHex((await ask({ call: 'read', characteristic })) ?? ''),
      async write(characteristic, value) {
        await ask({ call: 'write', characteristic, value: toHex(value) });
      },
      disconnect: () => void ask({ call: 'disconnect' }),
    };
  }

  return {
    switches,
    radio: createStandInRadio({
      clock: systemClock,
      switches,
      peripherals: () => Object.keys(advertisements).map(toPeripheral),
    }),
    /** Resolves once the switches are the switchboard's. */
    joined: new Promise(resolve => socket.addEventListener('message', resolve)),
  };
}
