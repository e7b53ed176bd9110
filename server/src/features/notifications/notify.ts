import {
  createFormat,
  memoize,
  type NotificationDetails,
  wordNotification,
} from '@callmark/contract';
import type { AgencyRules } from '../../platform/caller';
import { batchesOf } from '../../platform/db/batches';
import type { Database } from '../../platform/db/database';
import { signal } from '../../platform/signals/signal';
import { queueNoticeMail } from './notice-mail';
import { notifications } from './tables';

export interface Notice {
  talentId: string;
  shiftId: string | null;
  recordId: string | null;
  details: NotificationDetails;
}

const englishIn = memoize((zone: string) => createFormat('en', zone));

/** Call it in the transaction that makes the change, so that both commit or neither. */
export async function notify(
  tx: Database,
  agency: AgencyRules,
  notices: readonly Notice[],
): Promise<void> {
  const format = englishIn(agency.timezone);
  for (const batch of batchesOf(notices)) {
    const made = await tx
      .insert(notifications)
      .values(
        batch.map(notice => ({
          ...notice,
          ...wordNotification(notice.details, format),
          kind: notice.details.kind,
          agencyId: agency.id,
        })),
      )
      .returning({
        talentId: notifications.talentId,
        notificationId: notifications.id,
        details: notifications.details,
      });
    await signal(
      tx,
      made.map(({ talentId, notificationId }) => ({
        type: 'notified',
        talentId,
        notificationId,
      })),
    );
    await queueNoticeMail(tx, made);
  }
}
