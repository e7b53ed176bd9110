import { endpoints, LIMITS } from '@callmark/contract';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import { aDocument } from '../../../test/screens/records';

it('needs a type and a file', async () => {
  const { press } = await openScreen({ at: 'documents/upload' });
  await press('Upload');
  expectText('Choose one of the options.', 'Add a photo or a PDF.');
});

it.each([
  [LIMITS.fileBytes + 1, 'application/pdf', /The limit is 10 MB/, 0],
  [1000, 'application/zip', /Only JPEG, PNG and PDF/, 0],
  [LIMITS.fileBytes, 'application/pdf', '10.00 MB', 1],
])('answers %i bytes of %s with %s', async (size, type, words, kept) => {
  const { phone, press } = await openScreen({ at: 'documents/upload' });
  phone.picks.push({
    outcome: 'picked',
    file: phone.temporaryFile(new Uint8Array(size), type),
  });
  await press('Choose PDF: File');
  expectText(words);
  expect([phone.temporaryFiles.size, phone.keptFiles.size]).toEqual([0, kept]);
});

it('explains a file that cannot be read, and a library that may not be opened', async () => {
  const { phone, press } = await openScreen({ at: 'documents/upload' });
  phone.picks.push({ outcome: 'unreadable' }, { outcome: 'denied' });
  await press('Choose photo: File');
  expectText(/could not be read/);
  await press('Choose photo: File');
  await press('Open settings');
  expect(phone.settingsOpened).toBe(1);
});

it('replaces an expired document, and keeps a refused upload for mending', async () => {
  const old = aDocument({ expiresOn: '2027-01-01' });
  const { server, pickDate, press } = await openScreen({
    at: `documents/${old.id}`,
    lists: { documents: [old] },
  });
  server.refuse(endpoints.createDocument, 'image_unreadable');
  await press('Replace document');
  await press('Take photo: File');
  await pickDate(/^Expiry date/, '2037-01-01');
  await press('Upload');
  expectText('Expired', 'Not accepted');

  await press(/That picture is damaged/);
  await press('Fix and resend');
  await press('Upload');
  const sent = {
    type: 'id',
    label: 'Passport',
    expiresOn: '2037-01-01',
    replacesId: old.id,
  };
  expect(server.received(endpoints.createDocument)).toMatchObject([sent, sent]);
});
