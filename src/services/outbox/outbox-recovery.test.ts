import {
  DAY_MS,
  endpoints,
  HOUR_MS,
  MINUTE_MS,
  toIso,
} from '@callmark/contract';
import { describe, expect, onTestFinished } from 'vitest';
import { inMinutes } from '../../../server/test/actors';
import { startTestServer } from '../../../server/test/harness';
import { startRelay } from '../../../server/test/relay';
import { addExpense, checkIn, it, refusal } from '../../../test/app-fixtures';
import { type RunningApp, startApp } from '../../../test/running-app';
import { selectIsOnline } from '../../redux/selectors/connection';
import {
  selectOutbox,
  selectOutboxStatus,
  selectUploadProgress,
} from '../../redux/selectors/outbox';

const silence = (_pass, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

/** Uploads get no answer, and move only when told to. */
function holdUploads(app: RunningApp) {
  const link = {
    advance(_progress: number) {},
    mend: app.intercept('POST /media', (pass, config) => {
      link.advance = progress => config.onUploadProgress({ progress });
      return silence(pass, config);
    }),
  };
  return link;
}

describe('a check-in made while the database is down', () => {
  it.for([
    ['by itself', (app: RunningApp) => app.pass(15_000)],
    ['at once after a sync', (app: RunningApp) => app.sync.refresh()],
    [
      'at once when the socket is ready',
      (app: RunningApp) => app.sockets.at(-1).onMessage('{"type":"ready"}'),
    ],
  ])(
    'shows as failed, and goes %s',
    async ([, wait], { app, shift, talent }) => {
      const mend = app.intercept('*', () => refusal('unavailable'));
      const checkInAt = toIso(app.clock.now());
      const id = await checkIn(app, shift);
      await app.pass(12_000);
      expect(app.select(selectOutboxStatus, id)).toBe('failed');

      mend();
      await wait(app);
      await app.idle();
      expect((await talent.call(endpoints.listAttendance)).items).toMatchObject(
        [{ id, checkInAt }],
      );
    },
  );
});

it('sends a check-in once PostgreSQL can be reached again', async ({
  server,
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent);
  const relay = await startRelay(server.shared.DATABASE_URL);
  const behindRelay = await startTestServer({
    env: { ...server.shared, DATABASE_URL: relay.url, LOG_LEVEL: 'silent' },
  });
  onTestFinished(behindRelay.close);
  const app = await startApp(behindRelay.url);
  await app.signIn(talent);

  relay.become('cut');
  const id = await checkIn(app, shift);
  await app.pass(12_000);
  expect(app.select(selectOutboxStatus, id)).toBe('failed');

  relay.become('up');
  await app.pass(15_000);
  app.stop();
  expect((await talent.call(endpoints.listAttendance)).items).toMatchObject([
    { id },
  ]);
});

it('sends a receipt that keeps failing less and less often', async ({
  app,
}) => {
  app.intercept('*', () => refusal('internal'));
  await addExpense(app);
  await app.pass(HOUR_MS);
  expect(app.count('POST /media')).toBe(24);
});

it('keeps a check-in from a clock that is a day ahead, and says to set the clock', async ({
  app,
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent, {
    callTime: inMinutes(24 * 60),
    endTime: inMinutes(30 * 60),
  });
  app.clock.jump(DAY_MS);
  await checkIn(app, shift);
  await app.idle();
  await app.relaunch();

  expect(app.select(selectOutbox)).toMatchObject([
    { refusal: { reason: expect.stringMatching(/clock/) } },
  ]);
  expect(app.phone.keptFiles.size).toBe(1);
  expect((await talent.call(endpoints.listAttendance)).items).toEqual([]);
});

describe('a slow upload', () => {
  it('runs for as long as it moves', async ({ app }) => {
    const link = holdUploads(app);
    const id = await addExpense(app);
    for (let tenths = 1; tenths < 10; tenths++) {
      link.advance(tenths / 10);
      await app.pass(MINUTE_MS);
      expect(app.select(selectUploadProgress, id)).toBe(tenths / 10);
    }
    expect(app.count('POST /media')).toBe(1);

    await app.pass(MINUTE_MS);
    expect(app.select(selectOutboxStatus, id)).toBe('retrying');
  });

  it('is left to finish even if it moves in bursts and crowds out every other probe', async ({
    app,
  }) => {
    const link = holdUploads(app);
    let probes = 0;
    app.intercept('GET /health', (pass, config) =>
      probes++ % 2 ? pass() : silence(pass, config),
    );
    await addExpense(app);
    async function crawl(minutes: number) {
      for (let seconds = 0, tries = 0; seconds < minutes * 60; seconds += 5) {
        if (seconds % 60 === 0 || tries < app.count('POST /media')) {
          link.advance(0.5);
        }
        tries = app.count('POST /media');
        await app.pass(5000);
      }
      return app.count('POST /media');
    }
    expect(await crawl(4)).toBe(await crawl(7));
  });
});

it.for([0, 0.4])(
  'shows that Wi-Fi is dead with a receipt at %d, and sends it soon after the signal returns',
  async (progress, { app, talent }) => {
    const link = holdUploads(app);
    const mend = app.intercept('*', silence);
    const id = await addExpense(app);
    if (progress > 0) {
      link.advance(progress);
    }
    await app.pass(19_000);
    expect(app.select(selectIsOnline)).toBe(false);
    expect(app.select(selectOutboxStatus, id)).toBe('waiting');

    await app.pass(13_000);
    mend();
    link.mend();
    await app.pass(18_000);
    expect((await talent.call(endpoints.listExpenses)).items).toHaveLength(1);
  },
);
