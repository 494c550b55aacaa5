// The environment variables that an operator sets, and what each must look like.

import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { SAMPLE_CAMPUS_FILE } from '../campus/campus';

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const isProxyList = (text: string) =>
  text.split(',').every(part => proxyAddress.safeParse(part.trim()).success);

export const databaseSettings = z.object({
  DATABASE_FILE: z.string().default('data/kickstand.sqlite'),
});

export const keyedDatabaseSettings = databaseSettings.extend({
  SECRET_KEY: z
    .string('Set it to 64 hex digits, as `openssl rand -hex 32` prints')
    .regex(/^[0-9a-f]{64}$/i)
    .transform(hex => Buffer.from(hex, 'hex')),
});

export const serverSettings = keyedDatabaseSettings
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('Use a whole number up to 65535')
      .int()
      .min(0)
      .max(65535)
      .default(3000),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'Use the form smtps://user:password@host:465',
      })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'Use an e-mail address').optional(),
    SMS_GATEWAY_URL: z
      .url({ protocol: /^https?$/, error: 'Use an http or https address' })
      .refine(
        url => !/\/\/[^/]*@/.test(url),
        'Leave the login out of the address, and set SMS_GATEWAY_TOKEN'
      )
      .optional(),
    SMS_GATEWAY_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, 'Use the token alone, with no spaces')
      .optional(),
    PHONE_REGION: z
      .string()
      .toUpperCase()
      .refine(isSupportedCountry, 'Use a two-letter country code, such as CN')
      .optional(),
    CAMPUS_FILE: z.string().default(SAMPLE_CAMPUS_FILE),
    BATTERY_SWAP_URL: z.url('Use a whole link, with its scheme').optional(),
    TRUST_PROXY: z
      .string()
      .transform(text => (/^\d+$/.test(text) ? Number(text) : text))
      .refine(
        value => typeof value === 'number' || isProxyList(value),
        'Use the number of proxies in front, or a list of their addresses'
      )
      .optional(),
  })
  .refine(env => env.SMTP_URL ?? env.SMS_GATEWAY_URL, {
    path: ['SMTP_URL or SMS_GATEWAY_URL'],
    error: 'Set at least one, to send sign-in codes with',
    when: () => true,
  })
  .refine(env => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'Set the address that mail comes from',
    when: () => true,
  });

export type ServerSettings = z.output<typeof serverSettings>;
