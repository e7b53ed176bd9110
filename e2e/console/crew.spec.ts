import { agencyEndpoints as api } from '@callmark/contract';
import { hoursAhead } from '../../server/test/bookings';
import { addEvent, addVenue, publishMany } from '../../server/test/events';
import {
  bookDirectly,
  invite,
  july,
  offersOf,
  toldOf,
} from '../../server/test/staffing';
import { setRules, timesheetsOf } from '../../server/test/timesheets';
import { dropOut } from '../../server/test/to-do';
import { expect, test } from './support/fixtures';

const press = (within, name) =>
  within.getByRole('button', { name, exact: true }).click();
const field = (within, label) =>
  within.getByLabel(label, { exact: true }).first();
const rowsOf = within => within.locator('tbody tr[data-index]');

async function actOn(within, names: string[], action: string) {
  for (const name of names) {
    await within.getByRole('row', { name }).getByRole('checkbox').check();
  }
  await press(within.getByRole('toolbar'), action);
}

test("answers a shift's drop-outs, applicants and offers, one at a time and many at once", async ({
  page,
  agency,
  signIn,
}) => {
  await signIn('booker');
  await setRules(agency, { cancellation: { withinHours: 24, hours: 2 } });
  const shift = await agency.addShift({ ...hoursAhead(3), payRate: '14.00' });
  const [kept, released, removed, dev, eli, fay, gus, hana] = await Promise.all(
    ['Ana', 'Ben', 'Cai', 'Dev', 'Eli', 'Fay', 'Gus', 'Hilda'].map(firstName =>
      agency.addTalent({ firstName, lastName: '' }),
    ),
  );
  await invite(agency);
  await bookDirectly(agency, removed, shift);
  for (const person of [kept, released]) {
    await dropOut(person, await bookDirectly(agency, person, shift));
  }
  await Promise.all([dev, eli, fay, gus].map(each => each.apply(shift)));
  const dialog = page.getByRole('dialog');
  const openTab = name => page.getByRole('tab', { name }).click();
  await page.goto(`shifts/${shift.id}`);

  await press(page, 'Keep: Ana');
  await press(page, 'Release: Ben');
  await expect(dialog).toContainText('No cancellation pay');
  await press(dialog, 'Cancel booking');
  await press(page, 'Take off: Cai');
  await expect(dialog).toContainText('Cancellation pay of £28.00');
  await field(dialog, 'Reason').fill('Fewer guests');
  await press(dialog, 'Cancel booking');

  await openTab('Applicants 4');
  await press(page, 'Decline: Dev');
  await press(dialog, 'Decline');
  await actOn(page, ['Eli', 'Fay'], 'Decline');
  await field(dialog, 'Reason').fill('Next time');
  await press(dialog, 'Decline');
  await actOn(page, ['Gus'], 'Book');
  await expect(page.getByText('1 booking made')).toBeVisible();

  await page.getByRole('link', { name: 'Add people' }).click();
  await actOn(dialog, ['Hilda'], 'Offer');
  await expect(dialog.getByRole('toolbar')).toBeHidden();
  await actOn(dialog, ['Sam'], 'Book');
  await expect(dialog).toContainText('3 of 5 booked');
  await press(dialog, 'Close');
  await openTab('Offers 1');
  await press(page, 'Withdraw: Hilda');
  await expect(page.getByText('No offers are open')).toBeVisible();

  await openTab('Crew 3');
  await expect(rowsOf(page)).toHaveText([/Ana.*Take off/, /Gus/, /Sam/]);
  await openTab('Not working 5');
  await expect(rowsOf(page)).toHaveText([
    /Ben.*Dropped out.*My train/,
    /Cai.*Cancelled.*Fewer guests/,
    /Dev.*Declined/,
    /Eli.*Declined.*Next time/,
    /Fay.*Declined.*Next time/,
  ]);
  expect(await offersOf(hana)).toEqual(['withdrawn']);
  expect(await timesheetsOf(agency)).toMatchObject([
    { talentId: removed.id, total: '28.00' },
  ]);
});

test('renames and moves an event, adds a day, prints its sheet, and copies and cancels shifts from the list', async ({
  page,
  agency,
  signIn,
}) => {
  await signIn('booker');
  const event = await addEvent(agency);
  const { id: venueId } = await addVenue(agency);
  await addVenue(agency, { name: 'Royal Docks' });
  const [shift] = await publishMany(agency, [
    { ...july('13T11:00', '13T17:00'), eventId: event.id, venueId },
  ]);
  const maya = await agency.addTalent();
  await bookDirectly(agency, maya, shift);
  const dialog = page.getByRole('dialog');
  async function edit(name: string) {
    await press(page, 'More actions');
    await page.getByRole('menuitem', { name }).click();
  }
  await page.goto(`events/${event.id}`);

  await edit('name and client');
  await field(dialog, 'Event name').fill('Dock Festival');
  await field(dialog, 'Client').fill('Port of London');
  await press(dialog, 'Save');
  await expect(page.locator('h1')).toHaveText('Dock Festival');

  await edit('venue, brief and contact');
  await field(dialog, 'Venue').click();
  await page.getByRole('option', { name: 'Royal Docks' }).click();
  await field(dialog, 'Brief').fill('Wear black.');
  await expect(dialog).toContainText('asked to accept the new venue');
  await press(dialog, 'Save');
  await expect(page.getByText('Royal Docks · Port of London')).toBeVisible();

  await page.getByRole('link', { name: 'Add days' }).click();
  await field(page, 'Days').click();
  await press(page, '14 Jul 2151');
  await page.keyboard.press('Escape');
  await press(page, 'Publish 1 shift');
  await expect(page.getByText('1 of 10 booked')).toBeVisible();

  await page.getByRole('link', { name: 'Sign-in sheet' }).click();
  await expect(page.getByRole('row', { name: 'Maya Okafor' })).toBeVisible();
  await page.evaluate(() => {
    window.print = () => (document.body.dataset.printed = '');
  });
  await press(page, 'Print');
  await expect(page.locator('[data-printed]')).toBeAttached();
  const path = test.info().outputPath('sheet.pdf');
  const paper = (await page.pdf({ format: 'A4', path })).toString('latin1');
  expect(paper.match(/\/Type \/Page\b/g)).toHaveLength(1);

  await page.goto('schedule?view=list&from=2151-07-12');
  await actOn(page, ['13 Jul', '14 Jul'], 'Cancel shifts');
  await expect(dialog).toContainText('1 person will be told');
  await press(dialog, 'Cancel 2 shifts');
  await actOn(page, ['13 Jul', '14 Jul'], 'Copy');
  await page.getByLabel('Book the same crew').check();
  await press(dialog, 'Publish 2 shifts');
  await expect(
    page.getByRole('columnheader', { name: 'Tue 20 Jul' }),
  ).toContainText('4 to fill');

  expect((await agency.call(api.listShifts)).items).toMatchObject(
    ['cancelled', 'cancelled', 'open', 'open'].map(status => ({
      status,
      eventName: 'Dock Festival',
      venueName: 'Royal Docks',
      brief: 'Wear black.',
    })),
  );
  expect((await toldOf(maya)).sort()).toEqual([
    'booked',
    'booked',
    'shift_cancelled',
    'shift_changed',
    'shift_updated',
  ]);
});
