import {
  type agencyEndpoints,
  type BodyOf,
  hasBegun,
  type Shift,
} from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import {
  addNotice,
  shiftIn,
  updateShifts,
} from '../applications/locked-roster';
import { changeCrews } from '../applications/roster';
import { applications, IS_BOOKED } from '../applications/tables';
import { audit } from '../audit/audit';
import { termsOf } from '../shifts/terms';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { timesheets } from '../timesheets/tables';

/** Puts a mistyped rate right. Before anyone has worked the shift, an edit does that, and lets people drop out. */
export async function correctRate(
  db: Database,
  caller: AgencyCaller,
  id: string,
  { payRate, reason }: BodyOf<typeof agencyEndpoints.correctRate>,
): Promise<Shift> {
  await catchUpTimesheets(db, { agencyId: caller.agency.id });
  return db.transaction(tx =>
    changeCrews(tx, caller, [id], async roster => {
      const before = shiftIn(roster, id);
      if (before.payRate === payRate) {
        return before;
      }
      const worked = await tx
        .select()
        .from(timesheets)
        .where(eq(timesheets.shiftId, id));
      if (worked.length === 0 && !hasBegun(before, roster.now)) {
        throw new Refusal('shift_not_begun');
      }
      const booked = await tx
        .select()
        .from(applications)
        .where(and(eq(applications.shiftId, id), IS_BOOKED));
      const termsVersion = before.termsVersion + 1;
      await updateShifts(roster, [id], { payRate, termsVersion });
      const shift = shiftIn(roster, id);
      roster.toReprice = worked;

      const details = {
        kind: 'shift_changed',
        shift: termsOf(shift),
        before: termsOf(before),
        note: reason,
        currency: caller.agency.currency,
      } as const;
      const crew = new Map(
        [...worked, ...booked].map(each => [each.talentId, each]),
      );
      crew.forEach(record => addNotice(roster, record, details));
      await audit(tx, caller, [
        {
          action: 'shift.rate_corrected',
          recordId: id,
          shiftId: id,
          before,
          after: { payRate, reason },
        },
      ]);
      return shift;
    }),
  );
}
