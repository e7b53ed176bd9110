import { isAnyId } from '../../../platform/db/any-id';
import type { Database } from '../../../platform/db/database';
import { Refusal } from '../../../platform/refusal';
import { readReferences } from '../../publishing/references';
import { editShifts } from '../../scheduling/edit-shifts';
import { FULL_NAME } from '../../talent/records';
import { talent } from '../../talent/tables';
import type { Run } from '../job';
import { faultAt } from '../rows';
import type { PlannedShift } from './plan-shift';

export interface RefusedEdit {
  plan: PlannedShift;
  refusal: Refusal;
}

async function edit(
  tx: Database,
  { caller }: Run,
  plans: readonly PlannedShift[],
): Promise<void> {
  const copiedFor = await readReferences(
    tx,
    caller,
    plans.map(({ changes }) => changes),
  );
  await editShifts(
    tx,
    caller,
    plans.map(({ id, changes }) => ({
      id,
      changes: { ...changes, ...copiedFor(changes) },
    })),
  );
}

/** Makes the edits that are allowed. A refusal does not say whose it is, so a refused batch is halved until it does. */
export async function saveEdits(
  tx: Database,
  run: Run,
  plans: readonly PlannedShift[],
): Promise<RefusedEdit[]> {
  const [plan] = plans;
  if (!plan) {
    return [];
  }
  try {
    await tx.transaction(savepoint => edit(savepoint, run, plans));
    return [];
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) {
      throw refusal;
    }
    const half = Math.ceil(plans.length / 2);
    return plans.length === 1
      ? [{ plan, refusal }]
      : [
          ...(await saveEdits(tx, run, plans.slice(0, half))),
          ...(await saveEdits(tx, run, plans.slice(half))),
        ];
  }
}

export async function reportRefused(
  tx: Database,
  run: Run,
  refused: readonly RefusedEdit[],
): Promise<void> {
  const ids = refused.flatMap(({ refusal }) => refusal.details.talentIds ?? []);
  const people = await tx
    .select({ id: talent.id, name: FULL_NAME })
    .from(talent)
    .where(isAnyId(talent.id, ids));
  const nameById = new Map(people.map(({ id, name }) => [id, name]));

  for (const { plan, refusal } of refused) {
    const names =
      refusal.details.talentIds?.map(id => nameById.get(id)).join(', ') ?? '';
    faultAt(run, plan.draft.source, [], {
      code: names ? 'cannot_move' : 'cannot_change',
      values: { names, why: { code: refusal.cause } },
    });
  }
}
