import type { Attendance, CheckOut } from '@callmark/contract';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { unwrapped } from '../../platform/db/errors';
import { Refusal } from '../../platform/refusal';
import { refreshTimesheets } from '../timesheets/refresh';

export type Clocking = (call: {
  caller: TalentCaller;
  body: CheckOut;
}) => Promise<Attendance>;

/**
 * Prices the timesheet after a check-in or check-out, or a refused attempt at one. Storing it has
 * queued that work too, so if a pay run has the person locked, or pricing fails, it is done later.
 */
export function withPricing(
  { db, log }: Pick<Context, 'db' | 'log'>,
  clock: Clocking,
): Clocking {
  return async call => {
    const { agency, talentId } = call.caller;
    const placements = [{ talentId, shiftId: call.body.shiftId }];
    const price = (): Promise<unknown> =>
      db
        .transaction(tx =>
          refreshTimesheets(tx, agency, placements, { skipLocked: true }),
        )
        .catch((error: unknown) =>
          log.error({ err: unwrapped(error) }, 'a timesheet was left queued'),
        );
    try {
      const record = await clock(call);
      await price();
      return record;
    } catch (error) {
      if (error instanceof Refusal) {
        await price();
      }
      throw error;
    }
  };
}
