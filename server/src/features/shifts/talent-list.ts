import type { endpoints, Page, QueryOf, Shift } from '@callmark/contract';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { GzippedJson } from '../../platform/http/gzipped-json';
import type { JsonText } from '../../platform/http/json-text';
import { createShiftList } from './read';
import { appliedShiftList, sharedShiftList, talentShiftList } from './records';
import { createSharedPages } from './shared-pages';

export function createTalentShiftList(
  context: Context,
): (call: {
  caller: TalentCaller;
  query: QueryOf<typeof endpoints.listShifts>;
}) => Promise<JsonText<Page<Shift>> | GzippedJson<Page<Shift>>> {
  const { db, admission } = context;
  const lists = {
    all: createShiftList(db, talentShiftList),
    own: createShiftList(db, appliedShiftList),
    shared: createShiftList(db, sharedShiftList),
  };
  const sharedPage = createSharedPages(context);

  return ({ caller, query: { scope, ...query } }) => {
    const { limit, cursor, ...filters } = query;
    if (scope === 'shared' && !Object.values(filters).some(Boolean)) {
      return sharedPage({ caller, query: { limit, cursor } });
    }
    const list = lists[scope ?? 'all'];
    return cursor
      ? admission.syncPage(caller, () => list({ caller, query }))
      : list({ caller, query });
  };
}
