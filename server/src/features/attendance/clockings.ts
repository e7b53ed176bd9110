import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { createCheckIn } from './check-in';
import { createCheckOut } from './check-out';
import type { Clocking } from './facts';
import { MayWait, type NoWaiting } from './may-wait';

/**
 * Both run on the reserved connections. One that may have to wait for its own shift does so
 * on another. Neither waits for its timesheet, which a refused attempt changes too.
 */
export function createClockings({
  db,
  reserved,
  admission,
  pricer,
}: Context): Record<'checkIn' | 'checkOut', Clocking> {
  function admitted(
    create: (db: Database, options?: NoWaiting) => Clocking,
  ): Clocking {
    const atOnce = create(reserved.db, { skipLocked: true });
    const afterWaiting = create(db);
    return call =>
      admission.clockings
        .run(call.caller.agency.id, () =>
          admission.aheadOfFullSyncs(() => atOnce(call)),
        )
        .catch((error: unknown) =>
          error instanceof MayWait
            ? admission.write(call.caller, () => afterWaiting(call))
            : Promise.reject(error),
        )
        .finally(() => pricer.add(call.caller));
  }

  return {
    checkIn: admitted(createCheckIn),
    checkOut: admitted(createCheckOut),
  };
}
