import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { TestServer } from './harness';

/** Writes the history's row afresh, as loading a dump under a running server does. */
export const actOutRestore = ({ context }: TestServer) =>
  context.db
    .execute(sql`with dumped as (delete from database_history returning *)
    insert into database_history select * from dumped`);

/** The result sets the history back to now, in the database and the media folder, as rolling back their machine does. */
export async function actOutSnapshot({ context }: TestServer) {
  const { db, settings } = context;
  const { rows } = await db.execute(sql`select beat from database_history`);
  return async () => {
    for (const name of await readdir(settings.MEDIA_DIR)) {
      if (name.startsWith('position-')) {
        await rm(join(settings.MEDIA_DIR, name), { force: true });
      }
    }
    await db.execute(sql`with ended as (
      insert into ended_runs (run, beat) select run, ${rows[0].beat} from database_history)
      update database_history set run = default, written_by = default`);
  };
}
