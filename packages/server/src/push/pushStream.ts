// `/push/stream`, the server's own push sender. A browser's WebSocket sets no
// headers and URLs end up in logs, so a phone's first message names it.

import { every, PUSH_HEARTBEAT_MS } from '@kickstand/shared';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import { listPushTokens } from '../db/pushTokens';
import { hashToken } from '../services/secrets';
import { logFailure } from '../logFailure';
import type { SocketEndpoint } from '../sockets';
import { parseReply } from './parseReply';
import { acknowledge, catchUp, dismiss, send, type Phone } from './phone';

const HELLO_DEADLINE_MS = 10_000;

export function startPushStream(ctx: Context): SocketEndpoint {
  const { db, clock, events, logger } = ctx;
  const phonesByToken = new Map<string, Phone>();
  const safely = (work: () => void) =>
    logFailure(logger, 'push stream failed', work);

  function welcome(socket: WebSocket) {
    const phone: Phone = { socket, sentSeq: 0 };
    const cancelDeadline = clock.after(HELLO_DEADLINE_MS, () => {
      if (!phone.userId) dismiss(phone);
    });
    socket.on('message', (data: Buffer) => safely(() => hear(phone, data)));
    socket.on('close', cancelDeadline);
  }

  function hear(phone: Phone, data: Buffer) {
    const { socket } = phone;
    if (socket.readyState !== socket.OPEN) return;

    const reply = parseReply(data);
    if (reply?.type === 'ack') {
      acknowledge(ctx, phone, reply);
    } else if (reply?.type === 'hello' && !phone.tokenHash) {
      greet(phone, hashToken(reply.token));
    } else {
      socket.close(4400, 'Send one hello, then acks');
    }
  }

  function greet(phone: Phone, tokenHash: string) {
    phone.tokenHash = tokenHash;
    // A phone that reconnects may leave its last socket half-open.
    phonesByToken.get(tokenHash)?.socket.terminate();
    phonesByToken.set(tokenHash, phone);
    phone.socket.on('close', () => {
      if (phonesByToken.get(tokenHash) === phone)
        phonesByToken.delete(tokenHash);
    });
    catchUp(ctx, phone);
  }

  const onPushQueued = (userId: string) =>
    safely(() => {
      for (const { tokenHash } of listPushTokens(db, userId)) {
        const phone = phonesByToken.get(tokenHash);
        if (phone) catchUp(ctx, phone);
      }
    });

  const onSessionsEnded = (userId: string) =>
    safely(() => {
      for (const phone of phonesByToken.values()) {
        if (phone.userId === userId) catchUp(ctx, phone);
      }
    });

  const stopHeartbeat = every(clock, PUSH_HEARTBEAT_MS, () => {
    for (const phone of phonesByToken.values()) {
      if (phone.userId) send(phone, { type: 'heartbeat' });
    }
  });

  events.on('pushQueued', onPushQueued);
  events.on('sessionsEnded', onSessionsEnded);

  return {
    admit: () => welcome,
    stop() {
      stopHeartbeat();
      events.off('pushQueued', onPushQueued);
      events.off('sessionsEnded', onSessionsEnded);
    },
  };
}
