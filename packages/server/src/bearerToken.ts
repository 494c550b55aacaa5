// Reads `Authorization: Bearer <token>`.

import type { IncomingMessage } from 'node:http';

/** Empty when the header is missing or of another scheme. */
export function bearerToken(request: IncomingMessage): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}
