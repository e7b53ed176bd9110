import type { Page, PageQuery } from '@callmark/contract';
import { type Caller, rightsOf } from '../caller';
import type { Database } from '../db/database';
import { JsonText } from '../http/json-text';
import { readCursor } from './cursors';
import { type MarkedStatement, readSince } from './marks';
import type { ListSpec } from './spec';
import { type PageRow, prepareStatement, type Variant } from './statement';

interface ListCall {
  caller: Caller;
  query: PageQuery & Record<string, unknown>;
}

/** Fits `route` as it is: `route(endpoint, createList(db, spec))`. */
export type List<Item> = (call: ListCall) => Promise<JsonText<Page<Item>>>;

type PageParts = PageRow & { asOf: string };

export function pageJson<Item>(page: PageParts): JsonText<Page<Item>> {
  return JsonText.object<Page<Item>>({
    items: new JsonText(`[${page.items}]`),
    removed: new JsonText(page.removed),
    next: page.next,
    asOf: page.asOf,
  });
}

export function createPageReader(
  db: Database,
  spec: ListSpec<unknown>,
): (call: ListCall) => Promise<PageParts> {
  const filterNames = Object.keys(spec.filters ?? {});
  const statements = new Map<string, MarkedStatement<PageRow>>();

  function statementFor(variant: Variant): MarkedStatement<PageRow> {
    const key = Object.values(variant).join();
    const statement =
      statements.get(key) ?? prepareStatement(db, spec, variant);
    statements.set(key, statement);
    return statement;
  }

  return async ({ caller, query }) => {
    const { onlyTalentId, onlyEventIds } = rightsOf(caller);
    const statement = statementFor({
      forTalent: onlyTalentId !== null,
      forEvents: onlyEventIds !== null,
      filters: filterNames.filter(name => query[name] !== undefined),
      since: Boolean(query.updatedSince),
      after: Boolean(query.cursor),
    });
    const values = {
      ...query,
      ...(query.cursor && readCursor(query.cursor)),
      ...spec.values?.(caller.agency),
      agencyId: caller.agency.id,
      talentId: onlyTalentId ?? query.talentId,
      onlyEventIds,
    };
    return readSince(db, statement, values, query.updatedSince);
  };
}

export function createList<Item>(
  db: Database,
  spec: ListSpec<Item>,
): List<Item> {
  const read = createPageReader(db, spec);
  return call => read(call).then(pageJson<Item>);
}
