import type { Logger } from 'pino';
import type { TalentCaller } from '../../platform/caller';
import type { Pricer } from '../../platform/context';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { unwrapped } from '../../platform/db/errors';
import { found } from '../../platform/refusal';
import { refreshUnlocked } from './refresh';

/** Long enough to gather a crew that arrives together, and too short to notice. */
const DELAY_MS = 200;
/** Few enough that the arithmetic keeps no check-in waiting. */
const AT_A_TIME = 50;

type Clocked = Pick<TalentCaller, 'agency' | 'talentId'>;

/** One agency's, so that its locks hold up no other. */
interface Backlog {
  /** Each person's latest clocking. */
  byPerson: Map<string, Clocked>;
  timer?: NodeJS.Timeout;
  lastRound: Promise<void>;
  lastRoundHasBegun: boolean;
}

/** Storing a clocking has queued its work too, so the sweep finds whatever a failure or a stop leaves here. */
export function createPricer(db: Database, log: Logger): Pricer {
  const backlogs = new Map<string, Backlog>();

  /** Gives those that are done with. Someone whom a pay run has locked is not. */
  async function price(batch: Clocked[]): Promise<Clocked[]> {
    try {
      const ids = batch.map(({ talentId }) => talentId);
      const priced = await db.transaction(tx =>
        refreshUnlocked(tx, found(batch).agency, ids),
      );
      return batch.filter(({ talentId }) => priced.includes(talentId));
    } catch (error) {
      log.warn({ err: unwrapped(error) }, 'timesheets were left queued');
      return batch;
    }
  }

  async function runRound(backlog: Backlog): Promise<void> {
    const { byPerson } = backlog;
    backlog.lastRoundHasBegun = true;
    for (const batch of batchesOf([...byPerson.values()], AT_A_TIME)) {
      for (const done of await price(batch)) {
        if (byPerson.get(done.talentId) === done) {
          byPerson.delete(done.talentId);
        }
      }
    }
    if (byPerson.size > 0) {
      planRound(backlog);
    }
  }

  /** Rounds run one at a time, and all who ask during one share the next. */
  function nextRound(backlog: Backlog): Promise<void> {
    if (backlog.lastRoundHasBegun) {
      backlog.lastRoundHasBegun = false;
      backlog.lastRound = backlog.lastRound.then(() => runRound(backlog));
    }
    return backlog.lastRound;
  }

  function planRound(backlog: Backlog): void {
    backlog.timer ??= setTimeout(() => {
      backlog.timer = undefined;
      void nextRound(backlog);
    }, DELAY_MS);
  }

  return {
    add({ agency, talentId }) {
      const backlog = backlogs.get(agency.id) ?? {
        byPerson: new Map(),
        lastRound: Promise.resolve(),
        lastRoundHasBegun: true,
      };
      backlogs.set(agency.id, backlog);
      backlog.byPerson.set(talentId, { agency, talentId });
      planRound(backlog);
    },

    async catchUp({ agency, talentId }) {
      const backlog = backlogs.get(agency.id);
      if (backlog?.byPerson.has(talentId)) {
        await nextRound(backlog);
      }
    },

    async stop() {
      for (const { byPerson, timer, lastRound } of backlogs.values()) {
        byPerson.clear();
        clearTimeout(timer);
        await lastRound;
      }
    },
  };
}
