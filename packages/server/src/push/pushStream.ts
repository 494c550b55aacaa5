import type { Context } from '../context';
import type { SocketEndpoint } from '../sockets';

export function startPushStream(_ctx: Context): SocketEndpoint {
  return { admit: () => () => {}, stop() {} };
}
