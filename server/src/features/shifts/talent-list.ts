import type { endpoints, Page, QueryOf, Shift } from '@callmark/contract';
import type { TalentCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { GzippedJson } from '../../platform/http/gzipped-json';
import type { JsonText } from '../../platform/http/json-text';
import { createShiftList } from './read';
import { appliedShiftList, sharedShiftList, talentShiftList } from './records';
import { createSharedPages } from './shared-pages';

/** Lower than for the start of a full sync, so that everyone's own records come before anyone's open shifts. */
const MAX_PAGES_WAITING = 30;

export function createTalentShiftList({
  db,
  admission,
}: Context): (call: {
  caller: TalentCaller;
  query: QueryOf<typeof endpoints.listShifts>;
}) => Promise<JsonText<Page<Shift>> | GzippedJson<Page<Shift>>> {
  const lists = {
    all: createShiftList(db, talentShiftList),
    own: createShiftList(db, appliedShiftList),
    shared: createShiftList(db, sharedShiftList),
  };
  const sharedPage = createSharedPages(db);

  return ({ caller, query: { scope, ...query } }) => {
    const { limit, cursor, ...filters } = query;
    if (scope === 'shared' && !Object.values(filters).some(Boolean)) {
      admission.refuseIfCrowded(caller, MAX_PAGES_WAITING);
      return admission.syncPage(caller, () =>
        sharedPage({ caller, query: { limit, cursor } }),
      );
    }
    const list = lists[scope ?? 'all'];
    return cursor
      ? admission.syncPage(caller, () => list({ caller, query }))
      : list({ caller, query });
  };
}
