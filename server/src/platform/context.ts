import type { Logger } from 'pino';
import type { Admission } from './admission/admission';
import type { Authenticators, TalentCaller } from './caller';
import type { Connection } from './db/database';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

/** Prices timesheets just after a check-in or check-out has been answered, many together. */
export interface Pricer {
  add: (caller: TalentCaller) => void;
  /** For a call that reads the person's timesheets. It does not wait for a pay run. */
  catchUp: (caller: TalentCaller) => Promise<void>;
  stop: () => Promise<void>;
}

/** What one running server shares among its features. */
export interface Context extends Connection {
  /** Connections kept for check-ins and check-outs, their photos and tokens, and `/health`. */
  reserved: Connection;
  admission: Admission;
  pricer: Pricer;
  settings: Settings;
  log: Logger;
  authenticate: Authenticators;
  /** Null when no mail is set up. */
  mailer: Mailer | null;
  /** Where single sign-on may send a person back to, besides the app's own address. */
  ssoRedirectUris: readonly string[];
  /** Features add work that fills this process's memory. It runs in turn once the server is listening, and should stop at the signal. */
  warmUps: ((closing: AbortSignal) => Promise<void>)[];
}
