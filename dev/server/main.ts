import { join } from 'node:path';
import { createServer } from 'vite';
import { setSsoProvider } from '../../server/src/features/sso/providers';
import { CONSOLE_PATH } from '../../server/src/platform/http/console';
import { startServer } from '../../server/src/server';
import { PREVIEW_PATHS } from '../browser/addresses';
import type { Sample } from '../sample/people';
import { addSampleData, refreshSampleData } from '../sample/sample-data';
import { startLocalProvider } from '../sign-in/provider';
import { CannotStart } from './cannot-start';
import { startDevConsole } from './console';
import { keepSample, prepareDatabase } from './dev-database';
import { type DevSettings, readDevSettings } from './dev-settings';
import { createMailbox } from './mailbox';
import { requireFreePort } from './ports';
import { previewConfig, previewUrl } from './preview';

async function prepareSample(settings: DevSettings): Promise<Sample> {
  const kept = await prepareDatabase(settings);
  const { context, close } = await startServer(settings.server);
  try {
    if (kept) {
      await refreshSampleData(context, kept);
      return kept;
    }
    console.log(`Adding sample data to ${settings.database}…`);
    const sample = await addSampleData(context);
    await keepSample(settings, sample);
    return sample;
  } finally {
    await close();
  }
}

async function main(): Promise<void> {
  const settings = readDevSettings(process.env);
  const { ports } = settings;
  await Promise.all(Object.values(ports).map(requireFreePort));
  const sample = await prepareSample(settings);

  const mailbox = createMailbox();
  const address = previewUrl(ports.preview);
  const devConsole = await startDevConsole(settings);
  const { context, close } = await startServer(settings.server, {
    mailer: mailbox,
    console: devConsole.handler,
    ssoRedirectUris: [address + PREVIEW_PATHS.ssoReturn],
  });
  const provider = await startLocalProvider(
    settings.server.PUBLIC_URL,
    ports.signIn,
  );
  await setSsoProvider(context, sample.agencyId, provider);

  const preview = await createServer({
    ...previewConfig(ports.preview, { context, mailbox, sample }),
    cacheDir: join(settings.folder, 'node_modules/.vite'),
  });
  await preview.listen();
  console.log(`Callmark is ready: ${address}`);
  console.log(
    `The agency console: ${settings.server.PUBLIC_URL}${CONSOLE_PATH}`,
  );

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await Promise.all([preview.close(), devConsole.close()]);
      await Promise.all([provider.close(), close()]);
    });
  }
}

main().catch(error => {
  console.error(error instanceof CannotStart ? error.message : error);
  process.exit(1);
});
