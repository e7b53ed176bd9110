import { readFile } from 'node:fs/promises';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

test('personal details wait for a connection, and undo nothing that the agency changed meanwhile', async ({
  page,
  agency,
  talent,
  phone,
  openApp,
}) => {
  const save = page.getByRole('button', { name: 'Save' });
  await openApp('/profile');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Personal details' }).click();
  await phone.set({ signal: 'offline' });
  await page.getByLabel('Last name').fill(' Okafor-Reyes ');
  await page.getByRole('button', { name: 'Date of birth' }).click();
  await phone.pickDate('1998-03-01');
  await expect(save).toBeDisabled();
  await expectAccessible(page);

  await agency.call(agencyEndpoints.editTalent, {
    params: { id: talent.id },
    body: { postcode: 'E8 3PH' },
  });
  await phone.set({ signal: 'online' });
  await save.click();
  await expect(page.getByText('Maya Okafor-Reyes')).toBeVisible();
  expect(await talent.call(endpoints.getProfile, {})).toMatchObject({
    lastName: 'Okafor-Reyes',
    dateOfBirth: '1998-03-01',
    postcode: 'E8 3PH',
  });
});

test('changing the password needs the current one', async ({
  page,
  server,
  talent,
  openApp,
}) => {
  const password = 'a long second password';
  const save = page.getByRole('button', { name: 'Save new password' });
  await openApp('/profile');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill(password);
  await save.click();
  await expect(page.getByRole('alert')).toHaveText(
    'That is not your current password.',
  );
  await expectAccessible(page);

  await page.getByLabel('Current password').fill(talent.login.password);
  await save.click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  expect(
    await server.guest.call(endpoints.login, {
      body: { ...talent.login, password },
    }),
  ).toMatchObject({ profile: { id: talent.id } });
});

test('a deletion request takes a double tap as one, can be withdrawn, and lets the person sign out', async ({
  page,
  agency,
  talent,
  openApp,
}) => {
  const sheet = page.getByRole('dialog');
  await openApp('/profile');
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await sheet
    .getByRole('button', { name: 'Request deletion' })
    .dblclick({ delay: 60 });
  await expect(page.getByText('Your agency will process this')).toBeVisible();
  await expectAccessible(page);
  expect(await agency.call(agencyEndpoints.listTalent, {})).toMatchObject({
    items: [{ id: talent.id, deletionRequestedAt: expect.any(String) }],
  });

  await sheet.getByRole('button', { name: 'Withdraw my request' }).click();
  await expect(page.getByText('Request withdrawn')).toBeVisible();
  expect(await talent.call(endpoints.getProfile, {})).toMatchObject({
    deletionRequestedAt: null,
  });

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await sheet.getByRole('button', { name: 'Request deletion' }).click();
  await sheet.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Welcome to Callmark')).toBeVisible();
});

test("downloading one's data saves a file of one's own records", async ({
  page,
  agency,
  talent,
  openApp,
}) => {
  const { application } = await agency.addBooking(talent);
  await agency.addBooking(await agency.addTalent());
  const photo = await talent.upload();
  await openApp('/privacy');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Download my data' }).click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Save a copy' }).click(),
  ]);

  expect(file.suggestedFilename()).toMatch(/^callmark-[\d-]{10}\.zip$/);
  const saved = unzipSync(await readFile(await file.path()));
  expect(saved[`files/${photo.key}`]).toHaveLength(photo.size);
  expect(JSON.parse(strFromU8(saved['records.json']))).toMatchObject({
    profile: { email: talent.login.email },
    applications: [{ id: application.id }],
  });
});

test('a calendar link serves the booked shifts until it is replaced or ended, and shows as live after a restart', async ({
  page,
  phone,
  agency,
  talent,
  openApp,
}) => {
  const link = page.getByRole('dialog').getByText(/^http/);
  const { shift } = await agency.addBooking(talent);
  await openApp('/profile');
  await page.getByRole('button', { name: 'Calendar feed' }).click();
  await page.getByRole('button', { name: 'Make a link' }).click();
  const first = await link.innerText();
  expect(await (await fetch(first)).text()).toContain(`SUMMARY:${shift.title}`);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'make another' }).click();
  await expect(link).not.toHaveText(first);
  expect((await fetch(first)).status).toBe(404);

  const second = await link.innerText();
  await phone.launch('/profile');
  await page.getByRole('button', { name: 'Your link is live' }).click();
  await page.getByRole('button', { name: 'End the link' }).click();
  await expect(page.getByText('Your link is live')).toBeHidden();
  expect((await fetch(second)).status).toBe(404);
});
