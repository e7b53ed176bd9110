import type { Logger } from 'pino';
import type { Admission } from './admission/admission';
import type { Authenticators } from './caller';
import type { Connection } from './db/database';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

/** What one running server shares among its features. */
export interface Context extends Connection {
  /** Connections kept for check-ins and check-outs, their photos and tokens, and `/health`. */
  reserved: Connection;
  admission: Admission;
  settings: Settings;
  log: Logger;
  authenticate: Authenticators;
  /** Null when no mail is set up. */
  mailer: Mailer | null;
  /** Where single sign-on may send a person back to, besides the app's own address. */
  ssoRedirectUris: readonly string[];
}
