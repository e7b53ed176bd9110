import {
  agencyEndpoints,
  endpoints,
  eventFor,
  type RealtimeEvent,
} from '@callmark/contract';
import type { AxiosAdapter, AxiosResponse } from 'axios';
import { applications } from '../../server/src/features/applications/tables';
import { shifts } from '../../server/src/features/shifts/tables';
import { catchUpTimesheets } from '../../server/src/features/timesheets/catch-up';
import { found } from '../../server/src/platform/refusal';
import { actAsTalent, inMinutes, shiftFields } from '../../server/test/actors';
import { sendMessage } from '../../server/test/events';
import { offer } from '../../server/test/staffing';
import { nodeWire } from '../node-wire';
import {
  expireAccessTokens,
  expireSessions,
  openSession,
} from '../session-shortcuts';
import type { Moment } from './commit-cutter';
import type { SharedServer } from './shared-server';
import type { World } from './world';

export const OWNER = 'owner@example.test';
export const COLLEAGUE = 'colleague@example.test';

/** An agency of its own on the real server: two people, a booking, an open shift and a form. */
export async function createScenario(server: SharedServer, { dice }: World) {
  const { db, pool, authenticate, pricer } = server.context;
  const agency = await server.addAgency();
  const addTalent = (email: string) =>
    agency.call(agencyEndpoints.addTalent, {
      body: {
        firstName: 'Maya',
        lastName: 'Okafor',
        email,
        newShiftAlerts: false,
      },
    });
  const signIn = (talentId: string) => openSession(server, talentId);
  const lookAs = async (talentId: string) =>
    actAsTalent(server.url, await signIn(talentId));

  const owner = await addTalent(OWNER);
  let colleague: typeof owner | undefined;
  let witness = await lookAs(owner.id);
  const form = await agency.call(agencyEndpoints.createForm, {
    body: {
      name: 'Stand report',
      fields: [
        { key: 'tag', label: 'Tag', type: 'text', required: true },
        { key: 'photo', label: 'Photo', type: 'photo', required: true },
      ],
    },
  });
  // Written directly, which costs far less than publishing and booking.
  async function addShift(fields: Partial<typeof shifts.$inferInsert>) {
    const row = { ...shiftFields(), ...fields, agencyId: agency.id };
    return found(await db.insert(shifts).values(row).returning());
  }
  const shift = await addShift({ formIds: [form.id], filled: 1 });
  await db.insert(applications).values({
    agencyId: agency.id,
    talentId: owner.id,
    shiftId: shift.id,
    status: 'booked',
    bookedAt: shift.createdAt,
  });
  const publish = () =>
    addShift({ callTime: inMinutes(3000), endTime: inMinutes(3300) });
  const openShift = await publish();

  const params = { id: shift.id };
  const move = (minutes: number) =>
    agency.call(agencyEndpoints.editShift, {
      params,
      body: { callTime: inMinutes(minutes), endTime: inMinutes(minutes + 300) },
    });
  let rate = Number(openShift.payRate);
  let moves = 0;
  const editOpenShift = (body: object) =>
    agency.call(agencyEndpoints.editShift, {
      params: { id: openShift.id },
      body,
    });
  const expiring = (expire: typeof expireSessions) => async () => {
    await expire(server, owner.id);
    witness = await lookAs(owner.id);
  };

  /** Signing in skips the password's hash, which would cost more than all the rest. */
  const carry: AxiosAdapter = async config => {
    if (config.url !== endpoints.login.path) {
      config.headers.set('Accept-Encoding', 'identity');
      return nodeWire.adapter(config);
    }
    const { email } = JSON.parse(config.data);
    const person =
      email === OWNER ? owner : (colleague ??= await addTalent(email));
    const data = JSON.stringify(await signIn(person.id));
    return { status: 200, headers: {}, data, config } as AxiosResponse;
  };

  return {
    owner,
    form,
    shift,
    openShift,
    carry,
    async cuttingCommits<Value>(moment: Moment, during: () => Promise<Value>) {
      // Pricing runs on real timers, which no seed controls, so it is done before and after.
      const caller = (await authenticate.talent(witness.token!))!;
      await pricer.catchUp(caller);
      const value = await server.cuttingCommits(owner.id, moment, during);
      await catchUpTimesheets(db, { agencyId: agency.id });
      return value;
    },
    /** Reads the server as the owner, by a path with no faults. */
    witness: () => witness,
    colleagueWitness: async () => colleague && lookAs(colleague.id),
    takesBackgroundToken: async (token = '') =>
      Boolean(await authenticate.background(token)),
    async offerNewShift() {
      // Clear of every other shift, since an offer that clashes is not made.
      const times = { callTime: inMinutes(9000), endTime: inMinutes(9300) };
      await offer(agency, await addShift(times), owner);
    },

    async notificationIds() {
      const { rows } = await pool.query<{ id: string }>({
        name: 'notification_ids',
        text: 'select id from notifications where talent_id = $1 order by created_at',
        values: [owner.id],
      });
      return rows.map(({ id }) => id);
    },

    /** What happens on the server while the person uses the app. */
    events: (push: (event: RealtimeEvent) => void) => ({
      publish,
      moveShiftAway: () => move(600),
      moveShiftNear: () => move(20),
      cancelShift: async () =>
        dice.chance(0.3) &&
        agency.call(agencyEndpoints.cancelShift, { params }),
      dropForm: () =>
        agency.call(agencyEndpoints.editShift, {
          params,
          body: { formIds: [] },
        }),
      message: () => sendMessage(agency, { shiftId: shift.id }),
      cutRate: () => editOpenShift({ payRate: `${(rate -= 0.25)}` }),
      moveOpenShift() {
        const minutes = 4000 + 60 * ++moves;
        return editOpenShift({
          callTime: inMinutes(minutes),
          endTime: inMinutes(minutes + 300),
        });
      },
      async bookApplicant() {
        const { items } = await witness.call(endpoints.listApplications);
        const waiting = items.find(each => each.status === 'applied');
        return waiting && agency.book(waiting);
      },
      async approveExpense() {
        const [expense] = (await witness.call(endpoints.listExpenses)).items;
        return (
          expense &&
          agency.call(agencyEndpoints.reviewExpense, {
            params: { id: expense.id },
            body: { status: 'approved' },
          })
        );
      },
      async pushAgain() {
        const { items } = await witness.call(endpoints.listNotifications);
        items.map(eventFor).forEach(push);
      },
      expireAccessTokens: expiring(expireAccessTokens),
      expireSessions: expiring(expireSessions),
    }),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
