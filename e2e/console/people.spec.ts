import {
  addDays,
  agencyEndpoints as api,
  dayOf,
  endpoints,
} from '@callmark/contract';
import { inMinutes } from '../../server/test/actors';
import { addEvent, addVenue } from '../../server/test/events';
import {
  addQualification,
  invite,
  recordCheck,
} from '../../server/test/staffing';
import { expect, test } from './support/fixtures';

const inDays = days => addDays(dayOf(Date.now(), 'Europe/London'), days);
const startingIn = minutes => ({
  callTime: inMinutes(minutes),
  endTime: inMinutes(minutes + 240),
});

const press = (within, name) =>
  within.getByRole('button', { name, exact: true }).click();
const rowsOf = page => page.locator('main tbody tr[data-index]');

async function choose(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).click();
}

async function fromMenu(page, name) {
  await press(page, 'More actions');
  await page.getByRole('menuitem', { name }).click();
}

test('a booker adds, finds, edits and deactivates a person, and takes them on again', async ({
  page,
  agency,
  signIn,
  mail,
}) => {
  await signIn('booker');
  const dialog = page.getByRole('dialog');
  async function add(fields) {
    await page.getByRole('link', { name: 'Add a person' }).click();
    for (const [label, value] of Object.entries(fields)) {
      await dialog.getByRole('textbox', { name: label }).fill(value);
    }
    await press(dialog, 'Add and invite');
    await expect(dialog).toBeHidden();
  }
  await page.goto('people');
  await expect(page.getByText('Nobody is on your books yet')).toBeVisible();

  const email = `ines.${agency.slug}@example.test`;
  await add({
    'First name': 'Inês',
    Email: ` ${email.toUpperCase()} `,
    Phone: '07700 900123',
  });
  expect(await mail.takeCode(email)).toBeTruthy();
  await invite(agency, { roles: ['Chef'] });
  await expect(rowsOf(page)).toHaveText([/Inês/, /Sam/]);
  await choose(page, 'Role', 'Chef');
  await page.reload();
  await expect(rowsOf(page)).toHaveText([/Sam/]);
  await page.getByRole('searchbox').fill('ines');
  await press(page, 'Clear filters');
  await rowsOf(page).filter({ hasText: 'Inês' }).click();

  await page.getByRole('link', { name: 'Edit' }).click();
  await dialog.getByLabel('Weekly limit').fill('37,5');
  await press(dialog, 'Save');
  await expect(page.getByText('37.50 h')).toBeVisible();

  const [ines] = (
    await agency.call(api.listTalent, { query: { search: 'ines' } })
  ).items;
  expect(ines.languageChosen).toBe(false);
  await agency.addBooking(ines, startingIn(3000));
  await fromMenu(page, 'Deactivate');
  await expect(dialog).toContainText('1 upcoming booking is cancelled');
  await press(dialog, 'Deactivate');
  await expect(
    page.getByText('They cannot sign in or be booked.'),
  ).toBeVisible();

  await page.goto('people');
  await add({ 'First name': 'Inês', Email: email });
  await expect(rowsOf(page)).toHaveText([/Inês.*07700 900123.*Invited/, /Sam/]);
});

test('with no mail set up, inviting many shows the codes, and leaves alone those who have joined', async ({
  page,
  server,
  startMailless,
  agency,
  signIn,
}) => {
  await signIn('booker');
  await agency.addTalent();
  const { email } = await invite(agency, { firstName: 'Ana' });
  await invite(agency, { firstName: 'Ben' });
  await page.goto(`${await startMailless()}/people`);
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await press(page, 'Invite again');
  const codes = page.getByRole('dialog', { name: 'Give each person' });
  const code = await codes
    .getByRole('row', { name: 'Ana' })
    .getByRole('cell')
    .last()
    .innerText();
  expect(
    await server.guest.call(endpoints.setPassword, {
      body: { email, code, password: crypto.randomUUID() },
    }),
  ).toMatchObject({ profile: { status: 'active' } });
  await press(codes, 'Done');
  await expect(page.getByRole('dialog')).toContainText('already joined');
});

test('a qualification that is running out is renewed from its holder’s record', async ({
  page,
  agency,
  signIn,
}) => {
  await signIn('booker');
  const maya = await agency.addTalent();
  const licence = await addQualification(agency, { name: 'SIA licence' });
  await addQualification(agency, {
    name: 'Right to work',
    requiredOfEveryone: true,
  });
  await recordCheck(agency, maya, licence, inDays(9));
  await maya.call(endpoints.createDocument, {
    body: {
      type: 'certification',
      label: 'New badge',
      fileKey: (await maya.upload()).key,
      qualificationId: licence.id,
      expiresOn: inDays(400),
    },
  });
  await maya.call(endpoints.requestTimeOff, {
    body: { startDate: inDays(3), endDate: inDays(4), reason: 'Exams' },
  });
  const dialog = page.getByRole('dialog');
  const line = name => page.getByRole('listitem').filter({ hasText: name });

  await page.goto('people');
  await page.getByRole('link', { name: 'Expiry dates' }).click();
  await expect(rowsOf(page)).toHaveText([/SIA licence.*9 days.*To review/]);
  await rowsOf(page).click();
  for (const name of ['New badge', 'Exams']) {
    await line(name).click();
    await press(dialog, 'Approve');
    await expect(line(name)).toContainText('Approved');
    await expect(dialog).toBeHidden();
  }
  await expect(line('SIA licence')).toHaveText(/Valid$/);

  await expect(line('Right to work')).toContainText('Missing');
  await press(page, 'Record a check');
  await choose(page, 'Qualification', 'Right to work');
  await press(dialog, 'Save');
  await expect(line('Right to work')).toContainText('No end date');

  await page.goto('people/qualifications');
  await expect(rowsOf(page)).toHaveText([/SIA licence.*400 days$/]);
});

test('each role sees its part of a record, and only an owner erases', async ({
  page,
  agency,
  signIn,
  colleague,
}) => {
  const maya = await agency.addTalent({ phone: '07700 900418' });
  await agency.addBooking(maya, startingIn(-3000));
  await maya.addExpense();
  await maya.call(endpoints.requestDeletion);

  for (const [role, tabs, sections] of [
    [
      'booker',
      [],
      ['Qualifications', 'Upcoming shifts', 'Documents', 'Time off'],
    ],
    ['payroll', ['Pay and expenses'], ['Upcoming shifts']],
  ]) {
    const other = await colleague(role);
    await other.goto(`people/${maya.id}?tab=history`);
    await expect(other.getByRole('tab')).toHaveText([
      'Overview',
      'Past and cancelled shifts',
      'Timesheets',
      ...tabs,
    ]);
    await expect(other.getByRole('tabpanel').getByRole('heading')).toHaveText(
      sections,
    );
    await expect(other.getByText('Only an owner can erase')).toBeVisible();
    await other.close();
  }

  await signIn();
  await page.goto('people?concern=deletion');
  await rowsOf(page).click();
  await press(page, 'Erase');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(
    /2 timesheets and expenses are still undecided.*Goes at once.*1 photo.*Stays as pay records.*1 timesheet.*1 expense/,
  );
  await press(dialog, 'Erase for good');
  await expect(page.getByText('Only pay records are left.')).toBeVisible();
  await expect(page.getByText('07700 900418')).toBeHidden();
  await expect(page.locator('h1')).toHaveText('Maya Okafor');
});

test('Ctrl+K finds records and pages by keyboard alone', async ({
  page,
  agency,
  signIn,
  colleague,
  breakServer,
}) => {
  await signIn();
  const zoe = await agency.addTalent({ firstName: 'Zoë', lastName: 'Núñez' });
  const event = await addEvent(agency, { name: 'Núñez wedding' });
  await addVenue(agency, { name: 'Café Royal' });
  const { shift } = await agency.addBooking(zoe, { eventId: event.id });
  async function find(on, words, ...keys) {
    await on.locator('h1').waitFor();
    await on.keyboard.press('Control+k');
    await expect(on.getByRole('combobox', { name: 'Search' })).toBeFocused();
    await on.keyboard.type(words);
    for (const key of keys) {
      await expect(
        on.getByRole('listbox', { name: 'Results' }),
      ).toHaveAttribute('aria-busy', 'false');
      await on.keyboard.press(key);
    }
    await on.keyboard.press('Enter');
  }

  await page.goto('people');
  for (const [words, address, ...keys] of [
    ['NUNEZ', `people/${zoe.id}`],
    ['wedding', `events/${event.id}`],
    ['wedding', `shifts/${shift.id}`, 'ArrowDown'],
    ['pay rul', 'settings/pay-rules'],
    ['cafe', /settings\/venues\/./],
  ]) {
    await find(page, words, ...keys);
    await expect(page).toHaveURL(address);
  }

  await page.getByRole('textbox', { name: 'Name' }).waitFor();
  await breakServer(/search/);
  await find(page, 'zoe');
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toContainText('Edit venue');

  const supervisor = await colleague('supervisor', { eventIds: [event.id] });
  await supervisor.goto('live');
  await find(supervisor, 'zoe');
  await expect(supervisor).toHaveURL(/live\?search=Zo/);
});
