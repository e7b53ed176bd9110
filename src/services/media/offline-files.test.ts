import { DAY_MS, endpoints, MINUTE_MS } from '@callmark/contract';
import { expect } from 'vitest';
import { addExpense, it } from '../../../test/app-fixtures';
import { selectExpenses } from '../../redux/selectors/records';

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

async function addLicence(talent) {
  const { key } = await talent.upload(PDF);
  return talent.call(endpoints.createDocument, {
    body: { type: 'certification', fileKey: key },
  });
}

const keptKeys = app =>
  [...app.phone.downloads.keys()].map(path => path.split('/')[1]);

it('opens a document and a receipt that it never showed, with no signal, until sign-out', async ({
  app,
  talent,
}) => {
  const { fileKey } = await addLicence(talent);
  const { receiptKey } = await talent.addExpense();
  await app.relaunch();
  await app.relaunch();
  expect(app.count(`GET /media/${fileKey}`)).toBe(1);

  await app.setOnline(false);
  await app.relaunch();
  expect(await app.media.uri(receiptKey)).toMatch(/^data:image/);
  await app.media.openPdf(fileKey, '../SIA 2027/28.PDF');
  expect(app.phone.openedFiles).toMatchObject([
    { name: 'SIA 2027 28.pdf', base64: PDF.toString('base64') },
  ]);

  await app.session.signOut();
  await app.idle();
  expect(keptKeys(app)).toEqual([]);
});

it('keeps what it uploaded without fetching it back', async ({ app }) => {
  await addExpense(app);
  await app.relaunch();
  const [{ receiptKey }] = app.select(selectExpenses);
  expect(keptKeys(app)).toEqual([receiptKey]);
  expect(app.count(`GET /media/${receiptKey}`)).toBe(0);
});

it('lets go of a photo after 30 days, and of a document once it is withdrawn', async ({
  app,
  talent,
}) => {
  const { id, fileKey } = await addLicence(talent);
  await addExpense(app);
  await app.relaunch(() => app.clock.jump(32 * DAY_MS));
  expect(keptKeys(app)).toEqual([fileKey]);
  await talent.call(endpoints.deleteDocument, { params: { id } });
  await app.relaunch();
  expect(keptKeys(app)).toEqual([]);
});

it('gives up photos for documents at 100 MB', async ({ app, talent }) => {
  const { fileKey } = await addLicence(talent);
  await addExpense(app);
  await app.relaunch(() =>
    app.phone.downloads.set(
      `${talent.id}/${fileKey}`,
      'x'.repeat(100 * 2 ** 20),
    ),
  );
  expect(keptKeys(app)).toEqual([fileKey]);
});

it('waits before fetching again on a full phone', async ({ app, talent }) => {
  const { fileKey } = await addLicence(talent);
  const sync = () => app.sync.refresh().then(app.idle);
  app.phone.storageFull = true;
  await sync();
  await sync();
  expect(app.count(`GET /media/${fileKey}`)).toBe(1);

  app.phone.storageFull = false;
  app.clock.jump(5 * MINUTE_MS);
  await sync();
  expect(keptKeys(app)).toEqual([fileKey]);
});

it('keeps nothing that arrives after sign-out', async ({ app, talent }) => {
  const { fileKey } = await addLicence(talent);
  const release = app.holdReply(`GET /media/${fileKey}`);
  await app.relaunch();
  await app.session.signOut();
  await release();
  expect(keptKeys(app)).toEqual([]);
});
