import { NEWS } from '@callmark/contract';
import { and, desc, gt, inArray, not, sql } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { inScope } from '../../platform/db/scope';
import { notifications } from './tables';

/** A locked phone may call this, so it says nothing of what the news is. */
export async function readNews(
  db: Database,
  caller: TalentCaller,
): Promise<{ ids: string[] }> {
  const { id, kind, read, createdAt } = notifications;
  const rows = await db
    .select({ id })
    .from(notifications)
    .where(
      and(
        inScope(notifications, caller),
        gt(createdAt, sql`now() - make_interval(days => ${NEWS.days})`),
        inArray(kind, NEWS.kinds),
        not(read),
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(NEWS.count);
  return { ids: rows.map(row => row.id) };
}
