import { startTestServer } from '../../server/test/harness';
import { runSchedule } from './schedule';
import { createWorld } from './world';

const AT_ONCE = 6;

export interface Result {
  seed: number;
  delivered: number;
  refused: number;
  kills: number;
  /** What went wrong, and all that led to it. */
  failure?: { reason: string; story: string[] };
}

/** Runs a schedule for each seed, several at once, on one server and database. */
export async function simulate(
  seeds: number[],
  onResult: (result: Result) => void,
) {
  const server = await startTestServer();
  const queue = seeds.values();

  async function work() {
    for (const seed of queue) {
      const world = createWorld(seed);
      const { story } = world;
      const outcome = await runSchedule(server, world).catch(error => ({
        delivered: 0,
        refused: 0,
        failure: { reason: String(error.message), story },
      }));
      const kills = story.filter(line => line.endsWith('launched')).length - 1;
      onResult({ seed, kills, ...outcome });
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work)).finally(
    server.close,
  );
}
