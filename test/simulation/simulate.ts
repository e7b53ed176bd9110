import { startTestServer } from '../../server/test/harness';
import { runSchedule } from './schedule';
import { createWorld } from './world';

const AT_ONCE = 6;

/** What is counted, by how its line of a story ends. */
const COUNTED = {
  launches: 'launched',
  outages: 'the database is back',
  backgroundRuns: 'a background run ended',
  socketEvents: 'socket: event',
  sentFromFullPhone: 'on a full phone',
};

export interface Result {
  seed: number;
  counts: Record<string, number>;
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
      const result: Result = { seed, counts: {} };
      try {
        result.counts = await runSchedule(server, world);
      } catch (error) {
        result.failure = { reason: String((error as Error).message), story };
      }
      for (const [name, ending] of Object.entries(COUNTED)) {
        result.counts[name] = story.filter(line =>
          line.endsWith(ending),
        ).length;
      }
      onResult(result);
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work)).finally(
    server.close,
  );
}
