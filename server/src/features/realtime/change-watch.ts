import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../platform/context';
import { unwrapped } from '../../platform/db/errors';
import { createChangeReader } from './changes';

const POLL_MS = 500;
/** A run of changes that never pauses is passed on after this many polls. */
const MAX_POLLS_WAITED = 8;

interface Audience {
  /** The agencies that have a phone on this process. */
  agencyIds: () => string[];
  onAgencyChanged: (agencyId: string) => void;
  onPersonChanged: (talentId: string) => void;
}

interface ChangeWatch {
  /** Resolves once no later change can be missed for the agencies that now have a phone. */
  cover: () => Promise<void>;
  stop: () => void;
}

/** Takes the ids that changed in each poll, and answers with those whose run of changes is over. */
export function createDebouncer(): (changed: readonly string[]) => string[] {
  const runs = new Map<string, { first: number; last: number }>();
  let poll = 0;
  return changed => {
    poll++;
    for (const id of changed) {
      runs.set(id, { first: runs.get(id)?.first ?? poll, last: poll });
    }
    const due = [...runs]
      .filter(
        ([, run]) => run.last < poll || poll - run.first >= MAX_POLLS_WAITED,
      )
      .map(([id]) => id);
    due.forEach(id => runs.delete(id));
    return due;
  };
}

/** Polls while any phone is connected, so that a write needs no NOTIFY for phones to hear of it. */
export function watchChanges(
  { db, log }: Context,
  audience: Audience,
): ChangeWatch {
  const readChanges = createChangeReader(db);
  const dueAgencies = createDebouncer();
  const duePeople = createDebouncer();
  let since: string | undefined;
  let polling = Promise.resolve();
  let stopped = false;

  async function poll(): Promise<void> {
    const agencyIds = audience.agencyIds();
    if (agencyIds.length === 0) {
      since = undefined;
    } else if (since) {
      const changes = await readChanges(agencyIds, since);
      since = changes.asOf;
      duePeople(changes.talentIds).forEach(audience.onPersonChanged);
      dueAgencies(changes.agencyIds).forEach(audience.onAgencyChanged);
    }
  }

  async function keepPolling(): Promise<void> {
    while (!stopped) {
      polling = poll().catch((error: unknown) =>
        log.warn({ err: unwrapped(error) }, 'changes could not be read'),
      );
      await polling;
      await sleep(POLL_MS, null, { ref: false });
    }
  }
  keepPolling();

  return {
    async cover() {
      // A poll under way moves the mark on, but only for the agencies that it began with.
      await polling;
      if (!since) {
        const { asOf } = await readChanges([]);
        since ??= asOf;
      }
    },
    stop() {
      stopped = true;
    },
  };
}
