import { createServer } from 'vite';
import { startServer } from '../../server/src/server';
import type { Sample } from '../sample/people';
import { addSampleData, freshenSampleData } from '../sample/sample-data';
import { CannotStart } from './cannot-start';
import { keepSample, prepareDatabase } from './dev-database';
import { type DevSettings, readDevSettings } from './dev-settings';
import { createMailbox } from './mailbox';
import { requireFreePort } from './ports';
import { previewConfig } from './preview';

async function prepareSample(settings: DevSettings): Promise<Sample> {
  const kept = await prepareDatabase(settings);
  const { context, close } = await startServer(settings.server);
  try {
    if (kept) {
      await freshenSampleData(context, kept);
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
  await requireFreePort('PORT', settings.server.PORT);
  await requireFreePort('PREVIEW_PORT', settings.previewPort);
  const sample = await prepareSample(settings);

  const mailbox = createMailbox();
  const { context, close } = await startServer(settings.server, {
    mailer: mailbox,
  });
  const preview = await createServer(
    previewConfig(settings.previewPort, { context, mailbox, sample }),
  );
  await preview.listen();
  console.log(`Callmark is ready: http://127.0.0.1:${settings.previewPort}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await preview.close();
      await close();
    });
  }
}

main().catch(error => {
  console.error(error instanceof CannotStart ? error.message : error);
  process.exit(1);
});
