import {
  agencyEndpoints as api,
  clockOf,
  dayOf,
  endpoints,
} from '@callmark/contract';
import { hoursAhead } from '../../server/test/bookings';
import { addEvent } from '../../server/test/events';
import { bookDirectly, invite, offersOf } from '../../server/test/staffing';
import { setRules, timesheetOf, work } from '../../server/test/timesheets';
import { expect, test } from './support/fixtures';

const rowOf = (page, name) => page.getByRole('row').filter({ hasText: name });
const press = (within, name) =>
  within.getByRole('button', { name, exact: true }).click();

test('shows who is late anywhere, with their number, in no clicks, and a check-in as it comes', async ({
  page,
  agency,
  signIn,
}) => {
  const ana = await agency.addTalent({
    firstName: 'Ana',
    phone: '07700 900111',
  });
  const ben = await agency.addTalent({
    firstName: 'Ben',
    phone: '+44 (0)7700 900222',
  });
  await agency.addBooking(await agency.addTalent());
  await agency.addBooking(ana, hoursAhead(-0.25));
  const { shift } = await agency.addBooking(ben, hoursAhead(-1));
  await signIn('booker');
  await page.goto('live');

  const rows = page.locator('tbody tr[data-index]');
  await expect(rows).toHaveText([
    /Ben Okafor.*7700 900222.*1 h.* late/,
    /Ana Okafor.*07700 900111.*1\d min late/,
    /Maya Okafor.*Due at/,
  ]);
  await expect(rows.getByRole('link').first()).toHaveAttribute(
    'href',
    'tel:+447700900222',
  );

  // He arrives while the booker is about to give up on him.
  await press(page, 'No-show: Ben Okafor');
  const { checkInAt } = await ben.checkIn(shift, { lat: 51.5045 });
  await press(page, 'Mark a no-show');
  await expect(page.getByRole('dialog')).toContainText('This has changed');
  await press(page, 'Cancel');
  await expect(rows.last()).toContainText(
    `In at ${clockOf(checkInAt, agency.timezone)}`,
  );
  await expect(rows.last()).toContainText(/Far from the venue · 500\sm away/);
  await press(page, 'Open Ben Okafor’s arrival photo');
  await expect(page.getByRole('img', { name: /arrival photo/ })).toBeVisible();
});

test('marks a no-show and offers the spot to everyone free and qualified in three clicks, then adds a walk-in', async ({
  page,
  agency,
  signIn,
}) => {
  const adult = firstName =>
    agency.addTalent({ firstName, dateOfBirth: '1990-01-01' });
  const [absent, free, busy] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map(adult),
  );
  const young = await agency.addTalent({
    dateOfBirth: dayOf(Date.now(), 'UTC'),
  });
  const { shift } = await agency.addBooking(absent, {
    ...hoursAhead(-0.5),
    spots: 1,
    minimumAge: 18,
  });
  await agency.addBooking(busy, { role: 'Porter' });
  await signIn('booker');
  await page.goto('live');

  await press(page, 'No-show: Ana Okafor');
  await press(page, 'Mark a no-show');
  await press(page, 'Offer to 1 person');
  await expect(page.getByText('Offered to 1 person')).toBeVisible();
  expect(await Promise.all([absent, free, busy, young].map(offersOf))).toEqual([
    [],
    ['open'],
    [],
    [],
  ]);
  await free.apply(shift);
  await free.checkIn(shift);
  await expect(rowOf(page, 'Ben Okafor')).toContainText('In at');
  await expect(rowOf(page, 'Ana Okafor')).toContainText('No-show');

  await invite(agency, { dateOfBirth: '1990-01-01' });
  await page.setViewportSize({ width: 390, height: 844 });
  await press(page, 'Add a walk-in');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: /^Waiter/ }).click();
  await press(dialog, 'Add a spot');
  await expect(
    dialog.getByRole('button', { name: 'Book: Sam' }),
  ).toBeInViewport();
  await rowOf(dialog, 'Sam').getByRole('button', { name: /^Book/ }).click();
  await expect(dialog).toContainText('2 of 2 booked');
  await press(dialog, 'Close');
  await expect(rowOf(page, 'Sam')).toContainText('Waiter');
});

test('puts in a missed check-out at the planned time in two clicks', async ({
  page,
  agency,
  signIn,
}) => {
  await setRules(agency, { paidFrom: 'call_time' });
  const job = await work(agency, await agency.addTalent(), '12:00-23:30', {
    clocked: '11:40',
    breakMin: 45,
    payRate: '12.71',
  });
  await signIn('payroll');
  await page.goto('live?day=2021-06-14');

  await press(page, 'Check out: Maya Okafor');
  await press(page.getByRole('dialog', { name: /out at 23:30/ }), 'Check out');
  await expect(rowOf(page, 'Maya Okafor')).toContainText('Out at 23:30');
  expect(await timesheetOf(agency, job)).toMatchObject({
    status: 'ready',
    hours: '10.75',
    total: '136.63',
  });
});

test('scrolls on through a large crew, and finds one of them', async ({
  page,
  agency,
  signIn,
}) => {
  const shift = await agency.addShift({ spots: 60 });
  const crew = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      invite(agency, { lastName: `Crew ${index + 10}` }),
    ),
  );
  await agency.call(api.bookManyDirectly, {
    body: { shiftId: shift.id, talentIds: crew.map(({ id }) => id) },
  });
  await signIn('booker');
  await page.goto('live');
  await expect(page.getByRole('button', { name: 'Expected 60' })).toBeVisible();
  await rowOf(page, 'Crew 10').press('End');
  await expect(rowOf(page, 'Crew 69')).toBeAttached();
  await page.getByRole('searchbox').fill(crew[32].email);
  await expect(page.locator('tbody strong')).toHaveText(['Sam Crew 42']);
});

test("runs a supervisor's day on a phone, with only their event and no money", async ({
  page,
  agency,
  signIn,
}) => {
  const event = await addEvent(agency);
  const shift = await agency.addShift({
    ...hoursAhead(-0.5),
    eventId: event.id,
  });
  const [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map(async firstName => {
      const person = await agency.addTalent({
        firstName,
        phone: '07700 900111',
      });
      await bookDirectly(agency, person, shift);
      return person;
    }),
  );
  await agency.addBooking(await agency.addTalent(), hoursAhead(-1));
  await signIn('supervisor', { eventIds: [event.id] });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('.');
  const dialog = page.getByRole('dialog');

  await expect(page.getByRole('button', { name: 'Late 3' })).toBeVisible();
  await expect(rowOf(page, 'Ana')).toContainText('07700 900111');
  for (const label of ['Call Ana Okafor', 'No-show: Ana Okafor']) {
    const { width, height } = await page.getByLabel(label).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
  await ana.checkIn(shift);
  await expect(rowOf(page, 'Ana')).toContainText('In at');

  await page.getByText('Ben Okafor').click();
  await press(dialog, 'Save times');
  await expect(rowOf(page, 'Ben')).toContainText('In at');
  await rowOf(page, 'Ben').getByText('Ben Okafor').click();
  await expect(dialog).toContainText(/5\.00\sh/);
  await expect(page.locator('body')).not.toContainText('£');
  await page.goBack();

  await press(page, 'No-show: Cleo Okafor');
  await press(dialog, 'Mark a no-show');
  await expect(page.getByRole('button', { name: 'No-show 1' })).toBeAttached();
  await expect(dialog).toBeHidden();
  await expect(page.getByLabel('Add a walk-in')).toBeHidden();

  await press(page, 'Message a crew');
  await dialog.getByRole('textbox').fill('Use gate B.');
  await press(dialog, 'Send');
  await expect(page.getByText('Sent to 2 people')).toBeVisible();
  const latest = async person =>
    (await person.call(endpoints.listNotifications)).items[0].kind;
  expect(await Promise.all([ana, ben, cleo].map(latest))).toEqual([
    'message',
    'message',
    'no_show',
  ]);
});
