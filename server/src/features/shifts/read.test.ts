import { agencyEndpoints, endpoints, SHIFT_STATUSES } from '@callmark/contract';
import { expect } from 'vitest';
import {
  cancelBooking,
  cancelShift,
  editShift,
  hoursAhead,
  inboxOf,
} from '../../../test/bookings';
import { it } from '../../../test/fixtures';

const list = (talent, query = {}) =>
  talent.call(endpoints.listShifts, { query });
const titles = page => page.items.map(shift => shift.title);

it('lists, by call time, what has not ended and what one applied for', async ({
  agency,
  talent,
}) => {
  await agency.addShift({ title: 'Later', ...hoursAhead(50) });
  await agency.addShift({
    title: 'Running for a fortnight',
    ...hoursAhead(-334, 1),
  });
  await agency.addBooking(talent, { title: 'Worked', ...hoursAhead(-30) });
  await agency.addBooking(await agency.addTalent(), {
    title: "Another's",
    ...hoursAhead(-20),
  });

  expect(titles(await list(talent))).toEqual([
    'Running for a fortnight',
    'Worked',
    'Later',
  ]);
  expect(titles(await agency.call(agencyEndpoints.listShifts))).toContain(
    "Another's",
  );
});

it('filters both sides by status', async ({ agency, talent }) => {
  await agency.addShift({ title: 'open' });
  await agency.addBooking(talent, { title: 'full', spots: 1 });
  await agency.addBooking(talent, {
    title: 'completed',
    spots: 1,
    ...hoursAhead(-30),
  });
  await cancelShift(agency, await agency.addShift({ title: 'cancelled' }));

  for (const status of SHIFT_STATUSES) {
    const page = { items: [{ title: status, status }] };
    expect(await list(talent, { status })).toMatchObject(page);
    expect(
      await agency.call(agencyEndpoints.listShifts, { query: { status } }),
    ).toMatchObject(page);
  }
});

it("filters by role in any case, and by the agency's days", async ({
  agency,
  talent,
}) => {
  const calls = ['13T22:59', '13T23:00', '14T22:59', '14T23:00'];
  for (const [index, title] of calls.entries()) {
    const role = index === 0 ? 'Bartender' : 'Waiter';
    await agency.addShift({
      title,
      role,
      callTime: `2151-06-${title}:00Z`,
      endTime: '2151-06-15T06:00:00Z',
    });
  }

  expect(
    titles(await list(talent, { from: '2151-06-14', to: '2151-06-14' })),
  ).toEqual(['13T23:00', '14T22:59']);
  expect(titles(await list(talent, { from: '2151-06-15' }))).toEqual([
    '14T23:00',
  ]);
  expect(titles(await list(talent, { role: ' bartender ' }))).toEqual([
    '13T22:59',
  ]);
  expect(titles(await list(talent, { role: '%' }))).toEqual([]);
  await expect(list(talent, { role: ' ' })).rejects.toMatchObject({
    code: 'invalid',
  });
});

it('pages through ties and from past to future, with or without a mark', async ({
  agency,
  talent,
}) => {
  const { asOf } = await list(talent);
  const [past, future] = [hoursAhead(-30), hoursAhead(30)];
  for (let count = 0; count < 3; count++) {
    await cancelBooking(
      agency,
      (await agency.addBooking(talent, past)).application,
    );
    await agency.addShift(future);
  }
  const { items } = await list(talent);

  expect(items).toHaveLength(6);
  for (const updatedSince of [undefined, asOf]) {
    const pages = [await list(talent, { updatedSince, limit: 2 })];
    for (let cursor; (cursor = pages.at(-1).next);) {
      pages.push(await list(talent, { updatedSince, limit: 2, cursor }));
    }
    expect(pages).toHaveLength(3);
    expect(pages.flatMap(page => page.items)).toEqual(items);
  }
});

it('names the shifts that changed and left the list', async ({
  agency,
  talent,
}) => {
  const filling = await agency.addShift({ spots: 1 });
  const backdated = await agency.addShift();
  const updatedSince = (await list(talent)).asOf;
  await agency.book(await talent.apply(filling));
  await editShift(agency, backdated, hoursAhead(-9));

  expect(await list(talent, { updatedSince })).toMatchObject({
    items: [{ id: filling.id }],
    removed: [backdated.id],
  });
  const open = await list(talent, { updatedSince, status: 'open' });
  expect(open.removed.sort()).toEqual([filling.id, backdated.id].sort());
});

it('gives the group link and the contact only while one is booked', async ({
  agency,
  talent,
}) => {
  const secrets = {
    whatsappLink: 'https://chat.whatsapp.com/AbC123',
    contactName: 'Priya',
    contactPhone: '07700 900123',
  };
  const hidden = { whatsappLink: null, contactName: null, contactPhone: null };
  const { shift } = await agency.addBooking(await agency.addTalent(), secrets);
  let updatedSince;
  async function expectShown(fields) {
    const page = await list(talent, { updatedSince });
    updatedSince = page.asOf;
    expect(page.items).toMatchObject([fields]);
    expect(
      await talent.call(endpoints.getShift, { params: shift }),
    ).toMatchObject(fields);
  }

  const application = await talent.apply(shift);
  await expectShown(hidden);
  await agency.book(application);
  await expectShown(secrets);
  await cancelBooking(agency, application);
  await expectShown(hidden);
  expect(JSON.stringify(await inboxOf(talent))).not.toMatch(/AbC123|Priya/);
});

it('shares a page only between those who would read the same', async ({
  agency,
  talent,
}) => {
  const booked = await agency.addTalent();
  const { shift } = await agency.addBooking(booked, { contactName: 'Priya' });
  await talent.apply(shift);
  const seenBy = async person => (await list(person)).items[0];

  expect(await seenBy(booked)).toMatchObject({ contactName: 'Priya' });
  expect(await seenBy(talent)).toMatchObject({ contactName: null });
  expect(await seenBy(booked)).toMatchObject({ contactName: 'Priya' });

  await editShift(agency, shift, { title: 'Renamed' });
  expect(await seenBy(talent)).toMatchObject({ title: 'Renamed' });

  // A shift ends with no write.
  await editShift(agency, shift, hoursAhead(-1, 2 / 3600));
  await expect
    .poll(() => seenBy(talent))
    .toMatchObject({ status: 'completed' });
});
