import type { agencyEndpoints, Application, BodyOf } from '@callmark/contract';
import { shareWrites } from '../../platform/admission/shared-writes';
import { type AgencyCaller, rightsOf } from '../../platform/caller';
import type { Context } from '../../platform/context';
import { onlyItem } from '../../platform/http/bulk';
import { found } from '../../platform/refusal';
import { bookApplicants } from './answer-applicants';

interface Call {
  caller: AgencyCaller;
  params: { id: string };
  body: BodyOf<typeof agencyEndpoints.book>;
}

/** Books one applicant. A booker's calls that come faster than they can be stored share a transaction. */
export function createBookApplicant({
  db,
  admission,
}: Context): (call: Call) => Promise<Application> {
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
    const { caller, body } = call;
    // The audit trail names the booker and the override, so calls that share must agree on both.
    const { staffId } = rightsOf(caller);
    const key = JSON.stringify([caller.agency.id, staffId, body.override]);
    return onlyItem(await bookTogether(key, call));
  };
}
