import { expect, test } from 'vitest';
import { normaliseContact } from '../contacts';

const send = async () => {};
const ctx = {
  senders: { mail: send, sms: send },
  settings: { phoneRegion: 'CN' },
};

test.for([
  [' Ada.O+bike@Example.EDU\n', 'ada.o+bike@example.edu'],
  ['ａｄａ＠ｅｘａｍｐｌｅ．ｅｄｕ', 'ada@example.edu'],
  ['138 0013 8000', '+8613800138000'],
  ['0086-138-0013-8000', '+8613800138000'],
  ['＋８６　１３８００１３８０００', '+8613800138000'],
  ['\u202a+1 (415) 555\u20110123\u202c', '+14155550123'],
  ['+44 (0)7400 123456', '+447400123456'],
])('%j becomes %s', ([typed, contact]) => {
  expect(normaliseContact(ctx, typed)).toBe(contact);
});

test.for([
  ['', 'Enter a phone number or an e-mail address'],
  ['13800138000.qq.com', 'Enter a phone number or an e-mail address'],
  ['138', 'not a valid phone number'],
  ['138 0013 800', 'not a valid phone number'],
  ['ada@example', 'not a valid e-mail address'],
  ['ada@example.edu, bo@example.edu', 'not a valid e-mail address'],
  ['ada@example.edu\r\nBcc: bo', 'not a valid e-mail address'],
])('%j is refused with "%s"', ([typed, cause]) => {
  expect(() => normaliseContact(ctx, typed)).toThrow(cause);
});

test('with no region set, a number needs its country code', () => {
  expect(() =>
    normaliseContact({ ...ctx, settings: {} }, '13800138000')
  ).toThrow('country code');
});

test.for([
  ['mail', '+8613800138000', 'use an e-mail address'],
  ['sms', 'ada@example.edu', 'use a phone number'],
])('with only %s set up, %s is told to %s', ([kind, typed, advice]) => {
  const senders = { [kind]: send };

  expect(() => normaliseContact({ ...ctx, senders }, typed)).toThrow(advice);
});
