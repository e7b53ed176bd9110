import type { Context } from '../../platform/context';
import { BookingLocked, createCheckIn } from './check-in';
import { createCheckOut } from './check-out';
import { type Clocking, withPricing } from './pricing';

/** With this many waiting behind it, a clocking leaves its pricing to the queue. */
const CROWD = 10;

function onReserved(
  { reserved, admission: { clockings }, log }: Context,
  clock: Clocking,
): Clocking {
  const clockAndPrice = withPricing({ db: reserved.db, log }, clock);
  return call => {
    const { id } = call.caller.agency;
    return clockings.run(id, () =>
      clockings.waiting(id) < CROWD ? clockAndPrice(call) : clock(call),
    );
  };
}

/** Both run on the reserved connections. A check-in that must wait for its own shift does so on another. */
export function createClockings(
  context: Context,
): Record<'checkIn' | 'checkOut', Clocking> {
  const { db, reserved, admission } = context;
  const checkInAtOnce = onReserved(
    context,
    createCheckIn(reserved.db, { skipLocked: true }),
  );
  const checkInAfterWaiting = withPricing(context, createCheckIn(db));
  return {
    checkIn: call =>
      checkInAtOnce(call).catch((error: unknown) =>
        error instanceof BookingLocked
          ? admission.write(call.caller, () => checkInAfterWaiting(call))
          : Promise.reject(error),
      ),
    checkOut: onReserved(context, createCheckOut(reserved.db)),
  };
}
