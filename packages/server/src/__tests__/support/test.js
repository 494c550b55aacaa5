// Vitest's `test`, with a fresh server for each test that asks for one.

import { test as base } from 'vitest';
import { startTestServer } from './testServer';

export const test = base.extend({
  serverParts: {},
  server: async ({ serverParts }, use) => {
    const server = await startTestServer(serverParts);
    await use(server);
    await server.stop();
  },
});
