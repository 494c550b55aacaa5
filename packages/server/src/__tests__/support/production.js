// The production entry and the operator's commands, as processes of their own.

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

const nodeArgs = entry => [
  '--import',
  'tsx',
  join(import.meta.dirname, '../..', entry),
];

/** Rejects with `{code, stderr}` if the program fails. */
export function runToEnd(entry, args, env) {
  return promisify(execFile)(process.execPath, [...nodeArgs(entry), ...args], {
    env,
  });
}

export async function startProduction(env) {
  const child = spawn(process.execPath, nodeArgs('main.ts'), {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  const log = [];
  const lines = createInterface(child.stdout).on('line', line =>
    log.push(line)
  );
  const [listening] = await once(lines, 'line');
  const { host, port } = JSON.parse(listening);

  async function stop(signal) {
    child.kill(signal);
    const [exitCode] = await once(child, 'close');
    return { exitCode, logged: log.map(line => JSON.parse(line).msg) };
  }

  return { url: `http://${host}:${port}`, stop };
}
