import type { Page, PageQuery } from '@callmark/contract';
import { type Caller, rightsOf } from '../caller';
import type { Database } from '../db/database';
import { JsonText } from '../http/json-text';
import { found } from '../refusal';
import { readCursor } from './cursors';
import { nextMark, readMark } from './marks';
import type { ListSpec } from './spec';
import { prepareStatement, type Statement, type Variant } from './statement';

/** Fits `route` as it is: `route(endpoint, createList(db, spec))`. */
export type List<Item> = (call: {
  caller: Caller;
  query: PageQuery & Record<string, unknown>;
}) => Promise<JsonText<Page<Item>>>;

export function createList<Item>(
  db: Database,
  spec: ListSpec<Item>,
): List<Item> {
  const filterNames = Object.keys(spec.filters ?? {});
  const statements = new Map<string, Statement>();

  function statementFor(variant: Variant): Statement {
    const key = Object.values(variant).join();
    const statement =
      statements.get(key) ?? prepareStatement(db, spec, variant);
    statements.set(key, statement);
    return statement;
  }

  return async ({ caller, query }) => {
    const since = readMark(query.updatedSince);
    const { onlyTalentId, onlyEventIds } = rightsOf(caller);
    const statement = statementFor({
      forTalent: onlyTalentId !== null,
      forEvents: onlyEventIds !== null,
      filters: filterNames.filter(name => query[name] !== undefined),
      since: since !== null,
      after: Boolean(query.cursor),
    });
    const row = found(
      await statement.execute({
        ...query,
        ...(query.cursor && readCursor(query.cursor)),
        ...spec.values?.(caller.agency),
        since: since?.snapshot,
        agencyId: caller.agency.id,
        talentId: onlyTalentId ?? query.talentId,
        onlyEventIds,
      }),
    );
    return JsonText.object<Page<Item>>({
      items: new JsonText(`[${row.items}]`),
      removed: new JsonText(row.removed),
      next: row.next,
      asOf: nextMark(since, row),
    });
  };
}
