// Phone numbers and e-mail addresses.

import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../refusal';

const emailAddress = z.email().max(254);

export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** The one spelling of a contact that this server can send a code to. */
export function normaliseContact(ctx: Context, typed: string): string {
  // Address books wrap a copied number in invisible direction marks.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return isEmail(text) ? normaliseEmail(ctx, text) : normalisePhone(ctx, text);
}

function normaliseEmail({ senders }: Context, text: string): string {
  if (!emailAddress.safeParse(text).success) {
    throw invalidContact('That is not a valid e-mail address');
  }
  if (!senders.mail) {
    throw invalidContact('E-mail is not offered here; use a phone number');
  }
  return text.toLowerCase();
}

function normalisePhone({ senders, settings }: Context, text: string): string {
  if (/\p{L}/u.test(text) || !/\p{Nd}/u.test(text)) {
    throw invalidContact('Enter a phone number or an e-mail address');
  }
  if (!senders.sms) {
    throw invalidContact('SMS is not offered here; use an e-mail address');
  }
  if (!settings.phoneRegion && !text.includes('+')) {
    throw invalidContact('Start the phone number with + and its country code');
  }
  const phone = parsePhoneNumberFromString(text, settings.phoneRegion);
  if (!phone?.isValid()) {
    throw invalidContact('That is not a valid phone number; check its digits');
  }
  return phone.number;
}

function invalidContact(message: string): Refusal {
  return new Refusal(422, 'invalid_contact', message);
}
