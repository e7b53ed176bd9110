import { FLUSH } from 'redux-persist';
import type { Device } from '../../src/device/device';
import { createServices } from '../../src/services/services';
import { InjectedFault, type World } from './world';

type Call = (...args: any[]) => Promise<any>;

const WRITES = ['setItem', 'removeItem', 'save', 'clear', 'remove'];
const READS = ['getItem', 'getAllKeys'];

/**
 * One run of the app, which can die at any await: before or after each call to
 * storage, files, the vault or the network takes effect. Once it is dead none
 * of its calls is made or answered, and none of its timers fires.
 */
export function launch(world: World, device: Device) {
  const { dice, clock, odds, tell } = world;
  let alive = true;
  let flushed: unknown;

  function kill(when: string) {
    if (alive) {
      tell(`killed ${when}`);
      alive = false;
      services.stop();
    }
  }

  function survives(when: string) {
    if (alive && dice.chance(odds.kill)) {
      kill(when);
    }
    return alive;
  }

  function onDisk(name: string, call: Call): Call {
    const failure = () =>
      Number(WRITES.includes(name)) * odds.failWrite +
      Number(READS.includes(name)) * odds.failRead;
    return (...args) =>
      new Promise((resolve, reject) => {
        const what = `${name} ${typeof args[0] === 'string' ? args[0] : ''}`;
        clock.after(dice.below(30), async () => {
          if (!survives(`before ${what}`)) {
            return;
          }
          if (dice.chance(failure())) {
            tell(`${what} failed`);
            reject(new InjectedFault(what));
            return;
          }
          const result = call(...args);
          await Promise.allSettled([result]);
          if (survives(`after ${what}`)) {
            resolve(result);
          }
        });
      });
  }

  const slowed = <Part extends object>(part: Part) =>
    Object.fromEntries(
      Object.entries(part).map(([name, call]) => [name, onDisk(name, call)]),
    ) as Part;

  const services = createServices(
    {
      ...device,
      storage: slowed(device.storage),
      files: {
        ...slowed(device.files),
        downloadsOf: userId => slowed(device.files.downloadsOf(userId)),
      },
      vault: slowed(device.vault),
      backgroundTokens: slowed(device.backgroundTokens),
      network: {
        ...device.network,
        adapter: config =>
          new Promise(resolve => {
            if (alive) {
              const reply = device.network.adapter(config);
              const hear = () =>
                survives(`awaiting ${config.url}`) && resolve(reply);
              reply.then(hear, hear);
            }
          }),
      },
    },
    {
      ...clock,
      after: (ms, task) =>
        clock.after(ms, () => {
          if (alive) {
            task();
          }
        }),
    },
  );
  tell('launched');
  void services.start();

  return {
    services,
    kill,
    isAlive: () => alive,
    /** redux-persist starts its writes on a real timer, which no seed controls. */
    startWrites() {
      const changed = flushed !== services.store.getState().cache;
      if (changed) {
        services.store.dispatch({ type: FLUSH, result() {} });
        flushed = services.store.getState().cache;
      }
      return changed;
    },
  };
}
