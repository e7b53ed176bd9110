import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@callmark/contract';
import type { TestServer } from '../../server/test/harness';
import {
  selectProfile,
  selectSessionStatus,
} from '../../src/redux/selectors/session';
import { RefusalError, UnreachableError } from '../../src/services/api/errors';
import { createMemoryDevice } from '../memory-device';
import { faultyAdapter, quietSocket } from './faulty-network';
import { checkInvariants } from './invariants';
import { launch } from './killable-app';
import { type Act, MAX_STEPS, possibleActions } from './person';
import { watchRepeats } from './repeat-watch';
import { COLLEAGUE, createScenario, OWNER } from './scenario';
import { InjectedFault, type World } from './world';

/** Longer than any delay, timeout or backoff. */
const QUIET_PERIOD_MS = 2 * MINUTE_MS;
const PAUSES_MS = [50, 500, 3000, 20_000];

/** Runs one seeded sequence of actions and faults. Rejects if an invariant does not hold. */
export async function runSchedule(server: TestServer, world: World) {
  const { dice, clock, tell } = world;
  const scenario = await createScenario(server, world);
  const { adapter, refusedRepeats } = watchRepeats(scenario.carry);
  const { device, phone } = createMemoryDevice({
    apiUrl: server.url,
    push: true,
    wire: {
      adapter: faultyAdapter(world, adapter),
      openSocket: quietSocket(world),
    },
  });
  device.push!.getToken = async () => null;
  const acts: Act[] = [];
  let app = launch(world, device);
  const state = () => app.services.store.getState();
  const isOwnerIn = () =>
    selectSessionStatus(state()) === 'signed_in' &&
    selectProfile(state())?.id === scenario.owner.id;

  async function pass(ms: number) {
    const end = clock.now() + ms;
    do {
      await setImmediate();
      if (app.isAlive()) {
        app.startWrites();
      } else {
        app = launch(world, device);
      }
      await setImmediate();
    } while (await clock.step(end));
    clock.jump(end - clock.now());
  }

  function oneOf(choices: Record<string, () => unknown>) {
    const [name, run] = dice.pick(Object.entries(choices));
    tell(name);
    return Promise.resolve(run());
  }

  /** A screen would show these errors. Any other is a crash. */
  function shrug(error: unknown) {
    if (
      ![RefusalError, UnreachableError, InjectedFault].some(
        kind => error instanceof kind,
      )
    ) {
      phone.crashes.push(error);
    }
  }

  const signIn = (email: string) => {
    tell(`signing in as ${email}`);
    return app.services.session.signIn({ email, password: 'unchecked' });
  };

  async function pickUpPhone() {
    const { services } = app;
    const status = selectSessionStatus(state());
    if (status === 'signed_out') {
      await signIn(acts.length > 0 && dice.chance(0.3) ? COLLEAGUE : OWNER);
    } else if (status === 'signed_in') {
      if (isOwnerIn()) {
        const { work, errands } = possibleActions(world, scenario, {
          phone,
          services,
          acts,
        });
        await oneOf(dice.chance(0.6) ? work : errands);
      } else {
        await oneOf({ signOut: services.session.signOut });
      }
    }
  }

  const mishaps = {
    toggleSignal: () => phone.setOnline(!phone.online),
    findSignal: () => phone.setOnline(true),
    foreground: () => phone.moveTo('foreground'),
    kill: () => app.kill('by the system'),
  };

  async function step() {
    if (dice.chance(0.7)) {
      pickUpPhone().catch(shrug);
    } else if (dice.chance(0.5)) {
      await oneOf(mishaps);
    } else {
      // The agency's own call may be refused, say for a cancelled shift.
      await oneOf(scenario.events(phone.receivePush)).catch(error => {
        if (error.status !== 409) {
          throw error;
        }
      });
    }
  }

  await pass(500);
  signIn(OWNER).catch(shrug);
  await pass(dice.pick([200, 2000, 2000, 2000]));
  world.beginFaults();
  for (let steps = 8 + dice.below(MAX_STEPS - 7); steps > 0; steps--) {
    await step();
    await pass(1 + dice.below(dice.pick(PAUSES_MS)));
  }

  world.endFaults();
  phone.setOnline(false);
  await pass(QUIET_PERIOD_MS);
  if (dice.chance(0.5)) {
    app.kill('at the end of the day');
  }
  await pass(1000);
  phone.setOnline(true);
  // The second time is for a session that turns out to have expired.
  for (let times = 0; times < 2; times++) {
    if (!isOwnerIn()) {
      signIn(OWNER).catch(shrug);
    }
    await pass(20_000);
  }

  // Marking a notification read changed its stamp on the server, after the last sync.
  phone.moveTo('foreground');
  await pass(2000);

  const ending = { acts, phone, state: state() };
  app.kill('for good');
  assert.deepEqual(refusedRepeats, [], 'a repeat was refused');
  return checkInvariants(scenario, ending);
}
