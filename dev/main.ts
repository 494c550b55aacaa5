// `npm run dev`: starts everything, says where it is, and stops on Ctrl-C.

import { once } from 'node:events';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';
import { startDevStack } from './devStack';
import { startMetro } from './metro';
import { LOOPBACK, PORTS } from './ports';
import { WELCOME } from './seed/cast';

try {
  await main();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

async function main() {
  const { values: flags } = parseArgs({
    options: {
      // Lets a phone on the same network in, and with it everyone else there.
      lan: { type: 'boolean', default: false },
      'stand-in-radio': { type: 'boolean', default: false },
    },
  });
  const host = flags.lan ? '0.0.0.0' : LOOPBACK;
  const ports = {
    server: await requireFreePort(host, 'PORT', PORTS.server),
    switches: await requireFreePort(host, 'SWITCHES_PORT', PORTS.switches),
    preview: await requireFreePort(host, 'PREVIEW_PORT', PORTS.preview),
    metro: await requireFreePort(host, 'METRO_PORT', PORTS.metro),
  };

  const stack = await startDevStack({
    host,
    ports,
    campusFile: process.env.CAMPUS_FILE || undefined,
    watch: true,
    onMessage: ({ to, text }) => console.log(`To ${to}: ${text}`),
  });
  let stopping: Promise<void> | undefined;
  // Ctrl-C arrives twice: from the terminal, and passed on by npm.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= stack.stop().then(() => process.exit(0));
    });
  }

  const standInRadio = flags['stand-in-radio'];
  const metroUrl = await startMetro({ host, port: ports.metro, standInRadio });

  console.log('\nKickstand is running. Ctrl-C stops it.');
  printTable({
    Preview: stack.urls.preview,
    Switches: stack.urls.switches,
    Server: stack.urls.server,
    Metro: metroUrl,
  });
  printTable(WELCOME);
  console.log('\nSign-in codes show here and on the page of switches.\n');
}

async function requireFreePort(host: string, setting: string, usual: number) {
  const port = process.env[setting] || usual;
  try {
    const probe = createServer().listen({ host, port: Number(port) });
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return Number(port);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const problem =
      code === 'EADDRINUSE' ? 'is already in use' : `cannot be used (${code})`;
    throw new Error(`Port ${port} ${problem}. Set ${setting} to another.`);
  }
}

function printTable(rows: Record<string, string>) {
  console.log();
  for (const [label, value] of Object.entries(rows)) {
    console.log(`  ${label.padEnd(24)}${value}`);
  }
}
