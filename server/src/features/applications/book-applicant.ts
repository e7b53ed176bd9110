import type { agencyEndpoints, Application, BodyOf } from '@callmark/contract';
import { eq } from 'drizzle-orm';
import { shareWrites } from '../../platform/admission/shared-writes';
import { type AgencyCaller, rightsOf } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { createLookup } from '../../platform/db/lookup';
import { onlyItem } from '../../platform/http/bulk';
import { found } from '../../platform/refusal';
import { bookApplicants } from './answer-applicants';
import { applications } from './tables';

interface Call {
  caller: AgencyCaller;
  params: { id: string };
  body: BodyOf<typeof agencyEndpoints.book>;
}

/** Books one applicant. A booker's calls for one shift that come faster than they can be stored share a transaction. */
export function createBookApplicant({
  db,
  admission,
}: Context): (call: Call) => Promise<Application> {
  const shiftOf = createLookup(
    db,
    'shift_applied_for',
    { id: 'uuid' },
    ({ id }) =>
      db
        .select({ value: applications.shiftId })
        .from(applications)
        .where(eq(applications.id, id)),
  );
  const bookTogether = shareWrites(admission, async (calls: Call[]) => {
    const { caller, body } = found(calls);
    const ids = new Set(calls.map(({ params }) => params.id));
    const { items, skipped } = await bookApplicants(
      db,
      caller,
      [...ids],
      body.override,
    );
    return calls.map(({ params }) => ({
      items: items.filter(({ id }) => id === params.id),
      skipped: skipped.filter(({ id }) => id === params.id),
    }));
  });

  return async call => {
    const { caller, params, body } = call;
    // The audit trail names the booker and the override, so calls that share must agree on both.
    const { staffId } = rightsOf(caller);
    const key = JSON.stringify([
      caller.agency.id,
      await shiftOf(params),
      staffId,
      body.override,
    ]);
    return onlyItem(await bookTogether(key, call));
  };
}
