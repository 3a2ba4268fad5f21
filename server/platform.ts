import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Jobs } from './jobs/jobs';
import type { Keyring } from './keys/keyring';
import type { Signals } from './realtime/signals';
import type { Sockets } from './realtime/sockets';
import type { Settings } from './settings';

/** What every feature is given. */
export interface Platform {
  readonly settings: Settings;
  readonly database: Database;
  /** For PostgreSQL's own programs. Absent when the database is in memory. */
  readonly databaseUrl?: string;
  readonly keys: Keyring;
  readonly jobs: Jobs;
  readonly signals: Signals;
  readonly sockets: Sockets;
  readonly log: Logger;
  /** The address at which users reach the app, with no trailing slash. Final once the server listens. */
  publicUrl: string;
  /** Prints a line for the operator. It goes to the terminal, never to the log. */
  readonly say: (line: string) => void;
}
