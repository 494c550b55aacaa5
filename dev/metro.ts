// Runs Metro through React Native's own command line.

import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK } from './ports';

const APP_FOLDER = join(import.meta.dirname, '../packages/mobile');
const SIMULATOR_CONFIG = join(
  import.meta.dirname,
  'simulator/metro.config.cjs'
);
const REACT_NATIVE = dirname(
  createRequire(import.meta.url).resolve('react-native/package.json')
);

interface MetroOptions {
  host: string;
  port: number;
  standInRadio: boolean;
}

/** Resolves with its address once it answers. It ends when this process does. */
export async function startMetro({ host, port, standInRadio }: MetroOptions) {
  const args = [
    join(REACT_NATIVE, 'cli.js'),
    'start',
    `--host=${host}`,
    `--port=${port}`,
    '--no-interactive',
    ...(standInRadio ? [`--config=${SIMULATOR_CONFIG}`] : []),
  ];
  const metro = spawn(process.execPath, args, {
    cwd: APP_FOLDER,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => metro.kill());

  const url = `http://${LOOPBACK}:${port}`;
  while (!(await fetch(`${url}/status`).catch(() => null))) {
    if (metro.exitCode !== null || metro.signalCode) {
      throw new Error('Metro could not start: see its message above.');
    }
    await sleep(200);
  }
  return url;
}
