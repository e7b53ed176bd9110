import type pg from 'pg';

/**
 * How values are written and read must not depend on the defaults of a cluster, database or
 * role. These are set by a query, since a pooler refuses or drops them as start-up options.
 */
const FIXED_SETTINGS = {
  TimeZone: 'UTC',
  DateStyle: 'ISO, YMD',
  IntervalStyle: 'postgres',
  extra_float_digits: 1,
  standard_conforming_strings: 'on',
  default_transaction_isolation: 'read committed',
  jit: 'off',
  // A search reads through the entries that wait to join its index, so they are kept few.
  gin_pending_list_limit: '128kB',
};

/** A commit that anybody has seen must outlive a crash. */
const APPLY_SETTINGS = `select set_config(key, value, false) from json_each_text($1)
  union all select set_config('synchronous_commit', 'local', false) where current_setting('synchronous_commit') = 'off'`;

const TIMEOUT_NAMES = [
  'statement_timeout',
  'lock_timeout',
  'idle_in_transaction_session_timeout',
] as const;

export type Timeouts = Partial<
  Record<(typeof TIMEOUT_NAMES)[number], number | string>
>;

/** Takes PostgreSQL's timeouts out of an address, from which pg would send them as start-up options. */
export function splitTimeouts(url: string): {
  address: string;
  timeouts: Timeouts;
} {
  const [start = '', ...rest] = url.split('?');
  const query = new URLSearchParams(rest.join('?'));
  const given = TIMEOUT_NAMES.filter(name => query.has(name));
  const timeouts = Object.fromEntries(
    given.map(name => [name, query.get(name)]),
  );
  given.forEach(name => query.delete(name));
  return { address: given.length > 0 ? `${start}?${query}` : url, timeouts };
}

export async function applySettings(
  client: pg.ClientBase,
  timeouts: Timeouts,
): Promise<void> {
  await client.query(APPLY_SETTINGS, [{ ...FIXED_SETTINGS, ...timeouts }]);
}
