import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { crewOf, editShift } from '../../../test/bookings';
import { publishMany } from '../../../test/events';
import { it, jobsDone, runDelayedJobs, waitingJobs } from '../../../test/mail';

const FAR = {
  callTime: '2199-06-13T23:30:00Z',
  endTime: '2199-06-14T06:00:00Z',
};
const inHours = hours => ({
  callTime: inMinutes(hours * 60),
  endTime: inMinutes(hours * 60 + 60),
});

/** All but the invitation. */
const newsFor = async (server, { login }) =>
  (await server.mailTo(login.email)).slice(1);
const headlines = async (server, talent) =>
  (await newsFor(server, talent)).map(({ subject }) => subject.split(':')[0]);

it('mails a distant booking that is still unread after five minutes', async ({
  server,
  agency,
  talent,
}) => {
  await agency.addBooking(talent, FAR);
  expect(await newsFor(server, talent)).toEqual([]);
  expect(await waitingJobs(server)).toMatchObject([{ delayS: 300 }]);

  await runDelayedJobs(server);
  const [mail] = await newsFor(server, talent);
  expect(mail.subject).toBe("You're booked: Gallery opening, Fri 14 Jun 2199");
  expect(mail.text).toContain(
    'Fri 14 Jun 2199, 00:30–07:00\nThe Lantern Rooms, 14 Wharf Lane, London',
  );
});

it('mails a deactivated person that their booking is cancelled', async ({
  server,
  agency,
  talent,
}) => {
  await agency.addBooking(talent, FAR);
  await runDelayedJobs(server);
  await talent.apply(await agency.addShift(inHours(60)));

  await agency.call(agencyEndpoints.deactivateTalent, {
    params: { id: talent.id },
  });
  await runDelayedJobs(server);
  expect(await headlines(server, talent)).toEqual([
    "You're booked",
    'Booking cancelled',
  ]);
});

it('mails at once within 24 hours, and not at all what was read in time', async ({
  server,
  agency,
  talent,
}) => {
  await agency.addBooking(talent, { title: 'Sooner', ...inHours(23) });
  const sooner = [{ subject: expect.stringContaining('Sooner') }];
  expect(await newsFor(server, talent)).toMatchObject(sooner);

  await agency.addBooking(talent, { title: 'Later', ...inHours(25) });
  const { items } = await talent.call(endpoints.listNotifications);
  await talent.call(endpoints.readNotifications, {
    body: { ids: items.map(({ id }) => id) },
  });
  await runDelayedJobs(server);
  expect(await newsFor(server, talent)).toMatchObject(sooner);
});

it('mails at once when a shift moves out of the next 24 hours', async ({
  server,
  agency,
  talent,
}) => {
  const { shift } = await agency.addBooking(talent);
  await jobsDone(server);
  await agency.call(agencyEndpoints.editShift, {
    params: { id: shift.id },
    body: FAR,
  });
  expect(await headlines(server, talent)).toContain('Shift changed');
});

it("mails a cancellation in the person's language, and not the booking that it overtook", async ({
  server,
  agency,
  talent,
}) => {
  await talent.call(endpoints.editProfile, { body: { language: 'es' } });
  const { shift } = await agency.addBooking(talent, FAR);
  await agency.call(agencyEndpoints.cancelShift, { params: { id: shift.id } });
  await runDelayedJobs(server);
  expect(await headlines(server, talent)).toEqual(['Turno cancelado']);
});

it('sends each person one mail for a batch, whether it is urgent or not', async ({
  server,
  agency,
}) => {
  const [soon, later] = await crewOf(agency, 2);
  const days = await publishMany(agency, [2, 26, 50, 74].map(inHours));
  const applications = await Promise.all([
    ...days.map(soon.apply),
    ...days.slice(1).map(later.apply),
  ]);
  for (const application of applications.reverse()) {
    await agency.book(application);
  }
  await runDelayedJobs(server);

  const [mail, ...others] = await newsFor(server, soon);
  expect(others).toEqual([]);
  expect(mail.subject).toBe("You're booked: 4 updates on your shifts");
  expect(mail.text.match(/Gallery opening at/g)).toHaveLength(4);
  expect(await newsFor(server, later)).toMatchObject([
    { subject: "You're booked: 3 updates on your shifts" },
  ]);

  for (const day of days.slice(1)) {
    await editShift(agency, day, { venueName: 'The Old Dairy' });
  }
  await runDelayedJobs(server);
  expect(await headlines(server, later)).toEqual([
    "You're booked",
    'Shift changed',
  ]);
});

it('does not mail a declined application', async ({
  server,
  agency,
  talent,
}) => {
  const { id } = await talent.apply(await agency.addShift());
  await agency.call(agencyEndpoints.decline, { params: { id } });
  await runDelayedJobs(server);
  expect(await newsFor(server, talent)).toEqual([]);
});
