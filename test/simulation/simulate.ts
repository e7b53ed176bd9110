import { runSchedule } from './schedule';
import { startSharedServer } from './shared-server';
import { createWorld } from './world';

const AT_ONCE = 4;

/** What is counted, by its line in a story. */
const COUNTED = {
  launches: /launched$/,
  checkIns: /a check_in, is saved/,
  checkOuts: /a check_out, is saved/,
  outages: /the database is back/,
  sentInOutage: /: post .* got 503/,
  cutBeforeCommit: /lost before the commit/,
  cutAfterCommit: /lost after the commit/,
  backgroundRuns: /a background run ended/,
  socketEvents: /socket: event/,
  changedTerms: /: (cutRate|moveOpenShift)$/,
  sentFromFullPhone: /on a full phone/,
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
  const server = await startSharedServer();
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
      for (const [name, pattern] of Object.entries(COUNTED)) {
        result.counts[name] = story.filter(line => pattern.test(line)).length;
      }
      onResult(result);
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work)).finally(
    server.close,
  );
}
