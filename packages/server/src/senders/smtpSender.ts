// Sends e-mail through the operator's SMTP server.

import { createTransport } from 'nodemailer';
import { SEND_TIMEOUT_MS, type Sender } from './senders';

interface SmtpError {
  code?: string;
  responseCode?: number;
}

export function smtpSender(url: string, from: string): Sender {
  const transport = createTransport({
    url,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });

  return async message => {
    await transport.sendMail({ ...message, from }).catch(throwCodesOnly);
  };
}

/** The error is logged, and a mail server's own words quote the recipient. */
function throwCodesOnly({ code, responseCode }: SmtpError): never {
  throw new Error(`SMTP failed: ${code} (reply ${responseCode ?? 'none'})`);
}
