// A path in a fresh folder, which is removed when the test ends.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export function scratchFile(name) {
  const folder = mkdtempSync(join(tmpdir(), 'kickstand-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, name);
}
