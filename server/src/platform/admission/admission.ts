import type { Endpoint, PageQuery } from '@callmark/contract';
import pLimit from 'p-limit';
import type { Caller } from '../caller';
import { Refusal } from '../refusal';
import { createFairQueue, type FairQueue } from './fair-queue';
import { createPrecedence, type Precedence } from './precedence';
import { type SpareTurns, watchSpareTurns } from './spare-turns';

// A call waits for its turn before it takes a connection. One that then waits for
// a lock holds up only calls of its own kind, from its own agency.

/** Each of the two job runners keeps one, to hear of new jobs. */
export const LISTENING_CONNECTIONS = 2;

/** Phones that are turned away are given times to come back that lie this far apart. */
const RETURN_GAP_MS = 10;
const MAX_RETURN_MS = 30_000;

type Turn = <Result>(
  caller: Caller,
  work: () => Promise<Result>,
) => Promise<Result>;

export interface Admission extends Pick<SpareTurns, 'noteConnection'> {
  /** For work on the reserved connections. It always leaves one for checking tokens and health. */
  clockings: FairQueue;
  /** No page of a full sync is begun meanwhile. Not for work that waits on a phone's signal. */
  aheadOfFullSyncs: Precedence['take'];
  write: Turn;
  /** Await it before work that every phone may ask for at once. One goes on in each spare turn of the event loop. */
  giveWay: () => Promise<void>;
  /** For what has changed in one list, which may be hundreds of shifts for each of thousands of phones. */
  changes: Turn;
  /** How many calls are giving way, or are reading changes or waiting to. */
  crowdSize: () => number;
  /** For a page of a full sync. */
  syncPage: Turn;
  /** Refuses with a time to come back, if the caller's agency has its share of this many pages waiting. */
  refuseIfCrowded: (caller: Caller, maxWaiting: number) => void;
  /** The turn that a call takes unless its route says otherwise. */
  turnFor: (endpoint: Endpoint, query: unknown) => Turn | null;
}

interface PoolSizes {
  main: number;
  reserved: number;
}

export function dividePool(size: number): PoolSizes {
  const reserved = Math.max(3, Math.floor(size / 3));
  return { main: size - reserved, reserved };
}

export function createAdmission({ main, reserved }: PoolSizes): Admission {
  const atOnce = main - LISTENING_CONNECTIONS;
  const share = Math.floor(atOnce / 3);
  const pagesAtOnce = Math.max(1, share - 1);
  const writes = createFairQueue({ atOnce, perKey: share });
  const reads = createFairQueue({ atOnce, perKey: share + 1 });
  const pages = createFairQueue({ atOnce: pagesAtOnce, perKey: pagesAtOnce });
  const changes = createFairQueue({ atOnce, perKey: pagesAtOnce });
  const precedence = createPrecedence();
  const spareTurns = watchSpareTurns();
  const oneAtATime = pLimit(1);
  let lastReturnAt = 0;

  const write: Turn = ({ agency, kind }, work) =>
    writes.run(`${agency.id} ${kind === 'talent' ? 'phones' : 'office'}`, work);
  const read: Turn = ({ agency }, work) => reads.run(agency.id, work);
  const syncPage: Turn = ({ agency }, work) =>
    pages.run(agency.id, () =>
      spareTurns.next().then(precedence.over).then(work),
    );

  return {
    clockings: createFairQueue({
      atOnce: reserved - 1,
      perKey: Math.floor(reserved / 2),
    }),
    aheadOfFullSyncs: precedence.take,
    write,
    syncPage,
    changes: ({ agency }, work) => changes.run(agency.id, work),
    crowdSize: () => oneAtATime.pendingCount + changes.size(),
    giveWay: () => oneAtATime(spareTurns.next),
    noteConnection: spareTurns.noteConnection,

    refuseIfCrowded({ agency }, maxWaiting) {
      if (pages.waiting(agency.id) * pages.busyKeys() >= maxWaiting) {
        const now = performance.now();
        const waitMs = Math.max(0, lastReturnAt - now) + RETURN_GAP_MS;
        lastReturnAt = now + Math.min(waitMs, MAX_RETURN_MS);
        const retryAfterS = Math.ceil(Math.min(waitMs, MAX_RETURN_MS) / 1000);
        throw new Refusal('sync_busy', { retryAfterS });
      }
    },

    turnFor({ method, access, produces }, query) {
      if (method !== 'GET') {
        return write;
      }
      // A download lasts as long as its reader takes, and holds no connection meanwhile.
      if (produces) {
        return null;
      }
      if (access !== 'talent') {
        return read;
      }
      return (query as Partial<PageQuery> | undefined)?.cursor
        ? syncPage
        : null;
    },
  };
}
