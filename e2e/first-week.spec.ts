import { clockOf, dayOf, MINUTE_MS } from '@callmark/contract';
import type { Locator, Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { downloadBy } from './console/support/pay';
import { expect, type Handset, test } from './support/released';

/** It pays in pounds and never changes its clocks, so the figures hold on any day. */
const ZONE = 'Atlantic/St_Helena';
const VENUE = { lat: -15.92442, lng: -5.71812 };
const PASSWORD = 'a long first password';

type Within = Page | Locator;

const press = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();
const follow = (within: Within, name: string | RegExp) =>
  within.getByRole('link', { name, exact: true }).first().click();
const field = (within: Within, label: string) =>
  within.getByLabel(label, { exact: true }).first();

async function fillIn(within: Within, typed: Record<string, string>) {
  for (const [label, text] of Object.entries(typed)) {
    await field(within, label).fill(text);
  }
}

test('a new agency gets from its first command to a paid week by the console and the app alone', async ({
  site,
  newBrowser,
  newPhone,
}) => {
  test.setTimeout(600_000);
  // The shift lasts six hours and ends in 20 minutes, so nearly all of it is the past.
  const call = (Math.floor(Date.now() / MINUTE_MS) - 340) * MINUTE_MS;
  const afterCall = (minutes: number) => call + minutes * MINUTE_MS;
  const clock = (minutes: number) => clockOf(afterCall(minutes), ZONE);

  const desk = await newBrowser({ viewport: { width: 1440, height: 900 } });
  const dialog = desk.getByRole('dialog');
  const row = (name: string) => desk.getByRole('row', { name });
  const pane = (name: string) => desk.getByRole('region', { name });
  const goTo = (page: string) =>
    follow(desk.getByRole('navigation', { name: 'Pages' }), RegExp(`^${page}`));

  async function choose(label: string, name: string) {
    await field(desk, label).click();
    await desk.getByRole('option', { name }).click();
  }

  async function pickDayOfCall(label: string) {
    const day = dayOf(call, ZONE);
    await field(desk, label).click();
    if (!dayOf(Date.now(), ZONE).startsWith(day.slice(0, 7))) {
      await press(desk, 'Previous month');
    }
    await desk
      .getByRole('button', { name: RegExp(`^${Number(day.slice(8))} `) })
      .and(desk.locator('td > :not([data-outside])'))
      .click();
  }

  async function addPerson(name: string, payrollRef: string) {
    const [first, last] = name.split(' ');
    const email = `${first.toLowerCase()}@example.test`;
    await follow(desk, 'Add a person');
    await fillIn(dialog, {
      'First name': first,
      'Last name': last,
      Email: email,
      Phone: '07700 900123',
      'Payroll reference': payrollRef,
    });
    await press(dialog, 'Add and invite');
    const code = await field(dialog, 'Code').inputValue();
    await press(desk.getByRole('dialog', { name: `Give ${name}` }), 'Done');
    await expect(dialog).toHaveCount(0);
    return { email, code };
  }

  async function join({ email, code }: { email: string; code: string }) {
    const phone = await newPhone(VENUE);
    const { page } = phone;
    await page.clock.install();
    await phone.launch();
    await press(page, 'Accept an invitation');
    await page.getByLabel('Code').fill(code);
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByLabel('New password').fill(PASSWORD);
    await press(page, 'Join your agency');
    await page.getByRole('tab', { name: 'Open' }).click();
    return phone;
  }

  await test.step('the owner gets in', async () => {
    await site.admin(
      `agency create --name Northlight --slug northlight --timezone ${ZONE} --currency GBP`,
    );
    const { inviteCode } = await site.admin(
      'staff add --agency northlight --email dana@example.test --name Dana --role owner',
    );
    await desk.goto('.');
    await follow(desk, 'I have an invitation');
    await fillIn(desk, {
      Code: inviteCode,
      Email: 'dana@example.test',
      'New password': PASSWORD,
    });
    await press(desk, 'Accept and sign in');
    await expect(desk.getByText('0 of 4 done')).toBeVisible();
  });

  await test.step('pay rules, a venue and a qualification', async () => {
    await follow(desk, 'Set pay rules');
    await press(dialog, 'United Kingdom');
    await pickDayOfCall('In force from');
    await choose('Pay starts at', 'Call time');
    await press(dialog, 'Save');
    await expect(dialog).toHaveCount(0);
    await expect(desk.getByText('12.07%')).toBeVisible();

    await goTo('To do');
    await follow(desk, 'Add a venue');
    await fillIn(dialog, {
      Name: 'The Wharf',
      Address: '1 Main Street, Jamestown',
      Position: `${VENUE.lat}, ${VENUE.lng}`,
    });
    await press(dialog, 'Add venue');
    await expect(dialog).toHaveCount(0);

    await follow(desk, 'Qualifications');
    await follow(desk, 'Add qualification');
    await fillIn(dialog, { Name: 'First aid' });
    await press(dialog, 'Add qualification');
    await expect(dialog).toHaveCount(0);
  });

  const invitations = await test.step('three people', async () => {
    await goTo('To do');
    await expect(desk.getByText('2 of 4 done')).toBeVisible();
    await addPerson('Cleo Marsh', 'NL-3');
    return [
      await addPerson('Maya Okafor', 'NL-1'),
      await addPerson('Ben Yon', 'NL-2'),
    ];
  });

  await test.step('an event', async () => {
    await goTo('To do');
    await follow(desk, 'New event');
    await fillIn(desk, { 'Event name': 'Harbour Day', Client: 'The Port' });
    await choose('Venue', 'The Wharf');
    await pickDayOfCall('Days');
    await desk.keyboard.press('Escape');
    await fillIn(desk, {
      'Role, row 1': 'Bar',
      'Start, row 1': clock(0),
      'End, row 1': clock(360),
      'Unpaid break, row 1': '30',
      'Rate, row 1': '12.71',
    });
    await desk.getByLabel(/^Spots on/).fill('3');
    await press(desk, 'Publish 1 shift');
    await expect(desk.locator('h1')).toHaveText('Harbour Day');
  });

  const [maya, ben] = await test.step('two join and apply', () =>
    Promise.all(
      invitations.map(async invitation => {
        const phone = await join(invitation);
        await press(phone.page, /^Apply for Harbour Day/);
        await expect(phone.page.getByText('Applied').first()).toBeVisible();
        return phone;
      }),
    ));

  const shiftPath = await test.step('all three are booked', async () => {
    await expect(desk.getByRole('tab', { name: 'Applicants 2' })).toBeVisible();
    await press(desk, 'Book all eligible');
    await press(dialog, 'Make 2 bookings');
    await follow(desk, /1 short/);
    await follow(desk, 'Add people');
    await press(dialog, 'Book: Cleo Marsh');
    await expect(dialog).toContainText('3 of 3 booked');
    await press(dialog, 'Close');
    return /\/shifts\/[^/?]+/.exec(desk.url())![0];
  });

  /** With no signal, so that it reaches the server later with its own time. */
  async function punchAt(phone: Handset, at: number, buttons: string[]) {
    const { page } = phone;
    await press(page, buttons[0]);
    await expect(page).toHaveURL(/\/check\//);
    await phone.set({ signal: 'offline' });
    await page.clock.setFixedTime(at);
    await press(page, buttons[1]);
    await expect(page.getByText('Waiting to sync').last()).toBeVisible();
    await page.clock.setSystemTime(Date.now());
    await phone.set({ signal: 'online' });
    await expect(page.getByText('Waiting to sync')).toHaveCount(0);
  }
  const IN = ['Check in', 'Take photo and check in'];
  const OUT = ['Check out', 'Check out'];

  await test.step('one arrives early, one late and one never', async () => {
    await goTo('Live');
    await expect(desk.getByRole('button', { name: 'Late 3' })).toBeVisible();
    await Promise.all([maya.launch(shiftPath), ben.launch(shiftPath)]);
    await punchAt(maya, afterCall(-12), IN);
    await ben.set({ position: 'away' });
    await punchAt(ben, afterCall(50), IN);
    await expect(row('Maya Okafor')).toContainText(`In at ${clock(-12)}`);
    await expect(row('Ben Yon')).toContainText('Far from the venue');
    await expect(row('Cleo Marsh')).toContainText(/07700 900123.*late/);

    await press(desk, 'No-show: Cleo Marsh');
    await press(dialog, 'Mark a no-show');
    await expect(desk.getByText('Nobody else in this role')).toBeVisible();
    await desk.keyboard.press('Escape');

    await punchAt(maya, afterCall(340), OUT);
    await punchAt(ben, afterCall(335), OUT);
    await expect(desk.getByRole('button', { name: 'Out 2' })).toBeVisible();
  });

  await test.step('an expense and a document', async () => {
    await Promise.all([
      maya.launch('/expenses/claim'),
      ben.launch('/documents'),
    ]);
    await maya.page.getByLabel('Amount').fill('12.50');
    await press(maya.page, /Take photo/);
    await expect(maya.page.getByLabel('remove')).toBeVisible();
    await press(maya.page, 'Save');

    await press(ben.page, 'Upload a document');
    await ben.page.getByRole('radio', { name: 'Certification' }).click();
    await press(ben.page, /Take photo/);
    await expect(ben.page.getByLabel('remove')).toBeVisible();
    await press(ben.page, 'Upload');

    await goTo('To do');
    await row('£12.50').click();
    await expect(
      pane('Maya Okafor').getByRole('img', { name: 'receipt' }),
    ).toBeVisible();
    await press(pane('Maya Okafor'), 'Approve');
    await expect(row('£12.50')).toBeHidden();
    await row('Certification').click();
    await choose('It proves', 'First aid');
    await press(pane('Ben Yon'), 'Approve');
    await expect(row('Certification')).toBeHidden();
    await goTo('People');
    await expect(row('Ben Yon')).toContainText('First aid');
  });

  await test.step('the held timesheet is put right', async () => {
    await goTo('Timesheets');
    await expect(row('Maya Okafor')).toContainText('£73.64');
    await expect(row('Cleo Marsh')).toContainText('No-show');
    await row('Ben Yon').click();
    await fillIn(dialog, { Start: clock(35), Note: 'Unloading the van' });
    await press(dialog, 'Save times');
    await expect(row('Ben Yon')).toContainText('£64.10');
    await goTo('To do');
    await expect(row('Ben Yon')).toBeHidden();
  });

  await test.step('pay is run, filed and marked paid', async () => {
    await goTo('Payroll');
    await desk.getByText('This week', { exact: true }).click();
    await expect(desk.getByRole('definition').first()).toHaveText('£150.24');
    await press(desk, 'Run pay for 2 people');
    const { bytes } = await downloadBy(
      desk.getByRole('button', { name: 'Download the file' }),
    );
    expect(
      parse(bytes, { bom: true, columns: true }).map(line =>
        ['payrollRef', 'element', 'hours', 'wages', 'expenses']
          .map(column => line[column])
          .join(),
      ),
    ).toEqual([
      // From the call time to 5 h 40 min after it, less the break, at 12.71. Holiday pay is 12.07% of that.
      'NL-1,basic,5.17,65.71,',
      'NL-1,holiday,,7.93,',
      'NL-1,expense,,,12.50',
      // 57.195 rounds up.
      'NL-2,basic,4.50,57.20,',
      'NL-2,holiday,,6.90,',
    ]);
    await press(desk, 'Mark all paid');
    await press(dialog, 'Mark 2 payments paid');
    await expect(desk.getByText('2 payments marked paid')).toBeVisible();
  });

  await test.step('each phone shows its pay', async () => {
    for (const [{ page, launch }, gross] of [
      [maya, '£86.14'],
      [ben, '£64.10'],
    ] as const) {
      await launch('/pay');
      await expect(page.getByText(`${gross} paid to date`)).toBeVisible();
    }
  });
});
