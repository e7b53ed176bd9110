import {
  type Adjustment,
  type agencyEndpoints,
  type BodyOf,
  decimalPlacesOf,
  ratioOf,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import {
  createRecord,
  lockRecord,
  readRecord,
} from '../../platform/lists/records';
import { found, refuseField, refuseIf } from '../../platform/refusal';
import { audit } from '../audit/audit';
import { notify } from '../notifications/notify';
import { lockPerson } from '../talent/lock';
import { talentList } from '../talent/records';
import { refreshTimesheets } from '../timesheets/refresh';
import { adjustmentJson, adjustmentList } from './records';
import { adjustments } from './tables';

/** Prices its shift again, tells the person and leaves a trail. */
async function followUp(
  tx: Database,
  caller: AgencyCaller,
  { id, talentId, shiftId, date, description, amount }: Adjustment,
  verb: 'added' | 'deleted',
): Promise<void> {
  const { agency } = caller;
  const withdrawn = verb === 'deleted';
  const subject = { recordId: id, talentId, shiftId };
  await refreshTimesheets(tx, agency, shiftId ? [{ talentId, shiftId }] : []);
  const { currency } = agency;
  await notify(tx, agency, [
    {
      ...subject,
      details: {
        kind: 'pay_adjusted',
        description,
        amount,
        currency,
        withdrawn,
      },
    },
  ]);
  await audit(tx, caller, [
    {
      ...subject,
      action: `adjustment.${verb}`,
      before: withdrawn ? { amount } : {},
      after: withdrawn ? { amount: null } : { amount, date },
    },
  ]);
}

export function addAdjustment(
  db: Database,
  caller: AgencyCaller,
  adjustment: BodyOf<typeof agencyEndpoints.addAdjustment>,
): Promise<Adjustment> {
  const { agency } = caller;
  const { id, talentId, shiftId, amount } = adjustment;
  const payable = ratioOf([amount], [], decimalPlacesOf(agency.currency));
  refuseField('amount', payable === amount ? null : 'whole_amount');
  return createRecord(db, adjustmentList, caller, id, async tx => {
    await readRecord(tx, talentList, caller, talentId);
    if (shiftId) {
      const [priced] = await refreshTimesheets(tx, agency, [
        { talentId, shiftId },
      ]);
      refuseField('shiftId', priced ? null : 'unknown_record');
      refuseIf(
        priced?.work.everBooked || priced?.work.stored ? null : 'never_booked',
      );
    }
    const added = await tx
      .insert(adjustments)
      .values({ ...adjustment, agencyId: agency.id })
      .returning({ record: adjustmentJson });
    await followUp(tx, caller, found(added).record, 'added');
    return added;
  });
}

export function deleteAdjustment(
  db: Database,
  caller: AgencyCaller,
  id: string,
): Promise<void> {
  return db.transaction(async tx => {
    const { talentId } = await readRecord(tx, adjustmentList, caller, id);
    await lockPerson(tx, talentId);
    const adjustment = await lockRecord(tx, adjustmentList, caller, id);
    refuseIf(adjustment.paymentId ? 'already_on_payment' : null);
    await tx.delete(adjustments).where(eq(adjustments.id, id));
    await followUp(tx, caller, adjustment, 'deleted');
  });
}
