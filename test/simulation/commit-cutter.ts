import type pg from 'pg';
import type { Context } from '../../server/src/platform/context';

export type Moment = 'before' | 'after';

type Query = (
  statement: string | pg.QueryConfig,
  values?: unknown[],
  callback?: unknown,
) => unknown;

const WRITES = /\b(insert into|update "|delete from)/;

/**
 * Breaks the server's own connection to PostgreSQL at a commit. Schedules share
 * the server, so only a commit whose statements name the given person is cut.
 */
export function createCommitCutter({ pool, reserved }: Context) {
  const moments = new Map<string, Moment>();
  const watched = new WeakSet<pg.PoolClient>();

  const momentFor = (values: unknown) =>
    [...moments].find(([talentId]) => String(values).includes(talentId))?.[1];

  function watch(client: pg.PoolClient) {
    const send = client.query.bind(client) as Query;
    let transaction: { moment?: Moment } | undefined;

    /** Undefined unless this statement commits something that is to be cut. */
    function follow(text: string, values: unknown) {
      if (text.startsWith('begin')) {
        transaction = {};
      } else if (!transaction) {
        const moment = momentFor(values);
        return moment && WRITES.test(text) ? moment : undefined;
      } else if (text === 'commit' || text === 'rollback') {
        const { moment } = transaction;
        transaction = undefined;
        return text === 'commit' ? moment : undefined;
      } else {
        transaction.moment ??= momentFor(values);
      }
    }

    const query: Query = (statement, values, callback) => {
      const text = typeof statement === 'string' ? statement : statement.text;
      const moment = follow(text, values);
      if (!moment) {
        return send(statement, values, callback);
      }
      // The statement goes down a dead connection, so the error is pg's own.
      const cut = () => {
        client.connection.stream.destroy();
        return send(statement, values, callback);
      };
      const unheard = moment === 'after' && send(statement, values);
      return Promise.resolve(unheard).then(cut, cut);
    };
    Object.assign(client, { query });
    watched.add(client);
  }

  for (const each of [pool, reserved.pool]) {
    each.on('acquire', client => watched.has(client) || watch(client));
  }

  return async <Value>(
    talentId: string,
    moment: Moment,
    during: () => Promise<Value>,
  ) => {
    moments.set(talentId, moment);
    return during().finally(() => moments.delete(talentId));
  };
}
