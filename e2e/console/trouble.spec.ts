import { agencyEndpoints as api, staffEndpoints } from '@callmark/contract';
import { expect, test } from './support/fixtures';

test('asks to sign in over the page when the session ends, and keeps what was typed', async ({
  page,
  signIn,
}) => {
  const staff = await signIn();
  await page.goto('settings/qualifications/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('First aid');
  await staff.call(staffEndpoints.logout);

  const ended = page.getByRole('dialog', { name: 'Your session has ended' });
  await ended
    .getByLabel('Password', { exact: true })
    .fill(staff.login.password);
  await page.keyboard.press('Escape');
  await page.keyboard.press('Enter');
  await expect(ended).toBeHidden();

  await page.getByRole('button', { name: 'Add qualification' }).click();
  await expect(page.getByRole('cell', { name: 'First aid' })).toBeVisible();
});

test('says when the server is away, and recovers with no click', async ({
  page,
  agency,
  signIn,
  breakServer,
}) => {
  await signIn();
  await agency.call(api.createQualification, { body: { name: 'First aid' } });
  const mend = await breakServer(/^\/agency/);
  await page.goto('settings/qualifications');
  await expect(page.getByRole('alert')).toContainText(
    'The server could not be reached.',
  );
  await expect(page.getByText('Still trying…')).toBeVisible();

  await mend();
  await expect(page.getByRole('cell', { name: 'First aid' })).toBeVisible();
  await expect(page.getByText('Still trying…')).toBeHidden();
});

test('saves once when a reply is lost, and says so if it was edited meanwhile', async ({
  page,
  agency,
  signIn,
}) => {
  await signIn();
  const name = page.getByRole('textbox', { name: 'Name' });
  const add = page.getByRole('button', { name: 'Add qualification' });

  for (const [first, second, told] of [
    ['First aid', 'First aid', /^Saved$/],
    ['Forklift', 'Forklift licence', /first attempt had been saved/],
  ] as const) {
    await page.goto('settings/qualifications/new');
    await name.fill(first);
    await page.route(
      /\/agency\/qualifications\?$/,
      async route => {
        await route.fetch({ headers: await route.request().allHeaders() });
        await route.abort();
      },
      { times: 1 },
    );
    await add.click();
    await expect(page.getByRole('alert')).toContainText('Not saved');
    await expect(name).toHaveValue(first);

    await name.fill(second);
    await add.click();
    await expect(page.getByText(told)).toBeVisible();
  }
  const { items } = await agency.call(api.listQualifications);
  expect(items.map(item => item.name)).toEqual(['Forklift', 'First aid']);
});

test("refuses a stale edit, keeps it, and shows the colleague's values", async ({
  page,
  agency,
  signIn,
  colleague,
  breakServer,
}) => {
  await signIn();
  // This page does not hear of the colleague's change before it saves.
  await breakServer(/^\/agency\/changes/);
  await page.goto('settings/agency');
  await page.getByLabel('Phone').fill('020 7946 0001');
  await page.getByLabel('Radius').fill('150');

  const other = await colleague();
  await other.goto('settings/agency');
  await other.getByLabel('Phone').fill('020 7946 0002');
  await other.getByLabel('Rest between days').fill('12');
  await other.getByRole('button', { name: 'Save' }).click();
  await expect(other.getByText('Saved', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText(
    'They saved:Phone020 7946 0002',
  );
  await expect(page.getByLabel('Phone')).toHaveValue('020 7946 0001');
  expect(await agency.call(api.getAgency)).toMatchObject({
    phone: '020 7946 0002',
    checkInRadiusM: 300,
  });

  await page.getByRole('button', { name: 'Keep mine' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(other.getByLabel('Radius')).toHaveValue('150');
  expect(await agency.call(api.getAgency)).toMatchObject({
    phone: '020 7946 0001',
    restHours: 12,
  });
});

test('asks before unsaved changes are left, by Escape or by Back', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('settings/qualifications');
  const add = page.getByRole('link', { name: 'Add qualification' });
  const name = page.getByRole('textbox', { name: 'Name' });
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });
  await add.click();
  await name.fill('First aid');

  await page.keyboard.press('Escape');
  await expect(
    question.getByRole('button', { name: 'Keep editing' }),
  ).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(question).toBeHidden();
  await expect(name).toBeFocused();
  await expect(name).toHaveValue('First aid');

  await page.evaluate(() => history.back());
  await question.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(add).toBeFocused();
});
