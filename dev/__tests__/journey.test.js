// The one run in a real browser: it shows that the preview builds and works.

import { afterAll, beforeAll, expect, test } from 'vitest';
import { LOGINS, MODULES } from '../seed/cast';
import { startPreviewBrowser } from './support/preview';

const TIMEOUT_MS = 180_000;

let preview;
beforeAll(async () => void (preview = await startPreviewBrowser()), TIMEOUT_MS);
afterAll(() => preview?.stop(), TIMEOUT_MS);

test(
  'a newcomer signs in, binds, locks from afar and gets a walking route',
  { timeout: TIMEOUT_MS },
  async () => {
    const { unbound } = preview.modules;
    const page = await preview.open();
    const tap = name => page.getByRole('button', { name, exact: true }).click();
    const fill = (name, text) =>
      page.getByRole('textbox', { name, exact: true }).fill(text);

    await fill('Phone number or e-mail', LOGINS.newcomer);
    await tap('Send code');
    await page.getByText('We sent a 6-digit code').waitFor();
    const mail = preview.outbox.findLast(({ to }) => to === LOGINS.newcomer);
    await fill('Code', mail.text.match(/\d{6}/)[0]);

    await fill('Frame number (VIN)', MODULES.unbound.vin);
    await fill('Binding code', MODULES.unbound.bindingCode);
    await tap('Save');

    await tap('Lock');
    await page.getByText('Armed', { exact: true }).waitFor();
    await tap('Find');

    expect(unbound.state.obeyed).toEqual(['lock']);
    expect(await page.getByText('min walk').textContent()).toMatch(
      /^\d+ min walk · \d+ m$/
    );
  }
);
