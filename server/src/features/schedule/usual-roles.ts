import { LIMITS, type UsualRole, usualRoleSchema } from '@callmark/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { jsonOf } from '../../platform/db/json';
import { inScope } from '../../platform/db/scope';
import { shifts } from '../shifts/tables';

const ROLE = sql`lower(${shifts.role})`;

/** Steps through the index from one role to the next, so it reads two rows a role however many shifts there are. */
export async function readUsualRoles(
  db: Database,
  caller: AgencyCaller,
): Promise<UsualRole[]> {
  const own = sql`from ${shifts} where ${inScope(shifts, caller)}`;
  const roleAfter = (earlier: SQL): SQL =>
    sql`(select ${ROLE} ${own} and ${ROLE} > ${earlier} order by 1 limit 1)`;
  const { rows } = await db.execute<{ role: UsualRole }>(sql`
    with recursive known (name) as (
      select ${roleAfter(sql`''`)}
      union all
      select ${roleAfter(sql`known.name`)} from known where known.name is not null)
    select (select ${jsonOf(shifts, usualRoleSchema)} ${own} and ${ROLE} = known.name
      order by ${shifts.callTime} desc limit 1) as role
    from known where known.name is not null limit ${LIMITS.pageSize}`);
  return rows.map(({ role }) => role);
}
