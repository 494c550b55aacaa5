// Serves the phone app to a browser, drawn by react-native-web.

import type { AddressInfo } from 'node:net';
import { createLogger, createServer, type Logger } from 'vite';
import { LOOPBACK } from '../ports';

// The libraries' own web builds come first. The app has none.
const EXTENSIONS = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];
const GLOBALS = { __DEV__: 'true', global: 'globalThis' };

interface PreviewOptions {
  port: number;
  urls: { server: string; switches: string };
  cacheDir: string;
  watch: boolean;
}

export async function startPreview(options: PreviewOptions) {
  const { port, urls, cacheDir, watch } = options;
  const vite = await createServer({
    configFile: false,
    root: import.meta.dirname,
    cacheDir,
    customLogger: quietLogger(),
    define: GLOBALS,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    // The app's tsconfig leaves JSX to Babel, which does not run here.
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        transform: { define: GLOBALS, jsx: { runtime: 'automatic' } },
      },
    },
    server: {
      host: LOOPBACK,
      port,
      strictPort: true,
      ...(!watch && { hmr: false, watch: null }),
      // The server has no CORS, as no browser calls it in production.
      proxy: {
        ...forward('/api', urls.server),
        ...forward('/switchboard', urls.switches),
      },
    },
  });
  await vite.listen();

  return {
    port: (vite.httpServer?.address() as AddressInfo).port,
    stop: () => vite.close(),
  };
}

function forward(prefix: string, target: string) {
  const rewrite = (path: string) => path.slice(prefix.length);
  return { [`${prefix}/`]: { target, ws: true, rewrite } };
}

/** A page that reloads resets its sockets, which is no error worth a trace. */
function quietLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!/ECONNRESET|EPIPE/.test(message)) logger.error(message, options);
    },
  };
}
