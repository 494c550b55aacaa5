// The real network, which airplane mode cuts.

import type { Network } from '../../packages/mobile/src/device/network';
import type { PhoneState, PhoneSwitches } from './switches';

const isOnline = (phone: PhoneState) => !phone.airplaneMode;

export function createNetwork(
  switches: PhoneSwitches,
  openSocket: Network['openSocket']
): Network {
  return {
    fetch: request =>
      new Promise((resolve, reject) => {
        const fail = () => reject(new TypeError('Network request failed'));
        if (!isOnline(switches.get())) return fail();
        const stopWatching = switches.watch(isOnline, fail);
        fetch(request).finally(stopWatching).then(resolve, reject);
      }),

    openSocket(url) {
      const socket = openSocket(url);
      const stopWatching = switches.watch(isOnline, () => socket.close());
      // Node throws an error that nobody listens for; a phone does not.
      socket.addEventListener('error', stopWatching);
      socket.addEventListener('close', stopWatching);
      if (!isOnline(switches.get())) socket.close();
      return socket;
    },

    watch(listener) {
      listener(isOnline(switches.get()));
      return switches.watch(isOnline, listener);
    },
  };
}
