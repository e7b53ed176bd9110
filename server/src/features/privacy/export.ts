import {
  type endpoints,
  LIMITS,
  type Page,
  type ReplyOf,
  toIso,
} from '@callmark/contract';
import { eq } from 'drizzle-orm';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { createList, type List } from '../../platform/lists/list';
import { refusedAttendanceList } from '../attendance/records';
import { media } from '../media/tables';
import { appliedShiftList } from '../shifts/records';
import { SYNCED_LISTS } from '../sync/lists';
import { readAccount } from '../talent/profiles';

type DataExport = ReplyOf<typeof endpoints.exportData>;

async function readWhole(
  list: List<unknown>,
  caller: TalentCaller,
): Promise<unknown[]> {
  const items: unknown[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: LIMITS.pageSize };
    const page: Page<unknown> = (await list({ caller, query })).parse();
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

/** Reads the lists that the phone syncs, so that a new one is exported too. */
export function createExport(
  db: Database,
): (caller: TalentCaller) => Promise<DataExport> {
  const lists = Object.entries({
    ...SYNCED_LISTS,
    shifts: appliedShiftList,
    refusedAttendance: refusedAttendanceList,
  }).map(([name, spec]) => ({ name, list: createList<unknown>(db, spec) }));

  return async caller => {
    const records = await Promise.all(
      lists.map(async ({ name, list }) => [
        name,
        await readWhole(list, caller),
      ]),
    );
    return {
      exportedAt: toIso(Date.now()),
      ...(await readAccount(db, caller.talentId)),
      ...Object.fromEntries(records),
      files: await db
        .select({ key: media.key, mimeType: media.mimeType, size: media.size })
        .from(media)
        .where(eq(media.talentId, caller.talentId))
        .orderBy(media.createdAt),
    };
  };
}
