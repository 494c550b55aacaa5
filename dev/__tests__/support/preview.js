// A dev stack of its own, and a headless Chromium to open its preview in.

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { startSession } from '../../../packages/server/src/services/sessions';
import { findOrCreateUser } from '../../../packages/server/src/services/users';
import { startDevStack } from '../../devStack';
import { createStores } from '../../phone/stores';
import { LOGINS } from '../../seed/cast';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** The first page waits for Vite to bundle the libraries. */
const FIRST_LOAD_MS = 120_000;

/**
 * Gives the stack (`phone`, `modules`, `outbox`, `ctx`, `urls`) and `open`:
 *
 *     const preview = await startPreviewBrowser();
 *     const page = await preview.open({ login: 'owner', colorScheme: 'dark' });
 *     preview.phone.switches.set({ airplaneMode: true });
 *     preview.phone.standAt(preview.modules.shared, 1);
 *     await preview.stop();
 */
export async function startPreviewBrowser(stackOptions) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
  const stack = await startDevStack(stackOptions);

  /** With no `login`, the app opens signed out. */
  async function open({ login, width = 390, height = 844, ...options } = {}) {
    const localStorage = login ? await signedIn(stack.ctx, LOGINS[login]) : [];
    const page = await browser.newPage({
      viewport: { width, height },
      storageState: { origins: [{ origin: stack.urls.preview, localStorage }] },
      ...options,
    });
    page.on('pageerror', error => console.error(error));
    await page.goto(stack.urls.preview, { timeout: FIRST_LOAD_MS });
    await page.locator('#app > *').first().waitFor();
    return page;
  }

  async function stop() {
    await browser.close();
    await stack.stop();
  }

  return { ...stack, open, stop };
}

/** What the app has stored after a sign-in. */
async function signedIn(ctx, contact) {
  const user = findOrCreateUser(ctx, contact);
  const disk = {};
  const { keychain, storage } = createStores(disk);
  await keychain.set('session', startSession(ctx, user.id));
  await storage.setItem('profile', JSON.stringify({ format: 1, state: user }));
  return Object.entries(disk).map(([name, value]) => ({ name, value }));
}

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    BROWSER_NAMES.map(name => join(folder, name))
  );
  const found = process.env.CHROMIUM || onPath.find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return found;
}
