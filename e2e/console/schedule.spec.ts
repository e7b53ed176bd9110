import {
  addDays,
  agencyEndpoints as api,
  dayOf,
  endpoints,
} from '@callmark/contract';
import type { Page } from '@playwright/test';
import { inMinutes, type TestAgency } from '../../server/test/actors';
import { addEvent, addVenue, publishMany } from '../../server/test/events';
import {
  addQualification,
  bookDirectly,
  invite,
  july,
  recordCheck,
} from '../../server/test/staffing';
import { setRules, timesheetsOf, work } from '../../server/test/timesheets';
import { expect, test } from './support/fixtures';

const TUESDAY = july('13T11:00', '13T17:00');

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).first();

const shiftsOf = async (agency: TestAgency, query = {}) =>
  (await agency.call(api.listShifts, { query })).items;

async function choose(page: Page, action: string) {
  await button(page, 'More actions').click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('publishes three days of six roles in one form, at a new venue, and adds a role later', async ({
  page,
  agency,
  signIn,
}) => {
  await signIn('booker');
  const licence = await addQualification(agency, { name: 'SIA licence' });
  await page.goto('events/new');
  await field(page, 'Event name').fill('Harbour Festival');
  await button(page, 'New venue').click();
  await field(page, 'Name').fill('Royal Docks');
  await field(page, 'Address').fill('1 Dock Road');
  await field(page, 'Position').fill('51.5076, 0.0235');
  await button(page, 'Add venue').click();
  await expect(field(page, 'Venue')).toHaveValue('Royal Docks');

  await field(page, 'Days').click();
  await button(page, 'Next month').click();
  for (const day of [12, 10, 11]) {
    await page.getByRole('button', { name: new RegExp(`^${day} `) }).click();
  }
  await page.keyboard.press('Escape');
  await field(page, 'Start, row 1').fill('6pm');
  await field(page, 'End, row 1').fill('0200');
  await field(page, 'Unpaid break, row 1').fill('30');
  const spots = page.getByLabel(/^Spots on .*row 1/);
  await spots.first().fill('4');
  await spots.last().fill('2');
  await button(page, 'Requirements and notes, row 1').click();
  await field(page, 'Qualifications').click();
  await page.getByRole('option', { name: 'SIA licence' }).click();
  await field(page, 'Notes for this role').fill('Bring your badge.');
  await field(page, 'Brief').fill('Wear black.');
  for (const [index, role] of [
    'Security',
    'Bar',
    'Host',
    'Porter',
    'Runner',
    'Steward',
  ].entries()) {
    if (index > 0) {
      await button(page, 'Add a role').click();
    }
    await field(page, `Role, row ${index + 1}`).fill(role);
    await field(page, `Rate, row ${index + 1}`).fill(
      index < 5 ? '13,50' : 'tbc',
    );
  }
  await button(page, 'Publish 18 shifts').click();
  await expect(field(page, 'Rate, row 6')).toBeFocused();
  await expect(page.getByRole('alert')).toContainText('Rate: Enter a number');
  await field(page, 'Rate, row 6').fill('12.5');
  await button(page, 'Publish 18 shifts').click();
  await expect(page.getByText('25 to fill')).toBeVisible();

  expect(await shiftsOf(agency)).toHaveLength(18);
  expect(await shiftsOf(agency, { role: 'Security' })).toMatchObject(
    [4, 4, 2].map(count => ({
      spots: count,
      eventName: 'Harbour Festival',
      venueName: 'Royal Docks',
      payRate: '13.50',
      breakMin: 30,
      qualificationIds: [licence.id],
      brief: 'Wear black.\n\nBring your badge.',
    })),
  );

  await page.getByRole('link', { name: 'Add roles' }).click();
  await field(page, 'Role, row 1').fill('Sec');
  await page.getByRole('option', { name: 'Security' }).click();
  await field(page, 'Start, row 1').fill('9');
  await field(page, 'End, row 1').fill('17');
  await spots.first().fill('0');
  await button(page, 'Publish 2 shifts').click();
  await expect(page.getByText('27 to fill')).toBeVisible();
});

test('copies an event with its crew in three clicks, and a week in two', async ({
  page,
  agency,
  signIn,
}) => {
  await signIn('booker');
  const event = await addEvent(agency);
  const [bar] = await publishMany(agency, [
    { ...TUESDAY, eventId: event.id },
    july('15T11:00', '15T17:00'),
  ]);
  const [sam, busy] = await Promise.all([
    invite(agency),
    invite(agency, { firstName: 'Bea' }),
  ]);
  await bookDirectly(agency, sam, bar);
  await bookDirectly(agency, busy, bar);
  await bookDirectly(
    agency,
    busy,
    await agency.addShift(july('20T12:00', '20T13:00')),
  );

  await page.goto(`events/${event.id}`);
  await button(page, 'Copy or repeat').click();
  await page.getByLabel('Book the same crew').click();
  await button(page, 'Publish 1 shift').click();
  await expect(
    page.getByRole('dialog', { name: '1 was left out' }),
  ).toContainText('Bea · Waiter · Tue 20 Jul');
  const [copy] = await shiftsOf(agency, { from: '2151-07-19' });
  expect(copy).toMatchObject({ ...july('20T11:00', '20T17:00'), filled: 1 });
  await expect(page).toHaveURL(
    new RegExp(`events/(?!${event.id})${copy.eventId}`),
  );

  await page.goto('schedule?from=2151-07-14');
  await button(page, 'Copy week').click();
  await field(page, 'Number of copies').fill('2');
  await button(page, 'Publish 4 shifts').click();
  await expect(
    page.getByRole('columnheader', { name: 'Thu 22 Jul' }),
  ).toContainText('5 to fill');
  expect(await shiftsOf(agency, { from: '2151-07-26' })).toMatchObject([
    { ...july('27T11:00', '27T17:00'), filled: 0 },
    july('29T11:00', '29T17:00'),
  ]);
});

test('books every eligible applicant in two clicks, then overrides, offers and writes to the crew', async ({
  page,
  agency,
  signIn,
}) => {
  await signIn('booker');
  const event = await addEvent(agency);
  const licence = await addQualification(agency, { name: 'SIA licence' });
  const [door, bar] = await publishMany(agency, [
    {
      ...TUESDAY,
      eventId: event.id,
      role: 'Security',
      qualificationIds: [licence.id],
    },
    { ...july('14T11:00', '14T17:00'), eventId: event.id },
  ]);
  const [maya, noah] = await Promise.all([
    agency.addTalent(),
    agency.addTalent({ firstName: 'Noah', lastName: 'Reid' }),
  ]);
  await recordCheck(agency, maya, licence);
  await recordCheck(agency, await invite(agency), licence);
  await Promise.all([
    maya.apply(door),
    maya.apply(bar),
    noah.apply(door),
    noah.apply(bar),
  ]);

  await page.goto(`events/${event.id}`);
  await button(page, 'Book all eligible').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Left out: Lacks a qualificationNoah Reid · Security',
  );
  await button(page, 'Make 3 bookings').click();
  await expect(page.getByRole('tab', { name: 'Crew 3' })).toBeVisible();

  await page.goto(`shifts/${door.id}/people`);
  await button(page, 'Offer: Sam').click();
  await expect(page.getByRole('dialog').getByRole('row')).toHaveText([
    /Person/,
    /Sam.*Offered/,
  ]);
  await page.getByRole('searchbox').fill('noah');
  await button(page, 'Book anyway: Noah Reid').click();
  await expect(page.getByRole('dialog', { name: 'anyway?' })).toContainText(
    'SIA licence: missing',
  );
  await field(page, 'Reason').fill('Seen on paper');
  await button(page, 'Book anyway').click();
  await expect(page.getByText('2 of 5 booked')).toBeVisible();
  expect(
    JSON.stringify(
      await agency.call(api.listAudit, { query: { talentId: noah.id } }),
    ),
  ).toContain('Seen on paper');

  await page.goto(`events/${event.id}?tab=messages`);
  await button(page, 'Message the crew').click();
  await field(page, 'Message').fill('Use gate B.');
  await button(page, 'Send').click();
  await expect(page.getByText('Read by 0 of 2')).toBeVisible();
  const { items } = await maya.call(endpoints.listNotifications);
  await maya.call(endpoints.readNotifications, {
    body: { ids: items.map(({ id }) => id) },
  });
  await expect(page.getByRole('tabpanel')).toContainText(
    'Not yet readNoah ReidReadMaya Okafor',
  );
});

test('keeps both edits when two staff change one shift, and asks where they differ', async ({
  page,
  agency,
  signIn,
  colleague,
  breakServer,
}) => {
  await signIn('booker');
  const shift = await agency.addShift();
  // This page does not hear of the colleague's change before it saves.
  await breakServer(/^\/agency\/changes/);
  await page.goto(`shifts/${shift.id}/edit`);
  await field(page, 'Spots').fill('8');
  await field(page, 'Brief').fill('Wear black.');

  const other = await colleague('booker');
  await other.goto(`shifts/${shift.id}/edit`);
  await field(other, 'Spots').fill('6');
  await field(other, 'Rate').fill('14');
  await button(other, 'Save').click();
  await expect(other.getByText('£14.00 an hour')).toBeVisible();

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('They saved:Spots6');
  expect(await shiftsOf(agency)).toMatchObject([{ spots: 6, brief: '' }]);
  await button(page, 'Keep mine').click();
  await button(page, 'Save').click();
  await expect(other.getByText('Wear black.')).toBeVisible();
  expect(await shiftsOf(agency)).toMatchObject([
    { spots: 8, payRate: '14.00', callTime: shift.callTime },
  ]);
});

test("reads typed times on the agency's clocks, across its clock changes and the browser's", async ({
  page,
  agency,
  signIn,
}) => {
  await signIn('booker');
  await addVenue(agency);

  async function publish(day: string, from: string, to: string) {
    await page.goto(`schedule/new-shift?from=${day}`);
    const typed = {
      Title: 'Club night',
      Role: 'Bar',
      Start: from,
      End: to,
      Rate: '12',
    };
    for (const [label, text] of Object.entries(typed)) {
      await page
        .getByRole('dialog')
        .getByLabel(label, { exact: true })
        .first()
        .fill(text);
    }
    await field(page, 'Venue').click();
    await page.getByRole('option', { name: 'Harbour Hall' }).click();
    await button(page, 'Publish shift').click();
  }

  // Los Angeles, where the browser is, skips 02:30 on this night.
  await publish('2150-03-08', '0230', '0600');
  await expect(page.getByText('Sun 8 Mar 2150, 02:30–06:00')).toBeVisible();

  await publish('2150-03-28', '2200', '0130');
  await expect(page.getByText('this time does not exist')).toBeVisible();
  await field(page, 'End').fill('0600');
  await expect(page.getByText('Lasts 7 h')).toBeVisible();
  await button(page, 'Publish shift').click();
  await expect(
    page.getByText('Sat 28 Mar 2150, 22:00–06:00 (+1)'),
  ).toBeVisible();

  await choose(page, 'Copy or repeat');
  await button(page, 'Publish 1 shift').click();
  await expect(
    page.getByText('Sat 4 Apr 2150, 22:00–06:00 (+1)'),
  ).toBeVisible();
  expect(
    (await shiftsOf(agency)).map(({ callTime, endTime }) => [
      callTime,
      endTime,
    ]),
  ).toEqual([
    ['2150-03-08T02:30:00.000Z', '2150-03-08T06:00:00.000Z'],
    ['2150-03-28T22:00:00.000Z', '2150-03-29T05:00:00.000Z'],
    ['2150-04-04T21:00:00.000Z', '2150-04-05T05:00:00.000Z'],
  ]);
});

test('says whom a move tells and clashes with, and what cancelling costs', async ({
  page,
  agency,
  signIn,
}) => {
  await signIn('booker');
  await setRules(agency, { cancellation: { withinHours: 96, hours: 4 } });
  const day = addDays(dayOf(Date.now(), 'UTC'), 2);
  const between = (from: number, to: number) => ({
    callTime: `${day}T${from}:00:00Z`,
    endTime: `${day}T${to}:00:00Z`,
  });
  const [lunch, dinner] = await publishMany(agency, [
    { ...between(10, 16), payRate: '14.00' },
    between(18, 22),
  ]);
  const [sam, bea] = await Promise.all([
    invite(agency),
    invite(agency, { firstName: 'Bea' }),
  ]);
  await bookDirectly(agency, sam, lunch);
  await bookDirectly(agency, bea, lunch);
  await bookDirectly(agency, bea, dinner);

  await page.goto(`shifts/${lunch.id}/edit`);
  const drawer = page.getByRole('dialog');
  await field(page, 'Spots').fill('9');
  await expect(drawer).toContainText('Nobody will be told.');
  await field(page, 'End').fill('2000');
  await expect(drawer).toContainText('2 people will be toldBea and Sam.');
  await button(page, 'Save').click();
  await expect(drawer).toContainText('clash with a booking or time offBea.');
  await expect(drawer).toContainText('Cancellation pay of £56.00');
  await page.getByLabel('Release them').check();
  await button(page, 'Save').click();
  await expect(drawer).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Crew 1' })).toBeVisible();

  await choose(page, 'Cancel shift');
  await expect(drawer).toContainText(
    '1 person will be told.Cancellation pay of £56.00 falls due',
  );
  await field(page, 'Reason').fill('Flooded kitchen');
  await button(page, 'Cancel 1 shift').click();
  await expect(page.getByRole('main')).toContainText(
    'This shift was cancelledFlooded kitchen',
  );
  expect(await timesheetsOf(agency)).toMatchObject([
    { total: '56.00' },
    { total: '56.00' },
  ]);
});

test('shows a supervisor only their events, with no money, and lets payroll only correct a rate', async ({
  page,
  agency,
  signIn,
  colleague,
}) => {
  const event = await addEvent(agency);
  const maya = await agency.addTalent();
  const { shift } = await agency.addBooking(maya, {
    eventId: event.id,
    callTime: inMinutes(0),
  });
  await agency.addShift({ title: 'Private party', callTime: inMinutes(0) });
  await signIn('supervisor', { eventIds: [event.id] });

  await page.goto(`schedule?from=${dayOf(shift.callTime, agency.timezone)}`);
  await expect(page.getByRole('rowheader')).toHaveText([/Harbour Festival/]);
  await page.getByRole('link', { name: '4 short' }).click();
  await expect(page.getByRole('cell', { name: 'Maya Okafor' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    'Crew 1',
    'Not working',
    'Messages',
  ]);
  await expect(page.getByRole('main')).not.toContainText(/£|NaN|Edit|Take off/);
  await choose(page, 'Sign-in sheet');
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('row', { name: '1 Maya Okafor' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);

  const { shiftId } = await work(agency, maya, '09:00-17:00');
  const payroll = await colleague('payroll');
  await payroll.goto(`shifts/${shiftId}`);
  await button(payroll, 'More actions').click();
  await expect(payroll.getByRole('menuitem')).toHaveText([
    'Sign-in sheet',
    'Timesheets',
    'Correct the rate',
  ]);
  await expect(payroll.getByRole('main')).not.toContainText(/Edit|Add people/);
  await payroll.getByRole('menuitem').last().click();
  await field(payroll, 'The right rate').fill('13');
  await field(payroll, 'Reason').fill('It was mistyped.');
  await button(payroll, 'Correct the rate').click();
  await expect(payroll.getByText('£13.00 an hour')).toBeVisible();
  expect(await timesheetsOf(agency, { shiftId })).toMatchObject([
    { total: '104.00' },
  ]);
});
