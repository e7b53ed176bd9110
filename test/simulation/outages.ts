import { wordRefusal } from '@callmark/contract';
import type { AxiosAdapter, AxiosResponse } from 'axios';
import type { World } from './world';

const LENGTHS_MS = [1000, 12_000, 60_000];
const UNAVAILABLE = {
  status: 503,
  headers: {},
  data: JSON.stringify(wordRefusal('unavailable', 'en')),
};

/** Database outages as a phone meets them. Other schedules share PostgreSQL, so it is not really stopped. */
export function createOutages({ dice, clock, tell }: World) {
  let down = false;
  return {
    isDown: () => down,

    begin(onRecovery: () => void) {
      if (!down) {
        down = true;
        clock.after(dice.pick(LENGTHS_MS), () => {
          tell('the database is back');
          down = false;
          onRecovery();
        });
      }
    },

    around:
      (carry: AxiosAdapter): AxiosAdapter =>
      async config => {
        if (!down) {
          return carry(config);
        }
        // The connection may be lost just after the commit.
        if (config.method !== 'get' && dice.chance(0.1)) {
          await carry(config);
        }
        return { ...UNAVAILABLE, config } as AxiosResponse;
      },
  };
}

export type Outages = ReturnType<typeof createOutages>;
