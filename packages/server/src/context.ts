// What an entry point hands the server, and what every service is given.

import type { EventEmitter } from 'node:events';
import type { Clock } from '@kickstand/shared';
import type { CountryCode } from 'libphonenumber-js';
import type { Logger } from 'pino';
import type { Campus } from './campus/campus';
import type { Db } from './db/database';
import type { Senders } from './senders/senders';

export interface Settings {
  secretKey: Buffer;
  phoneRegion?: CountryCode;
  batterySwapUrl?: string;
  trustProxy?: number | string;
}

export interface ServerParts {
  db: Db;
  clock: Clock;
  logger: Logger;
  senders: Senders;
  campus: Campus;
  settings: Settings;
}

/** How services tell open sockets that the database has changed. */
export interface ServerEvents {
  moduleSettingsChanged: [deviceId: string];
  pushQueued: [userId: string];
  sessionsEnded: [userId: string];
}

export interface Context extends ServerParts {
  events: EventEmitter<ServerEvents>;
}
