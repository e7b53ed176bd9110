import type { Context } from '../../platform/context';
import { BookingLocked, createCheckIn } from './check-in';
import { createCheckOut } from './check-out';
import type { Clocking } from './facts';

/**
 * Both run on the reserved connections. A check-in that must wait for its own shift does so
 * on another. Neither waits for its timesheet, which a refused attempt changes too.
 */
export function createClockings({
  db,
  reserved,
  admission,
  pricer,
}: Context): Record<'checkIn' | 'checkOut', Clocking> {
  const onReserved =
    (clock: Clocking): Clocking =>
    call =>
      admission.clockings.run(call.caller.agency.id, () => clock(call));
  const thenPriced =
    (clock: Clocking): Clocking =>
    call =>
      clock(call).finally(() => pricer.add(call.caller));

  const checkInAtOnce = onReserved(
    createCheckIn(reserved.db, { skipLocked: true }),
  );
  const checkInAfterWaiting = createCheckIn(db);
  return {
    checkIn: thenPriced(call =>
      checkInAtOnce(call).catch((error: unknown) =>
        error instanceof BookingLocked
          ? admission.write(call.caller, () => checkInAfterWaiting(call))
          : Promise.reject(error),
      ),
    ),
    checkOut: thenPriced(onReserved(createCheckOut(reserved.db))),
  };
}
