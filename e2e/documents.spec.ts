import { agencyEndpoints, endpoints } from '@callmark/contract';
import { pdf } from '../server/test/files';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

const pdfOf = (megabytes: number) => ({
  name: 'certificate.pdf',
  mimeType: 'application/pdf',
  buffer: pdf(megabytes * 2 ** 20),
});

test('a 12 MB PDF is refused for its size, and a 2 MB one shows its progress and is listed as pending', async ({
  page,
  agency,
  phone,
  openApp,
}) => {
  await openApp('/documents');
  await page.getByRole('button', { name: 'Upload a document' }).click();
  const choosePdf = page.getByRole('button', { name: 'Choose PDF' });
  await phone.pickFile(choosePdf, pdfOf(12));
  await expect(
    page.getByText('That file is too large. The limit is 10 MB.'),
  ).toBeVisible();
  await expectAccessible(page);

  await phone.pickFile(choosePdf, pdfOf(2));
  await expect(page.getByText('2.00 MB')).toBeVisible();
  await page.getByRole('radio', { name: 'Certification' }).click();
  await page.route(`**${endpoints.uploadMedia.path}`, async upload => {
    await expect(page.getByText(/Sending \d+%/)).toBeVisible();
    await upload.continue();
  });
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await expect(
    page.getByRole('button', { name: /Certification.*Pending/ }),
  ).toBeVisible();
  await expectAccessible(page);
  const { items } = await agency.call(agencyEndpoints.listDocuments, {});
  expect(items).toMatchObject([
    {
      status: 'pending',
      mimeType: 'application/pdf',
      fileName: 'certificate.pdf',
    },
  ]);
});

test('a pending document is corrected, and then withdrawn', async ({
  agency,
  talent,
  openApp,
}) => {
  const { key } = await talent.upload();
  const { id } = await talent.call(endpoints.createDocument, {
    body: { type: 'id', label: 'Pasport', fileKey: key },
  });
  const documents = async () =>
    (await agency.call(agencyEndpoints.listDocuments)).items;
  const page = await openApp(`/documents/${id}`);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Name').fill('Passport');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(documents)
    .toMatchObject([{ label: 'Passport', fileKey: key }]);

  await page.getByRole('button', { name: /^Passport.*Pending/ }).click();
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Withdraw document' }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  expect(await documents()).toEqual([]);
});

test("a rejection's notification opens the document, which is then replaced", async ({
  page,
  agency,
  talent,
  openApp,
}) => {
  const { id } = await talent.call(endpoints.createDocument, {
    body: {
      type: 'id',
      label: 'Passport',
      fileKey: (await talent.upload()).key,
    },
  });
  await agency.call(agencyEndpoints.reviewDocument, {
    params: { id },
    body: { status: 'rejected', reviewerNote: 'A corner is cut off.' },
  });
  await openApp('/inbox');
  await page.getByRole('button', { name: 'Document rejected' }).click();
  await expect(page.getByRole('heading', { name: 'Passport' })).toBeVisible();
  await expect(
    page.getByText('A corner is cut off.', { exact: true }),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Replace document' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(
    page.getByRole('button', { name: 'File: remove' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Passport' })).toHaveText([
    /Pending/,
    /Replaced/,
  ]);
});
