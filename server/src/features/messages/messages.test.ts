import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { hoursAhead, inboxOf } from '../../../test/bookings';
import { addEvent, sendMessage } from '../../../test/events';
import { it } from '../../../test/mail';
import { outcomeOf } from '../../../test/outcomes';

const messagesTo = async person =>
  (await inboxOf(person)).filter(({ kind }) => kind === 'message');
const list = (agency, query) =>
  agency.call(agencyEndpoints.listMessages, { query });
const readAll = async person =>
  person.call(endpoints.readNotifications, {
    body: { ids: (await inboxOf(person)).map(({ id }) => id) },
  });

it("reaches each of an event's crew once, on their next shift, and shows who has read it", async ({
  agency,
}) => {
  const { id: eventId } = await addEvent(agency);
  const zoe = await agency.addTalent({ firstName: 'Zoe', lastName: '' });
  const ada = await agency.addTalent({ firstName: 'Ada' });
  const applicant = await agency.addTalent();
  const book = async (person, call) =>
    (await agency.addBooking(person, { eventId, ...hoursAhead(call) })).shift;
  await book(zoe, -30);
  await book(zoe, 72);
  const next = await book(zoe, 48);
  const worked = await book(ada, -30);
  await applicant.apply(next);

  const message = await sendMessage(agency, { eventId });
  expect(message.recipients).toEqual([
    { talentId: ada.id, name: 'Ada Okafor', read: false },
    { talentId: zoe.id, name: 'Zoe', read: false },
  ]);
  expect(await messagesTo(zoe)).toMatchObject([
    { shiftId: next.id, body: 'Harbour Festival: Use gate B.' },
  ]);
  expect(await messagesTo(ada)).toMatchObject([{ shiftId: worked.id }]);
  expect(await messagesTo(applicant)).toEqual([]);

  const toShift = await sendMessage(agency, { shiftId: worked.id });
  expect(toShift.recipients).toMatchObject([{ talentId: ada.id }]);
  await sendMessage(agency, { eventId: (await addEvent(agency)).id });
  const { items, asOf } = await list(agency, { eventId });
  expect(items).toEqual([toShift, message]);
  expect((await list(agency, { shiftId: worked.id })).items).toEqual([toShift]);

  await readAll(zoe);
  expect((await list(agency, { updatedSince: asOf })).items).toMatchObject([
    { id: message.id, recipients: [{ read: false }, { read: true }] },
  ]);
});

it("mails it at once and once only, in the person's language, even if they have read it", async ({
  server,
  agency,
}) => {
  const talent = await agency.addTalent({ language: 'es' });
  const { shift } = await agency.addBooking(talent, hoursAhead(200));
  const fields = { id: randomUUID(), shiftId: shift.id, body: '{shift} <b>' };
  await readAll(talent);
  const [first, repeat] = await Promise.all([
    sendMessage(agency, fields),
    sendMessage(agency, fields),
  ]);
  await readAll(talent);

  expect(repeat).toEqual(first);
  expect(await messagesTo(talent)).toHaveLength(1);
  expect((await server.mailTo(talent.login.email)).slice(1)).toMatchObject([
    {
      subject: 'Mensaje de tu agencia: Gallery opening',
      text: expect.stringContaining('Gallery opening: {shift} <b>'),
    },
  ]);
});

it("refuses a message with no words, no crew named, two, or another agency's", async ({
  server,
  agency,
}) => {
  const other = await server.addAgency();
  const { id: eventId } = await addEvent(agency);
  const { id: shiftId } = await agency.addShift();
  const outcomes = await Promise.all(
    [
      sendMessage(agency, { shiftId, body: ' ' }),
      sendMessage(agency, {}),
      sendMessage(agency, { shiftId, eventId }),
      sendMessage(other, { shiftId }),
      sendMessage(other, { eventId }),
    ].map(outcomeOf),
  );
  expect(outcomes.join()).toBe('invalid,invalid,invalid,not_found,not_found');
});
