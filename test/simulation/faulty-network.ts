import { wordRefusal } from '@callmark/contract';
import type { AxiosAdapter, AxiosProgressEvent, AxiosResponse } from 'axios';
import { InjectedFault, type World } from './world';

/** Well past the app's timeout, so that a request can land after it was given up on. */
const MAX_DELAY_MS = 40_000;

/** Answers from a captive portal, a proxy, and a server in trouble. */
const FOREIGN_REPLIES = [
  { status: 200, data: '<html>Accept the terms to get online</html>' },
  { status: 502, data: 'Bad Gateway' },
  { status: 503, data: JSON.stringify(wordRefusal('unavailable', 'en')) },
];

/** Drops, delays, repeats and replaces requests and their replies. */
export function faultyAdapter(world: World, carry: AxiosAdapter): AxiosAdapter {
  const { dice, clock, odds, tell } = world;
  const travel = (arrive: () => unknown) =>
    clock.after(
      dice.below(dice.chance(odds.delay) ? MAX_DELAY_MS : 200),
      arrive,
    );

  return config =>
    new Promise((resolve, reject) => {
      const name = `${config.method} ${config.url}`;
      const cut = () => reject(new InjectedFault(name));
      config.signal?.addEventListener?.('abort', cut);

      const reachServer = async (copy: string) => {
        const response = await carry({
          ...config,
          signal: undefined,
          onUploadProgress: undefined,
        });
        tell(`${name}: ${copy} got ${response.status}`);
        return { ...response, config };
      };

      /** True when the request or reply gets no further. */
      function waylay(what: string) {
        if (dice.chance(odds.drop)) {
          tell(`${name}: ${what} dropped`);
          // Either the connection breaks, or there is only silence.
          if (dice.chance(0.7)) {
            travel(cut);
          }
          return true;
        }
        if (dice.chance(odds.meddle)) {
          const answer = { ...dice.pick(FOREIGN_REPLIES), headers: {}, config };
          tell(`${name}: ${what} replaced by ${answer.status}`);
          travel(() => resolve(answer as AxiosResponse));
          return true;
        }
        return false;
      }

      if (config.method !== 'get' && dice.chance(odds.repeat)) {
        clock.after(dice.below(MAX_DELAY_MS), () => reachServer('repeat'));
      }
      if (dice.chance(0.5)) {
        // The system takes the first bytes of a file whether or not they get anywhere.
        config.onUploadProgress?.({ progress: 0.5 } as AxiosProgressEvent);
      }
      if (!waylay('request')) {
        travel(async () => {
          const response = await reachServer('request');
          if (!waylay('reply')) {
            travel(() => resolve(response));
          }
        });
      }
    });
}
