import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { bulkResult, onlyItem } from '../../platform/http/bulk';
import type { Route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { readReferences, withReferences } from '../publishing/references';
import { cancelShifts } from './cancel-shifts';
import { copyShifts } from './copy-shifts';
import { editShifts } from './edit-shifts';

export function schedulingRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.editShift, ({ caller, params: { id }, body }) =>
    db.transaction(async tx => {
      const { releaseClashes, seen, ...given } = body;
      const changes = await withReferences(tx, caller, given, id);
      return found(
        await editShifts(tx, caller, [{ id, changes, releaseClashes, seen }]),
      );
    }),
  );
  route(agencyEndpoints.editShifts, ({ caller, body }) =>
    db.transaction(async tx => {
      const { ids, seen, ...given } = body;
      const copiedFor = await readReferences(tx, caller, [given]);
      const changes = { ...given, ...copiedFor(given) };
      const edits = ids.map(id => ({ id, changes, seen: seen[id] }));
      return { items: await editShifts(tx, caller, edits), skipped: [] };
    }),
  );
  route(agencyEndpoints.cancelShift, async ({ caller, params, body }) =>
    onlyItem(await cancelShifts(db, caller, [params.id], body.reason)),
  );
  route(agencyEndpoints.cancelShifts, async ({ caller, request, body }) =>
    bulkResult(request, await cancelShifts(db, caller, body.ids, body.reason)),
  );
  route(agencyEndpoints.copyShifts, async ({ caller, request, body }) =>
    bulkResult(
      request,
      await db.transaction(tx => copyShifts(tx, caller, body)),
    ),
  );
}
