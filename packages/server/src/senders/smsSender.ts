// Sends text messages through the operator's HTTP gateway.

import { SEND_TIMEOUT_MS, type Sender } from './senders';

export function smsSender(url: string, token?: string): Sender {
  return async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ to, text }),
      // Followed, a redirect would become a GET that sends nothing.
      redirect: 'manual',
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`The SMS gateway answered ${response.status}`);
    }
  };
}
