import { randomUUID } from 'node:crypto';
import {
  createFormat,
  memoize,
  type NotificationDetails,
  type NotificationKind,
  wordNotification,
} from '@callmark/contract';
import { and, eq } from 'drizzle-orm';
import type { AgencyRules } from '../../platform/caller';
import { isAnyId } from '../../platform/db/any-id';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { insertRows } from '../../platform/db/insert-rows';
import { signal } from '../../platform/signals/signal';
import { talent } from '../talent/tables';
import { queueNoticeMail } from './notice-mail';
import { notifications } from './tables';

export interface Notice {
  talentId: string;
  shiftId: string | null;
  recordId: string | null;
  details: NotificationDetails;
}

/** A check-in or check-out makes these, and must send no NOTIFY. The poll for changes finds them instead. */
export const POLLED_KINDS: NotificationKind[] = ['second_clocking'];

const englishIn = memoize((zone: string) => createFormat('en', zone));

/** An erased person's pay is still decided and paid, but they have no inbox. */
async function withoutErased(
  tx: Database,
  notices: readonly Notice[],
): Promise<readonly Notice[]> {
  if (notices.length === 0) {
    return notices;
  }
  const people = notices.map(({ talentId }) => talentId);
  const rows = await tx
    .select({ id: talent.id })
    .from(talent)
    .where(and(isAnyId(talent.id, people), eq(talent.status, 'erased')));
  const erased = new Set(rows.map(({ id }) => id));
  return notices.filter(({ talentId }) => !erased.has(talentId));
}

/** Call it in the transaction that makes the change, so that both commit or neither. */
export async function notify(
  tx: Database,
  agency: AgencyRules,
  notices: readonly Notice[],
): Promise<void> {
  const format = englishIn(agency.timezone);
  for (const batch of batchesOf(await withoutErased(tx, notices))) {
    const rows = batch.map(notice => ({
      id: randomUUID(),
      agencyId: agency.id,
      kind: notice.details.kind,
      ...notice,
      ...wordNotification(notice.details, format),
    }));
    await tx.execute(insertRows(notifications, rows));
    const made = rows.map(({ id, talentId, details }) => ({
      talentId,
      notificationId: id,
      details,
    }));
    await signal(
      tx,
      made
        .filter(({ details }) => !POLLED_KINDS.includes(details.kind))
        .map(({ talentId, notificationId }) => ({
          type: 'notified',
          talentId,
          notificationId,
        })),
    );
    await queueNoticeMail(tx, agency.id, made);
  }
}
