import { endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createFirstSyncReader, createLaterSyncReader } from './read';

/**
 * Each full sync under way has one page waiting, so this bounds their number. Later pages
 * wait and are not turned away, since some callers start again when one fails.
 */
const MAX_PAGES_WAITING = 100;

export function syncRoutes(route: Route, context: Context): void {
  const { db, admission, pricer } = context;
  const readFirst = createFirstSyncReader(db);
  const readLater = createLaterSyncReader(context);

  route(
    endpoints.sync,
    async ({ caller, query }) => {
      await pricer.catchUp(caller);
      if (query.updatedSince) {
        return readLater({ caller, query });
      }
      admission.refuseIfCrowded(caller, MAX_PAGES_WAITING);
      return admission.syncPage(caller, () => readFirst({ caller, query }));
    },
    { takesOwnTurn: true, comesInCrowds: true },
  );
}
