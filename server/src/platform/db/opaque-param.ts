import { type SQL, sql } from 'drizzle-orm';

/**
 * A placeholder whose value the planner cannot see. One that it can see has
 * PostgreSQL plan each call afresh, which takes longer than reading the page.
 */
export function opaqueParam(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}
