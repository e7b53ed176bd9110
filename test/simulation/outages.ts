import { endpoints, wordRefusal } from '@callmark/contract';
import type { AxiosAdapter, AxiosResponse } from 'axios';
import type { Scenario } from './scenario';
import type { World } from './world';

const LENGTHS_MS = [1000, 12_000, 60_000];
const UNAVAILABLE = {
  status: 503,
  headers: {},
  data: JSON.stringify(wordRefusal('unavailable', 'en')),
};

/**
 * Database outages as a phone meets them. One that begins at a commit breaks the server's real
 * connection. Other schedules share PostgreSQL, so the rest of an outage is answered here.
 */
export function createOutages(
  { dice, clock, odds, tell }: World,
  { cuttingCommits }: Scenario,
  onRecovery: () => void,
) {
  let down = false;

  function begin() {
    if (!down) {
      down = true;
      clock.after(dice.pick(LENGTHS_MS), () => {
        tell('the database is back');
        down = false;
        onRecovery();
      });
    }
  }

  return {
    begin,
    isDown: () => down,

    around:
      (carry: AxiosAdapter): AxiosAdapter =>
      async config => {
        if (down) {
          return { ...UNAVAILABLE, config } as AxiosResponse;
        }
        const writes =
          config.method !== 'get' && config.url !== endpoints.login.path;
        if (!writes || !dice.chance(odds.cutCommit)) {
          return carry(config);
        }
        const moment = dice.pick(['before', 'after', 'after'] as const);
        const response = await cuttingCommits(moment, () => carry(config));
        if (response.status === UNAVAILABLE.status) {
          tell(`${config.url}: the database is lost ${moment} the commit`);
          begin();
        }
        return response;
      },
  };
}

export type Outages = ReturnType<typeof createOutages>;
