// The production entry: hands the server its real parts, and runs it until
// SIGINT or SIGTERM.

import { systemClock } from '@kickstand/shared';
import { pino } from 'pino';
import { loadCampus } from './campus/campus';
import { openKeyedDatabase } from './config/databaseFile';
import { readSettings, trySetting } from './config/readSettings';
import { serverSettings, type ServerSettings } from './config/settings';
import type { ServerParts } from './context';
import type { Senders } from './senders/senders';
import { smsSender } from './senders/smsSender';
import { smtpSender } from './senders/smtpSender';
import { startServer } from './server';

function realSenders(env: ServerSettings): Senders {
  const senders: Senders = {};
  if (env.SMTP_URL && env.MAIL_FROM) {
    senders.mail = smtpSender(env.SMTP_URL, env.MAIL_FROM);
  }
  if (env.SMS_GATEWAY_URL) {
    senders.sms = smsSender(env.SMS_GATEWAY_URL, env.SMS_GATEWAY_TOKEN);
  }
  return senders;
}

async function realParts(env: ServerSettings): Promise<ServerParts> {
  return {
    campus: await trySetting('CAMPUS_FILE', () => loadCampus(env.CAMPUS_FILE)),
    db: await openKeyedDatabase(env.DATABASE_FILE, env.SECRET_KEY),
    clock: systemClock,
    logger: pino(),
    senders: realSenders(env),
    settings: {
      secretKey: env.SECRET_KEY,
      phoneRegion: env.PHONE_REGION,
      batterySwapUrl: env.BATTERY_SWAP_URL,
      trustProxy: env.TRUST_PROXY,
    },
  };
}

async function serve(): Promise<void> {
  // The listeners stay on, because under npm one Ctrl-C arrives twice.
  const stopAsked = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

  const env = readSettings(serverSettings, process.env);
  const parts = await realParts(env);
  const server = await trySetting('HOST and PORT', () =>
    startServer(parts, { host: env.HOST, port: env.PORT })
  );
  parts.logger.info({ host: env.HOST, port: server.port }, 'listening');

  await stopAsked;
  await server.stop();
  parts.db.close();
  parts.logger.info('stopped');
}

try {
  await serve();
  // A mail server that is slow to answer must not keep the process alive.
  process.exit(0);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
