import { agencyEndpoints, CHANGE_KINDS } from '@callmark/contract';
import { rightsOf } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { nextMark, readMark } from '../../platform/lists/marks';
import { found } from '../../platform/refusal';
import { SOURCES } from './sources';
import { prepareChanges } from './statement';

export function changeRoutes(route: Route, { db }: Context): void {
  const inAgency = prepareChanges(db, 'agency');
  const onRosters = prepareChanges(db, 'roster');

  route(agencyEndpoints.getChanges, async ({ caller, query }) => {
    const since = readMark(query.since);
    const { allows, onlyEventIds, staffId } = rightsOf(caller);
    const { changed, ...mark } = found(
      await (onlyEventIds ? onRosters : inAgency).execute({
        agencyId: caller.agency.id,
        eventIds: onlyEventIds,
        staffId,
        since: since?.snapshot ?? null,
      }),
    );
    const visible = CHANGE_KINDS.filter(
      kind =>
        changed.includes(kind) &&
        (onlyEventIds ||
          kind === 'account' ||
          allows(SOURCES[kind][1].permission)),
    );
    return {
      kinds: since?.epoch === mark.epoch ? visible : [...CHANGE_KINDS],
      asOf: nextMark(null, mark),
    };
  });
}
