import type { Page, PageQuery } from '@callmark/contract';
import { LRUCache } from 'lru-cache';
import { type Caller, rightsOf } from '../caller';
import type { Database } from '../db/database';
import { JsonText } from '../http/json-text';
import { readCursor } from './cursors';
import { type MarkedStatement, readSince } from './marks';
import type { ListSpec } from './spec';
import {
  type PageRow,
  prepareStatement,
  type Variant,
  type VersionedPageRow,
} from './statement';

/** About ten of the largest pages, for each list that has `versionedBy`. */
const KEPT_CHARACTERS = 5_000_000;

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
  const statements = new Map<string, MarkedStatement<VersionedPageRow>>();
  const itemsByVersion = new LRUCache<string, string>({
    maxSize: KEPT_CHARACTERS,
    sizeCalculation: items => items.length,
  });

  function statementFor(variant: Variant): MarkedStatement<VersionedPageRow> {
    const key = Object.values(variant).join();
    const statement =
      statements.get(key) ?? prepareStatement(db, spec, variant);
    statements.set(key, statement);
    return statement;
  }

  return async ({ caller, query }) => {
    const { onlyTalentId, onlyEventIds } = rightsOf(caller);
    const variant = {
      forTalent: onlyTalentId !== null,
      forEvents: onlyEventIds !== null,
      filters: filterNames.filter(name => query[name] !== undefined),
      since: Boolean(query.updatedSince),
      after: Boolean(query.cursor),
    };
    const values = {
      ...query,
      ...(query.cursor && readCursor(query.cursor)),
      ...spec.values?.(caller.agency),
      agencyId: caller.agency.id,
      talentId: onlyTalentId ?? query.talentId,
      onlyEventIds,
    };
    const read = (which: Variant): Promise<PageParts & VersionedPageRow> =>
      readSince(db, statementFor(which), values, query.updatedSince);

    if (spec.versionedBy) {
      const outline = await read({ ...variant, withoutItems: true });
      const items = outline.version ? itemsByVersion.get(outline.version) : '';
      if (items !== undefined) {
        return { ...outline, items };
      }
    }
    const page = await read(variant);
    if (page.version) {
      itemsByVersion.set(page.version, page.items);
    }
    return page;
  };
}

export function createList<Item>(
  db: Database,
  spec: ListSpec<Item>,
): List<Item> {
  const read = createPageReader(db, spec);
  return call => read(call).then(pageJson<Item>);
}
