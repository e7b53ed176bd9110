import { agencyEndpoints, CHANGE_KINDS } from '@callmark/contract';
import { rightsOf } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { readSinceOrAfresh } from '../../platform/lists/marks';
import { SOURCES } from './sources';
import { prepareChanges } from './statement';

export function changeRoutes(route: Route, { db }: Context): void {
  const inAgency = prepareChanges(db, 'agency');
  const onRosters = prepareChanges(db, 'roster');

  route(agencyEndpoints.getChanges, async ({ caller, query }) => {
    const { allows, onlyEventIds, staffId } = rightsOf(caller);
    const { changed, asOf, afresh } = await readSinceOrAfresh(
      db,
      onlyEventIds ? onRosters : inAgency,
      { agencyId: caller.agency.id, eventIds: onlyEventIds, staffId },
      query.since,
    );
    const visible = CHANGE_KINDS.filter(
      kind =>
        changed.includes(kind) &&
        (onlyEventIds ||
          kind === 'account' ||
          allows(SOURCES[kind][1].permission)),
    );
    return { kinds: afresh ? [...CHANGE_KINDS] : visible, asOf };
  });
}
