// The phone's connection.

import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../network';

// Online means that there is a connection. Both this library's probe and
// Android's own ask Google, which a working campus network may not reach.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  fetch: request => fetch(request),
  openSocket: url => new WebSocket(url),
  watch: listener =>
    addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
