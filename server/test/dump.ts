import type { TestServer } from './harness';

/** Every table of every schema, the job queue's included, as text by its name. */
export async function dumpDatabase({ context }: TestServer) {
  const { rows } = await context.pool.query<{ name: string; text: string }>(`
    select tablename as name,
      query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text as text
    from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
    order by tablename`);
  return Object.fromEntries(rows.map(({ name, text }) => [name, text]));
}
