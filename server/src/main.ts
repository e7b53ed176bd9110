import { access, constants, mkdir } from 'node:fs/promises';
import { runWithSettings } from './failures';
import { SettingsError } from './platform/settings';
import { startServer } from './server';

/** Longer than the app waits for an answer, shorter than most supervisors wait for a process. */
const DRAIN_MS = 20_000;

async function requireWritable(mediaDir: string): Promise<void> {
  try {
    await mkdir(mediaDir, { recursive: true, mode: 0o700 });
    await access(mediaDir, constants.W_OK);
  } catch (error) {
    throw new SettingsError(
      `MEDIA_DIR: must be a folder that this user can write to (${(error as Error).message})`,
    );
  }
}

/** Ctrl-C arrives twice, from the terminal and from npm, so the listeners stay. */
function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
}

await runWithSettings(async settings => {
  await requireWritable(settings.MEDIA_DIR);
  const { port, context, close } = await startServer(settings);
  const { log } = context;
  log.info({ host: settings.HOST, port }, 'listening');

  log.info({ signal: await stopSignal() }, 'draining');
  setTimeout(() => {
    log.error('stopped with work still under way');
    process.exit(1);
  }, DRAIN_MS).unref();
  await close();
  log.info('stopped');
});
