import { setImmediate } from 'node:timers/promises';
import type { AxiosAdapter } from 'axios';
import {
  selectProfile,
  selectSessionStatus,
} from '../../src/redux/selectors/session';
import { isExpected } from '../../src/services/api/errors';
import { createMemoryDevice, NoRoomError } from '../memory-device';
import { watchAnswers } from './answer-watch';
import { faultyAdapter } from './faulty-network';
import { launch } from './killable-app';
import { createOutages } from './outages';
import { createScenario } from './scenario';
import type { SharedServer } from './shared-server';
import { createSockets } from './sockets';
import { InjectedFault, type World } from './world';

/** These write nothing that a phone syncs. */
const UNSYNCED = /^\/(auth|media|me\/background-token)/;

/** One schedule's agency, network and phone, with the app running. */
export async function createStage(server: SharedServer, world: World) {
  const { clock, tell } = world;
  const scenario = await createScenario(server, world);
  const outages = createOutages(world, scenario, () => sockets.sayReady());
  const sockets = createSockets(world, outages);
  const { adapter, wrongAnswers } = watchAnswers(scenario.carry);
  const carry: AxiosAdapter = config => {
    if (config.method !== 'get' && !UNSYNCED.test(config.url!)) {
      sockets.sayChanged();
    }
    return adapter(config);
  };
  const { device, phone } = createMemoryDevice({
    apiUrl: server.url,
    push: true,
    wire: {
      adapter: faultyAdapter(world, outages.around(carry)),
      openSocket: sockets.open,
    },
  });
  device.push!.getToken = async () => null;
  phone.biometry = 'face';

  let app = launch(world, device);
  const state = () => app.services.store.getState();

  /** A screen would show these errors. Any other is a crash. */
  function shrug(error: unknown) {
    const injected =
      error instanceof InjectedFault || error instanceof NoRoomError;
    if (!injected && !isExpected(error)) {
      phone.crashes.push(error);
    }
  }

  return {
    scenario,
    outages,
    sockets,
    phone,
    wrongAnswers,
    state,
    shrug,
    app: () => app,
    status: () => selectSessionStatus(state()),
    isOwners: () =>
      ['signed_in', 'locked'].includes(selectSessionStatus(state())) &&
      selectProfile(state())?.id === scenario.owner.id,

    signIn(email: string) {
      tell(`signing in as ${email}`);
      app.services.session
        .signIn({ email, password: 'unchecked' })
        .catch(shrug);
    },

    runInBackground({ closed }: { closed: boolean }) {
      phone.moveTo('background');
      if (closed) {
        app.kill('in the background');
        app = launch(world, device);
      }
      void phone.runInBackground().then(() => tell('a background run ended'));
    },

    async pass(ms: number) {
      const end = clock.now() + ms;
      do {
        await setImmediate();
        if (!app.isAlive()) {
          app = launch(world, device);
          await setImmediate();
        } else if (app.startWrites()) {
          await setImmediate();
        }
      } while (await clock.step(end));
      clock.jump(end - clock.now());
    },
  };
}

export type Stage = Awaited<ReturnType<typeof createStage>>;
