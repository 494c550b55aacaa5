// Phone numbers and e-mail addresses.

export function isEmail(contact: string): boolean {
  return contact.includes('@');
}
