import { addDays, agencyEndpoints, dayOf, endpoints } from '@callmark/contract';
import { byId, reviewOf, shiftOn } from '../server/test/paperwork';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

const ROLES = [
  'Bartender',
  'Event crew',
  'First aider',
  'Host',
  'Security',
  'Steward',
];
const inDays = (count: number) =>
  shiftOn(addDays(dayOf(Date.now(), 'Europe/London'), count));

test('a person applies for a festival’s three days at once, accepts an offer, hears of a new gate and reads a message, with no refresh', async ({
  agency,
  talent,
  openApp,
}) => {
  const page = await openApp('/open');
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const applications = async () =>
    (await agency.call(agencyEndpoints.listApplications)).items;
  await expect(page.getByText('No open shifts right now')).toBeVisible();

  const venue = await agency.call(agencyEndpoints.createVenue, {
    body: {
      name: 'Victoria Park, Gate A',
      address: 'Grove Road, London',
      lat: 51.5362,
      lng: -0.0403,
    },
  });
  const { items: shifts } = await agency.call(agencyEndpoints.publishShifts, {
    body: {
      event: { name: 'Fields Festival' },
      shifts: ROLES.flatMap(role =>
        [7, 8, 9].map(days => ({
          title: 'Fields Festival',
          role,
          venueId: venue.id,
          payRate: '15.50',
          payUnit: 'hour' as const,
          spots: 4,
          ...inDays(days),
        })),
      ),
    },
  });
  await expect(page.getByText('6 roles · 18 shifts')).toBeVisible();
  await expectAccessible(page);

  await button('Apply for all days: Bartender').click();
  await expect(page.getByText('You applied for all days')).toBeVisible();
  expect((await applications()).map(({ shiftId }) => shiftId).sort()).toEqual(
    shifts
      .slice(0, 3)
      .map(({ id }) => id)
      .sort(),
  );

  const [friday] = shifts;
  await agency.call(agencyEndpoints.makeOffers, {
    body: { shiftId: friday.id, talentIds: [talent.id] },
  });
  await button('Accept Fields Festival').click();
  await button(/^Fields Festival.*Booked/).click();
  await expect(button('Get directions')).toBeVisible();

  await agency.call(agencyEndpoints.editShift, {
    ...byId(friday),
    body: { venueName: 'Victoria Park, Gate C' },
  });
  await expect(
    page.getByLabel(
      'Venue was Victoria Park, Gate A, and is now Victoria Park, Gate C',
    ),
  ).toBeVisible();
  await button(/^Shift changed.*Gate C/).click();
  await expectAccessible(page);
  await button('Accept the new terms').click();
  await expect(page.getByText('New terms accepted')).toBeVisible();
  expect(await applications()).toContainEqual(
    expect.objectContaining({
      shiftId: friday.id,
      status: 'booked',
      agreedTerms: null,
    }),
  );

  const body = 'Bring a raincoat.';
  await agency.call(agencyEndpoints.sendMessage, {
    body: { eventId: friday.eventId, body },
  });
  await expect(page.getByText(body, { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await agency.call(agencyEndpoints.listMessages)).items)
    .toMatchObject([{ recipients: [{ talentId: talent.id, read: true }] }]);
});

test('an application on terms that have just changed is stopped, shown what differs, and made again', async ({
  agency,
  openApp,
}) => {
  const shift = await agency.addShift({ payRate: '21.50', ...inDays(7) });
  const page = await openApp('/open');
  await page.route(
    `**${endpoints.apply.path}`,
    async route => {
      await agency.call(agencyEndpoints.editShift, {
        ...byId(shift),
        body: { payRate: '15.00' },
      });
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: /^Apply for/ }).click();
  await expect(
    page.getByLabel('Rate was £21.50 an hour, and is now £15.00 an hour'),
  ).toBeVisible();
  expect((await agency.call(agencyEndpoints.listApplications)).items).toEqual(
    [],
  );

  await page.getByRole('button', { name: 'Apply on the new terms' }).click();
  await expect(
    page.getByRole('button', { name: /^Gallery opening/ }),
  ).toContainText('Applied');
});

test('someone without the licence uploads it from the offer, and is booked once it is approved', async ({
  agency,
  talent,
  openApp,
}) => {
  const licence = await agency.call(agencyEndpoints.createQualification, {
    body: { name: 'SIA licence' },
  });
  const shift = await agency.addShift({
    qualificationIds: [licence.id],
    ...inDays(7),
  });
  await agency.call(agencyEndpoints.makeOffers, {
    body: { shiftId: shift.id, talentIds: [talent.id] },
  });
  const page = await openApp('/open');
  const button = (name: string | RegExp) => page.getByRole('button', { name });

  await button(/^Accept/).click();
  await expect(page.getByRole('alert')).toContainText('qualification');
  await button('Needs SIA licence: add yours').click();
  await button('Take photo').click();
  await expect(button('File: remove')).toBeVisible();
  await button(/^Upload$/).click();
  await expect(
    page.getByText('Needs SIA licence: yours is being checked'),
  ).toBeVisible();

  const documents = async () =>
    (await agency.call(agencyEndpoints.listDocuments)).items;
  await expect.poll(documents).toHaveLength(1);
  await reviewOf('Document')(agency, (await documents())[0]);
  await expect(page.getByText(/Needs SIA licence|qualification/)).toHaveCount(
    0,
  );
  await button(/^Accept/).click();
  await expect(button(/^Gallery opening/)).toContainText('Booked');
});
