import { expect, test } from 'vitest';
import { readSettings } from '../readSettings';
import { serverSettings } from '../settings';

const read = changes =>
  readSettings(serverSettings, {
    SECRET_KEY: 'ab'.repeat(32),
    SMS_GATEWAY_URL: 'https://sms.example.edu/send',
    ...changes,
  });

test('settings left out or empty get safe defaults', () => {
  expect(read({ HOST: '', TRUST_PROXY: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    DATABASE_FILE: 'data/kickstand.sqlite',
    TRUST_PROXY: undefined,
  });
});

test.for([
  ['PORT', '8080\r', 8080],
  ['PHONE_REGION', 'cn', 'CN'],
  ['TRUST_PROXY', '1', 1],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  [
    'BATTERY_SWAP_URL',
    'weixin://dl/business/?t=A',
    'weixin://dl/business/?t=A',
  ],
])('%s=%j is understood', ([name, text, value]) => {
  expect(read({ [name]: text })[name]).toBe(value);
});

test.for([
  ['SECRET_KEY', '', '64 hex digits'],
  ['SECRET_KEY', 'abc', '64 hex digits'],
  ['PORT', 'http', 'whole number'],
  ['PORT', '70000', 'whole number'],
  ['SMTP_URL', 'mail.example.edu:25', 'smtps://'],
  ['MAIL_FROM', 'Kickstand', 'e-mail address'],
  ['SMS_GATEWAY_URL', 'sms.example.edu', 'http or https'],
  ['SMS_GATEWAY_URL', 'https://me:pw@sms.example.edu', 'SMS_GATEWAY_TOKEN'],
  ['SMS_GATEWAY_TOKEN', 'Bearer sesame', 'token alone'],
  ['PHONE_REGION', 'UK', 'country code'],
  ['BATTERY_SWAP_URL', 'swap', 'scheme'],
  ['TRUST_PROXY', 'true', 'number of proxies'],
])('%s=%j is refused by name', ([name, text, advice]) => {
  expect(() => read({ [name]: text })).toThrow(
    new RegExp(`^${name}: .*${advice}`)
  );
});

test('mail needs an address to come from', () => {
  expect(() => read({ SMTP_URL: 'smtp://mail.example.edu' })).toThrow(
    /^MAIL_FROM: /
  );
});

test('every problem is told at once, each on its own line', () => {
  expect(() => readSettings(serverSettings, { PORT: 'x' })).toThrow(
    /^SECRET_KEY: .*\nPORT: .*\nSMTP_URL or SMS_GATEWAY_URL: .*$/
  );
});
