import { sql } from 'drizzle-orm';
import type { TestServer } from './harness';

/** Writes the history's row afresh, as loading a dump under a running server does. */
export const actOutRestore = ({ context }: TestServer) =>
  context.db
    .execute(sql`with dumped as (delete from database_history returning *)
    insert into database_history select * from dumped`);
