import type { Page, PageQuery } from '@callmark/contract';
import type { Database } from '../db/database';
import type { AgencyCaller, TalentCaller } from '../http/caller';
import { JsonText } from '../http/json-text';
import { found } from '../http/refusal';
import { readCursor } from './cursors';
import { nextMark, readMark } from './marks';
import type { ListSpec } from './spec';
import { prepareStatement, type Statement, type Variant } from './statement';

/** Fits `route` as it is: `route(endpoint, createList(db, spec))`. */
export type List<Item> = (call: {
  caller: AgencyCaller | TalentCaller;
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
    const forTalent = 'talentId' in caller;
    const statement = statementFor({
      forTalent,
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
        talentId: forTalent ? caller.talentId : query.talentId,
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
