import { endpoints, LIMITS } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import { aDocument, aQualification } from '../../../test/screens/records';

it('needs a type and a file', async () => {
  const { press } = await openScreen({ at: 'documents/upload' });
  await press('Upload');
  expectText('Choose one of the options.', 'Add a photo or a PDF.');
});

it.each([
  [LIMITS.fileBytes + 1, 'application/pdf', /The limit is 10 MB/, 0],
  [0, 'application/pdf', /empty/, 0],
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

it("keeps a rejected document's expiry and qualification, and sends the new file's name", async () => {
  const old = aDocument({
    status: 'rejected',
    expiresOn: '2028-06-30',
    qualificationId: aDocument().id,
  });
  const { server, phone, press } = await openScreen({
    at: `documents/${old.id}`,
    lists: { documents: [old] },
  });
  const file = phone.temporaryFile(new Uint8Array(9), 'application/pdf');
  phone.picks.push({
    outcome: 'picked',
    file: { ...file, originalName: 'visa.pdf' },
  });
  await press('Replace document');
  await press('Choose PDF: File');
  expectText('visa.pdf');
  await press('Upload');
  expect(server.received(endpoints.createDocument)).toMatchObject([
    {
      expiresOn: '2028-06-30',
      qualificationId: old.qualificationId,
      fileName: 'visa.pdf',
    },
  ]);
});

it('changes a filled-in name with the qualification, and leaves a typed one', async () => {
  const qualifications = ['First aid', 'SIA licence'].map(name =>
    aQualification({ name }),
  );
  const { press, choose, fill } = await openScreen({
    at: 'documents/upload',
    lists: { qualifications },
  });
  async function nameAfterChoosing(qualification: string) {
    await press(/^Proof of/);
    await choose(qualification);
    return screen.getByLabelText('Name').props.value;
  }
  expect(await nameAfterChoosing('First aid')).toBe('First aid');
  expect(await nameAfterChoosing('SIA licence')).toBe('SIA licence');
  await fill('Name', 'St John');
  expect(await nameAfterChoosing('First aid')).toBe('St John');
});

describe('a pending document', () => {
  const pending = aDocument({
    status: 'pending',
    reviewedAt: null,
    fileKey: 'scan.pdf',
    mimeType: 'application/pdf',
    fileName: 'Scan 4.pdf',
  });
  const show = () =>
    openScreen({
      at: `documents/${pending.id}`,
      lists: { documents: [pending] },
    });

  it('is corrected offline, with no second upload of its file', async () => {
    const { server, press, pickDate, setOnline } = await show();
    expectText('Scan 4.pdf');
    await setOnline(false);
    await press('Edit');
    await pickDate(/^Expiry date/, '2030-01-31');
    await press('Save');
    expect(screen.getAllByText('Passport')).toHaveLength(1);

    await setOnline(true);
    expect(server.received(endpoints.uploadMedia)).toEqual([]);
    expect(server.received(endpoints.createDocument)).toMatchObject([
      {
        replacesId: pending.id,
        fileKey: 'scan.pdf',
        fileName: 'Scan 4.pdf',
        expiresOn: '2030-01-31',
      },
    ]);
  });

  it('is withdrawn after a question', async () => {
    const { server, press } = await show();
    server.answer(endpoints.deleteDocument);
    await press('Withdraw');
    expect(server.received(endpoints.deleteDocument)).toEqual([]);
    await press('Withdraw document');
    expectText('Document withdrawn');
    expect(screen.queryByText('Passport')).toBeNull();
  });
});

it('keeps a draft and its PDF over a restart, opens the PDF, and can start again', async () => {
  const { phone, pickDate, press, relaunch } = await openScreen({
    at: 'documents/upload',
  });
  await press('Choose PDF: File');
  await pickDate(/^Expiry date/, '2029-06-30');
  await relaunch();
  expectText(/30 Jun 2029/);
  await press(/Open PDF/);
  expect(atob(phone.openedFiles[0].base64)).toMatch(/^%PDF/);
  phone.hasViewer = false;
  await press(/Open PDF/);
  expectText(/No app on this phone can show a PDF/);

  await press('Start again');
  await press('Discard');
  expectText('Does not expire', 'Choose PDF');
  expect(phone.keptFiles.size).toBe(0);
});
