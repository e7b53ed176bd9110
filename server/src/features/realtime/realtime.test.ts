import { agencyEndpoints, endpoints, REALTIME } from '@callmark/contract';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import {
  cancelShift,
  editShift,
  hoursAhead,
  inboxOf,
} from '../../../test/bookings';
import { it } from '../../../test/fixtures';
import { startTestServer } from '../../../test/harness';
import { connectPhone, openSocket } from '../../../test/socket';
import { sessions } from '../accounts/tables';

it("sends each notification, in order, to all of its owner's phones and no others", async ({
  agency,
  talent,
}) => {
  const colleague = await agency.addTalent();
  const phones = [await connectPhone(talent), await connectPhone(talent)];
  const theirs = await connectPhone(colleague);

  const { shift } = await agency.addBooking(talent);
  await editShift(agency, shift, hoursAhead(9));
  await agency.call(agencyEndpoints.decline, {
    params: await colleague.apply(shift),
  });
  await cancelShift(agency, shift);

  const inbox = await inboxOf(talent);
  for (const phone of phones) {
    for (const [index, type] of [
      'booked',
      'shift_changed',
      'shift_cancelled',
    ].entries()) {
      expect(await phone.next()).toEqual({
        type,
        shiftId: shift.id,
        notification: inbox[index],
      });
    }
  }
  expect(await theirs.next()).toMatchObject({
    type: 'review_done',
    notification: { kind: 'declined' },
  });
});

it('reaches a phone on another server, which says goodbye when it stops', async ({
  server,
  agency,
  talent,
}) => {
  const second = await startTestServer({ env: server.shared });
  const phone = await connectPhone({ ...talent, url: second.url });
  const deaf = await openSocket(second.url);
  deaf.socket.pause();
  await agency.addBooking(talent);
  const event = await phone.next();
  await second.close();

  expect(event).toMatchObject({ type: 'booked' });
  expect(await phone.closed).toBe(1001);
});

it("turns away a wrong token, a refresh token and an agency's key", async ({
  agency,
  talent,
}) => {
  for (const token of ['wrong', talent.session.refreshToken, agency.token]) {
    const phone = await openSocket(talent.url);
    phone.send({ type: 'auth', token });
    expect(await phone.next()).toBeUndefined();
    expect(await phone.closed).toBe(REALTIME.unauthenticated);
  }
});

it('hangs up on the session that signs out, and on all at deactivation', async ({
  server,
  agency,
  talent,
}) => {
  const session = await server.guest.call(endpoints.login, {
    body: talent.login,
  });
  const leaving = await connectPhone({ ...talent, token: session.accessToken });
  const staying = await connectPhone(talent);

  await server.guest.call(endpoints.logout, { body: session });
  expect(await leaving.closed).toBe(REALTIME.unauthenticated);
  await agency.addBooking(talent);
  expect(await staying.next()).toMatchObject({ type: 'booked' });
  await agency.call(agencyEndpoints.deactivateTalent, {
    params: { id: talent.id },
  });
  expect(await staying.closed).toBe(REALTIME.unauthenticated);
});

it('has phones fetch again, and rechecks their sessions, each time the database drops the listener', async ({
  server,
  agency,
  talent,
}) => {
  const { db } = server.context;
  const staying = await connectPhone(talent);

  for (const call of [10, 20]) {
    const gone = await agency.addTalent();
    const leaving = await connectPhone(gone);
    await db.delete(sessions).where(eq(sessions.talentId, gone.id));
    await db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'callmark-listener'`);

    expect(await staying.next()).toEqual({ type: 'ready' });
    expect(await leaving.closed).toBe(REALTIME.unauthenticated);
    await agency.addBooking(talent, hoursAhead(call));
    expect(await staying.next()).toMatchObject({ type: 'booked' });
  }
});
