import { TASKS } from '../../server/src/features';
import { startTestServer } from '../../server/test/harness';
import { createCommitCutter } from './commit-cutter';

/** How pg words a connection that the simulation has cut. */
const CUT = /Connection terminated unexpectedly|is not queryable/;

/** The one server and database on which a process runs all its schedules. */
export async function startSharedServer() {
  const server = await startTestServer({
    // No seed controls the real clock, and the simulated sockets would not tell of what a sweep changed.
    tasks: TASKS.filter(task => !task.cron),
    logDestination: {
      write: line => CUT.test(line) || process.stderr.write(line),
    },
  });
  return { ...server, cuttingCommits: createCommitCutter(server.context) };
}

export type SharedServer = Awaited<ReturnType<typeof startSharedServer>>;
