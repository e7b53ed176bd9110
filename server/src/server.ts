import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { RequestHandler } from 'express';
import type { DestinationStream } from 'pino';
import { createApp } from './app';
import { TASKS } from './features';
import { createAuthenticators } from './features/accounts/authenticate';
import { type Realtime, startRealtime } from './features/realtime/realtime';
import { catchUpTimesheets } from './features/timesheets/catch-up';
import { createPricer } from './features/timesheets/pricer';
import { migrate } from './migrate';
import { createAdmission, dividePool } from './platform/admission/admission';
import type { Context } from './platform/context';
import {
  type Connection,
  connect,
  SERVING_TIMEOUTS,
} from './platform/db/database';
import { notePosition } from './platform/history/position-file';
import { recordRun } from './platform/history/runs';
import { serveConsole } from './platform/http/console';
import { drainable } from './platform/http/drain';
import { createLogger } from './platform/http/logging';
import {
  BODY_LIMITS,
  type BodyLimits,
  limitSlowBodies,
} from './platform/http/slow-bodies';
import { createListener } from './platform/http/tls';
import { type Jobs, startJobs } from './platform/jobs/runner';
import { createMailer, type Mailer } from './platform/mailer';
import type { Settings } from './platform/settings';
import { prepareSecrets } from './stored-secrets';

/** A proxy must be the one to hang up an idle connection, and most do after 60 s. */
const KEEP_ALIVE_MS = 75_000;
/** After a restart every phone calls at once, and one that finds the queue full waits seconds to try again. */
const BACKLOG = 4096;

const CONSOLE_BUILD = fileURLToPath(
  new URL('../build/console', import.meta.url),
);

/** What an entry point may hand in, in place of what the settings describe. */
export interface ServerOverrides {
  mailer?: Mailer;
  logDestination?: DestinationStream;
  bodyLimits?: BodyLimits;
  ssoRedirectUris?: readonly string[];
  tasks?: typeof TASKS;
  /** Answers everything under `/console`. */
  console?: RequestHandler;
}

export interface RunningServer {
  port: number;
  context: Context;
  close: () => Promise<void>;
}

async function warmUp(
  { warmUps, log }: Context,
  closing: AbortSignal,
): Promise<void> {
  for (const work of warmUps) {
    await work(closing).catch(err => log.warn({ err }, 'a warm-up failed'));
  }
}

export async function startServer(
  settings: Settings,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  const log = createLogger(settings.LOG_LEVEL, overrides.logDestination);
  const sizes = dividePool(settings.DATABASE_POOL_SIZE);
  const connectPool = (size: number): Connection =>
    connect(settings.DATABASE_URL, {
      size,
      timeouts: SERVING_TIMEOUTS,
      onDropped: err => log.warn({ err }, 'a database connection dropped'),
      prepare: recordRun,
    });
  const { db, pool } = connectPool(sizes.main);
  const reserved = connectPool(sizes.reserved);
  const disconnect = (): Promise<unknown> =>
    Promise.all([pool.end(), reserved.pool.end()]);
  const context: Context = {
    db,
    pool,
    reserved,
    admission: createAdmission(sizes),
    pricer: createPricer(db, log),
    settings,
    log,
    authenticate: createAuthenticators(reserved.db),
    mailer: overrides.mailer ?? createMailer(settings),
    ssoRedirectUris: overrides.ssoRedirectUris ?? [],
    warmUps: [],
  };
  const consolePages =
    overrides.console ?? serveConsole(CONSOLE_BUILD, settings);
  const http = createListener(settings, createApp(context, consolePages));
  http.keepAliveTimeout = KEEP_ALIVE_MS;
  http.on('connection', context.admission.noteConnection);
  limitSlowBodies(http, overrides.bodyLimits ?? BODY_LIMITS);
  const drain = drainable(http);
  let realtime: Realtime | undefined;
  let jobs: Jobs | undefined;
  try {
    // A migration may rightly take longer than any request.
    const untimed = connect(settings.DATABASE_URL).pool;
    await migrate(untimed).finally(() => untimed.end());
    await notePosition(context);
    await prepareSecrets(context);
    // A migration may leave timesheets for the server to price.
    await catchUpTimesheets(db);
    realtime = await startRealtime(http, context);
    jobs = await startJobs(context, overrides.tasks ?? TASKS);
    await once(http.listen(settings.PORT, settings.HOST, BACKLOG), 'listening');
  } catch (error) {
    await Promise.all([realtime?.close(), jobs?.stop()]);
    await disconnect();
    throw error;
  }

  const closing = new AbortController();
  const warming = warmUp(context, closing.signal);

  return {
    port: (http.address() as AddressInfo).port,
    context,
    async close() {
      closing.abort();
      await Promise.all([drain(), realtime.close(), jobs.stop(), warming]);
      await context.pricer.stop();
      await disconnect();
    },
  };
}
