// A mail server and an SMS gateway on loopback, for the real senders to reach.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

async function listen(scheme, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `${scheme}://127.0.0.1:${server.address().port}`;
}

export async function aMailServer(options) {
  const mails = [];
  const { server } = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const [, body] = (await text(stream)).split('\r\n\r\n');
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        text: body.trim(),
      });
      done();
    },
    ...options,
  });
  return { url: await listen('smtp', server), mails };
}

export async function anSmsGateway({ status = 200, headers } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      authorization: request.headers.authorization,
      body: JSON.parse(await text(request)),
    });
    response.writeHead(status, headers).end();
  });
  return { url: await listen('http', server), requests };
}
