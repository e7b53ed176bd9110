import { agencyEndpoints, endpoints } from '@callmark/contract';
import { inMinutes } from '../server/test/actors';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

test.use({ world: { biometry: 'face' } });

test('someone joins a second agency by its link, and works for both', async ({
  page,
  server,
  agency,
  talent,
  mail,
  phone,
  openApp,
}) => {
  test.slow();
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const tab = (name: string) => page.getByRole('tab', { name }).click();
  const sheet = page.getByRole('dialog');
  const { email } = talent.login;
  const times = { callTime: inMinutes(4320), endTime: inMinutes(4620) };
  await agency.addBooking(talent, { ...times, title: 'Awards dinner' });
  const harbour = await server.addAgency({ name: 'Harbour Crew' });
  await harbour.addShift({ ...times, title: 'Boat party' });
  await harbour.call(agencyEndpoints.addTalent, {
    body: { firstName: 'Maya', email, newShiftAlerts: false },
  });
  const code = await mail.takeCode(email);

  await test.step('the invitation opens beside the first agency', async () => {
    await openApp(`/invitation?${new URLSearchParams({ email, code })}`);
    await page.getByLabel('New password').fill('another long password');
    await button('Join your agency').click();
    await expect(page.getByText('Signed in to Harbour Crew')).toBeVisible();
  });

  await test.step('a clash is asked about before applying', async () => {
    await tab('Open');
    await button(/^Apply/).click();
    await expect(sheet).toContainText('Clashes with Awards dinner');
    await expectAccessible(page);
    await sheet.getByRole('button', { name: 'Cancel' }).click();
    await button(/^Apply/).click();
    expect(
      (await harbour.call(agencyEndpoints.listApplications, {})).items,
    ).toEqual([]);
    await button('Apply anyway').click();
    await expect(button(/^Withdraw/)).toBeVisible();
  });

  await test.step('one prompt unlocks both, with no signal', async () => {
    await tab('Profile');
    const lock = page.getByRole('switch', { name: 'Face unlock' });
    await lock.click();
    await expect(lock).toBeChecked();
    await phone.set({ signal: 'offline' });
    await phone.launch();
    await phone.answer('Pass');
    await phone.set({ tapped: (await phone.world()).reminders[0] });
    await expect(
      page.getByRole('heading', { name: 'Awards dinner' }),
    ).toBeVisible();
    await button('Back').click();
    await tab('Profile');
    await button('Switch agency').click();
    await expect(page.getByText('Now showing Harbour Crew')).toBeVisible();
  });

  await test.step('an ended session is named, and leaves the other', async () => {
    await talent.call(endpoints.changePassword, {
      body: { current: talent.login.password, password: 'changed elsewhere' },
    });
    await phone.set({ signal: 'online' });
    await button(/Your session has ended/).click();
    await expect(
      page.getByText(
        `Your session with ${talent.session.agency.name} has ended`,
      ),
    ).toBeVisible();
    await expectAccessible(page);
    await button('Remove this agency').click();
    await tab('Profile');
    await expect(button('Add an agency')).toBeVisible();
  });
});
