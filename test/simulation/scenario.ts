import {
  agencyEndpoints,
  endpoints,
  eventFor,
  type RealtimeEvent,
} from '@callmark/contract';
import type { AxiosAdapter, AxiosResponse } from 'axios';
import { actAsTalent, inMinutes } from '../../server/test/actors';
import type { TestServer } from '../../server/test/harness';
import { nodeWire } from '../node-wire';
import {
  expireAccessTokens,
  expireSessions,
  openSession,
} from '../session-shortcuts';
import type { World } from './world';

export const OWNER = 'owner@example.test';
export const COLLEAGUE = 'colleague@example.test';

/** An agency of its own on the real server: two people, a booking, an open shift and a form. */
export async function createScenario(server: TestServer, { dice }: World) {
  const agency = await server.addAgency();
  const addTalent = (email: string) =>
    agency.call(agencyEndpoints.addTalent, {
      body: { firstName: 'Maya', lastName: 'Okafor', email },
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
  const shift = await agency.addShift({ formIds: [form.id] });
  await agency.book(await witness.apply(shift));
  const publish = () =>
    agency.addShift({ callTime: inMinutes(3000), endTime: inMinutes(3300) });
  const openShift = await publish();

  const params = { id: shift.id };
  const move = (minutes: number) =>
    agency.call(agencyEndpoints.editShift, {
      params,
      body: { callTime: inMinutes(minutes), endTime: inMinutes(minutes + 300) },
    });
  const expiring = (expire: typeof expireSessions) => async () => {
    await expire(server, owner.id);
    witness = await lookAs(owner.id);
  };

  /** Signing in skips the password's hash, which would cost more than all the rest. */
  const carry: AxiosAdapter = async config => {
    if (config.url !== endpoints.login.path) {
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
    /** Reads the server as the owner, by a path with no faults. */
    witness: () => witness,
    colleagueWitness: async () => colleague && lookAs(colleague.id),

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
