import pg from 'pg';
import { isOutage, unwrapped } from './platform/db/errors';
import {
  readSettings,
  type Settings,
  SettingsError,
} from './platform/settings';

function listenAdvice(code: unknown, { HOST, PORT }: Settings): string {
  switch (code) {
    case 'EADDRINUSE':
      return `Port ${PORT} is taken: stop what is using it, or set PORT to another.`;
    case 'EACCES':
      return `This user may not listen on port ${PORT}: set PORT to one above 1023.`;
    default:
      return `Cannot listen on ${HOST}: set HOST to an address of this machine.`;
  }
}

function databaseAdvice(error: unknown, url: string): string | undefined {
  const { host, port } = new pg.Client(url);
  const cause = unwrapped(error);
  if (isOutage(error) && !(cause instanceof pg.DatabaseError)) {
    return `PostgreSQL is not answering at ${host}:${port}: start it, or correct DATABASE_URL.`;
  }
  // pg reports a missing password and a failure of TLS as plain errors.
  const refused =
    cause instanceof pg.DatabaseError ||
    (cause instanceof Error && /SASL|SSL|certificate/.test(cause.message));
  return refused
    ? `PostgreSQL at ${host}:${port} refused: ${cause.message}.`
    : undefined;
}

function adviceFor(error: unknown, settings?: Settings): string | undefined {
  if (error instanceof SettingsError || !settings) {
    return (error as Error).message;
  }
  const { syscall, code, hostname } = error as Record<string, unknown>;
  if (code === 'ERR_INVALID_URL' || error instanceof URIError) {
    return 'DATABASE_URL: must be a postgres:// address, with any symbols in its password percent-encoded';
  }
  return syscall === 'listen' || hostname === settings.HOST
    ? listenAdvice(code, settings)
    : databaseAdvice(error, settings.DATABASE_URL);
}

/** Runs a program. A failure that its operator can fix ends it with a sentence, any other with its stack. */
export async function runWithSettings(
  program: (settings: Settings) => Promise<void>,
): Promise<void> {
  let settings: Settings | undefined;
  try {
    settings = readSettings(process.env);
    await program(settings);
  } catch (error) {
    console.error(adviceFor(error, settings) ?? unwrapped(error));
    process.exitCode = 1;
  }
}
