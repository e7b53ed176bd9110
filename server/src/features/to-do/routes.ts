import { agencyEndpoints } from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { withLockedApplication } from '../applications/lock';
import { catchUpTimesheets } from '../timesheets/catch-up';
import { agenciesWithStaff, createFailingBookings } from './failing-bookings';
import { overrideChecks } from './override';
import type { Reader } from './queue';
import { countToDo, readToDo } from './to-do';

export function toDoRoutes(route: Route, { db, warmUps }: Context): void {
  const failingIn = createFailingBookings(db);
  warmUps.push(async closing => {
    for (const agency of await agenciesWithStaff(db)) {
      if (!closing.aborted) {
        await failingIn(agency);
      }
    }
  });

  async function readerFor(caller: AgencyCaller): Promise<Reader> {
    await catchUpTimesheets(db, { agencyId: caller.agency.id });
    return { db, caller, failingBookings: () => failingIn(caller.agency) };
  }

  route(agencyEndpoints.getToDo, async ({ caller, query }) =>
    readToDo(await readerFor(caller), query),
  );
  route(agencyEndpoints.getToDoCounts, async ({ caller }) =>
    countToDo(await readerFor(caller)),
  );
  route(agencyEndpoints.overrideChecks, call =>
    withLockedApplication(db, call, locked =>
      overrideChecks(locked, call.body),
    ),
  );
}
