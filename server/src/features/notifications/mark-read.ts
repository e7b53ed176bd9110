import { and, eq, inArray, not } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import { NOW } from '../../platform/db/columns';
import type { Database } from '../../platform/db/database';
import { messages } from '../messages/tables';
import { notifications } from './tables';

/** A message lists who has read it, so it changes with its notifications. */
export async function markRead(
  db: Database,
  { talentId }: TalentCaller,
  ids: string[],
): Promise<void> {
  const marked = db.$with('marked').as(
    db
      .update(notifications)
      .set({ read: true })
      .where(
        and(
          eq(notifications.talentId, talentId),
          inArray(notifications.id, ids),
          not(notifications.read),
        ),
      )
      .returning({
        kind: notifications.kind,
        recordId: notifications.recordId,
      }),
  );
  const messageIds = db
    .select({ id: marked.recordId })
    .from(marked)
    .where(eq(marked.kind, 'message'));
  const inLockOrder = db
    .select({ id: messages.id })
    .from(messages)
    .where(inArray(messages.id, messageIds))
    .orderBy(messages.id)
    .for('no key update');
  await db
    .with(marked)
    .update(messages)
    .set({ updatedAt: NOW })
    .where(inArray(messages.id, inLockOrder));
}
