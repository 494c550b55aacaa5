import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { aMailServer, anSmsGateway } from '../../__tests__/support/inboxes';
import { smsSender } from '../smsSender';
import { smtpSender } from '../smtpSender';

const FROM = 'Kickstand <codes@example.edu>';
const MAIL = { to: 'ada@example.edu', subject: 'Hello', text: 'Code 123456' };
const SMS = { ...MAIL, to: '+14155550123' };

test('mail reaches the SMTP server', async () => {
  const { url, mails } = await aMailServer();

  await smtpSender(url, FROM)(MAIL);

  expect(mails).toEqual([
    { from: 'codes@example.edu', to: [MAIL.to], text: MAIL.text },
  ]);
});

test('a refused mail fails with the reply code and not the address', async () => {
  const { url } = await aMailServer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`No ${address}`)),
  });

  const error = await smtpSender(url, FROM)(MAIL).catch(thrown => thrown);

  expect(error.message).toContain('550');
  expect(inspect(error)).not.toContain(MAIL.to);
});

test('an SMS reaches the gateway with its token', async () => {
  const { url, requests } = await anSmsGateway();

  await smsSender(url, 'sesame')(SMS);

  expect(requests).toEqual([
    { authorization: 'Bearer sesame', body: { to: SMS.to, text: SMS.text } },
  ]);
});

test.for([302, 401, 500])(
  'a gateway that answers %i has not sent the SMS',
  async status => {
    const { url } = await anSmsGateway({ status, headers: { Location: '/' } });

    await expect(smsSender(url)(SMS)).rejects.toThrow(`answered ${status}`);
  }
);
