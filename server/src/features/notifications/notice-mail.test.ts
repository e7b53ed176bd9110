import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { inMinutes } from '../../../test/actors';
import { it, runDelayedJobs, waitingJobs } from '../../../test/mail';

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
  expect(mail.subject).toBe("You're booked: Gallery opening, Fri 14 Jun");
  expect(mail.text).toContain(
    'Fri 14 Jun, 00:30–07:00\nThe Lantern Rooms, 14 Wharf Lane, London',
  );
});

it('mails at once within 24 hours, and not at all what was read in time', async ({
  server,
  agency,
  talent,
}) => {
  await agency.addBooking(talent, { title: 'Sooner', ...inHours(23) });
  await agency.addBooking(talent, { title: 'Later', ...inHours(25) });
  const sooner = [{ subject: expect.stringContaining('Sooner') }];
  expect(await newsFor(server, talent)).toMatchObject(sooner);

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

it('mails no other kind of notification', async ({
  server,
  agency,
  talent,
}) => {
  const { id } = await talent.apply(await agency.addShift());
  await agency.call(agencyEndpoints.decline, { params: { id } });
  await runDelayedJobs(server);
  expect(await newsFor(server, talent)).toEqual([]);
});
