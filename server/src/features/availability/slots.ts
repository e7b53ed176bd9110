import {
  type AvailabilitySlot,
  type BodyOf,
  type endpoints,
  slotFault,
  type WeeklySpan,
  whyNotAddSlot,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { createRecord } from '../../platform/lists/records';
import { found, refuseField, refuseIf } from '../../platform/refusal';
import { lockPerson } from '../talent/lock';
import { slotJson, slotList } from './records';
import { availability } from './tables';

/** The lock is on the person, since the slot that would clash may not exist yet. */
async function lockWeek(
  tx: Database,
  { talentId }: TalentCaller,
): Promise<(WeeklySpan & { id: string })[]> {
  await lockPerson(tx, talentId);
  return tx
    .select()
    .from(availability)
    .where(eq(availability.talentId, talentId));
}

export function addSlot(
  db: Database,
  caller: TalentCaller,
  slot: BodyOf<typeof endpoints.createSlot>,
): Promise<AvailabilitySlot> {
  return createRecord(db, slotList, caller, slot.id, async tx => {
    refuseIf(whyNotAddSlot(slot, await lockWeek(tx, caller)));
    return tx
      .insert(availability)
      .values({ ...slot, ...ownerOf(caller) })
      .returning({ record: slotJson });
  });
}

export function editSlot(
  db: Database,
  caller: TalentCaller,
  id: string,
  changes: BodyOf<typeof endpoints.editSlot>,
): Promise<AvailabilitySlot> {
  return db.transaction(async tx => {
    const week = await lockWeek(tx, caller);
    const { weekday, start, end } = found(week.filter(slot => slot.id === id));
    const edited = { weekday, start, end, ...changes };
    const others = week.filter(slot => slot.id !== id);
    refuseField('end', slotFault(edited));
    refuseIf(whyNotAddSlot(edited, others));
    const rows = await tx
      .update(availability)
      .set(edited)
      .where(eq(availability.id, id))
      .returning({ record: slotJson });
    return found(rows).record;
  });
}

export async function deleteSlot(
  db: Database,
  caller: TalentCaller,
  id: string,
): Promise<void> {
  found(
    await db
      .delete(availability)
      .where(scopedRow(availability, caller, id))
      .returning({ id: availability.id }),
  );
}
