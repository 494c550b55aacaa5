// The two ways to reach a person outside the app.

import type { Context } from '../context';
import { isEmail } from '../services/contacts';

export const SEND_TIMEOUT_MS = 8000;

export interface Message {
  to: string;
  /** Left out of an SMS. */
  subject: string;
  text: string;
}

export type Sender = (message: Message) => Promise<void>;

/** An operator sets up one or both. */
export interface Senders {
  mail?: Sender;
  sms?: Sender;
}

/** Rejects once the time is up, however slowly the other end is answering. */
export function sendMessage(
  { senders, clock }: Context,
  message: Message
): Promise<void> {
  return new Promise((resolve, reject) => {
    const send = isEmail(message.to) ? senders.mail : senders.sms;
    if (!send) throw new Error('No sender is set up for this kind of contact');

    const cancelTimeout = clock.after(SEND_TIMEOUT_MS, () =>
      reject(new Error('The sender did not answer in time'))
    );
    send(message).finally(cancelTimeout).then(resolve, reject);
  });
}
