import type { Context } from '../../context';
import type { SocketEndpoint } from '../../sockets';
import { identifyModule } from '../identifyModule';

export type CommandLink = SocketEndpoint;

export function startCommandLink(ctx: Context): CommandLink {
  return {
    admit(request) {
      identifyModule(ctx, request);
      return () => {};
    },
    stop() {},
  };
}
