// The two ways to reach a person outside the app.

import { isEmail } from '../services/contacts';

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

export function senderFor(
  senders: Senders,
  contact: string
): Sender | undefined {
  return isEmail(contact) ? senders.mail : senders.sms;
}
