import type { RestoreState } from '@callmark/contract';
import { and, desc, eq, gt, max, notExists, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { checkForRestore } from '../../platform/history/position-file';
import { restores } from '../../platform/history/tables';
import { found, refuseIf } from '../../platform/refusal';
import { agencies } from '../agencies/tables';
import { audit } from '../audit/audit';
import { payments } from '../payments/tables';
import { restoreConfirmations } from './tables';

/** The latest first. An agency made after a restore lost nothing to it. */
function unconfirmedRestores(
  db: Database,
  agencyId: string,
): Promise<(typeof restores.$inferSelect)[]> {
  const { id, noticedAt, backupAt } = restores;
  const confirmation = db
    .select()
    .from(restoreConfirmations)
    .where(
      and(
        eq(restoreConfirmations.agencyId, agencyId),
        eq(restoreConfirmations.restoreId, id),
      ),
    );
  return db
    .select({ id, noticedAt, backupAt })
    .from(restores)
    .innerJoin(agencies, gt(noticedAt, agencies.createdAt))
    .where(and(eq(agencies.id, agencyId), notExists(confirmation)))
    .orderBy(desc(noticedAt));
}

/** A restore forgets the payments made since its backup, so the same wages would be paid again. */
export async function isPayStopped(
  context: Context,
  { agency }: AgencyCaller,
): Promise<boolean> {
  await checkForRestore(context);
  return (await unconfirmedRestores(context.db, agency.id)).length > 0;
}

export async function readRestore(
  context: Context,
  { agency }: AgencyCaller,
): Promise<RestoreState> {
  const { db } = context;
  await checkForRestore(context);
  const all = await unconfirmedRestores(db, agency.id);
  const [latest] = all;
  if (!latest) {
    return { restore: null };
  }
  const onRecord = await db
    .select({
      lastPeriodEnd: max(payments.periodEnd),
      pendingPayments: sql<number>`(count(*) filter (where ${payments.status} = 'pending'))::int`,
    })
    .from(payments)
    .where(eq(payments.agencyId, agency.id));
  const backupAt = found(all.map(each => each.backupAt).sort());
  return { restore: { ...latest, backupAt, ...found(onRecord) } };
}

/** Confirms this restore and any before it. Confirming again changes nothing. */
export async function confirmRestore(
  context: Context,
  caller: AgencyCaller,
  id: string,
): Promise<RestoreState> {
  const agencyId = caller.agency.id;
  await context.db.transaction(async tx => {
    found(await tx.select().from(restores).where(eq(restores.id, id)));
    const open = await unconfirmedRestores(tx, agencyId);
    if (!open[0]) {
      return;
    }
    refuseIf(open[0].id === id ? null : 'restored_again');
    const added = await tx
      .insert(restoreConfirmations)
      .values(open.map(restore => ({ agencyId, restoreId: restore.id })))
      .onConflictDoNothing();
    if (added.rowCount) {
      await audit(tx, caller, [
        {
          action: 'agency.restore_confirmed',
          recordId: agencyId,
          after: {},
        },
      ]);
    }
  });
  return readRestore(context, caller);
}
