import {
  type HoursQuery,
  type Review,
  spanWithBreak,
  withDecision,
  withoutQuery,
} from '@callmark/contract';
import type { AgencyCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { hoursQueryList } from '../hours-queries/records';
import { hoursQueries } from '../hours-queries/tables';
import { review, type Reviewable } from '../reviews/review';
import { readTerms } from '../shifts/read-terms';
import { lockPerson } from '../talent/lock';
import { lockWork } from '../timesheets/refresh';
import { saveDecisions, saveNewTimes } from './save-decisions';

export const queryReview: Reviewable<HoursQuery> = {
  name: 'hours_query',
  table: hoursQueries,
  json: hoursQueryList.json,
  notificationFor: async ({ shiftId, hours }, outcome, tx) => ({
    kind: 'hours_reviewed',
    ...outcome,
    shift: await readTerms(tx, shiftId),
    hours,
  }),
};

/** Approving makes the query's times the paid ones. Rejecting it later brings back whatever it replaced. */
export function reviewQuery(
  db: Database,
  call: { caller: AgencyCaller; params: { id: string }; body: Review },
): Promise<HoursQuery> {
  const { caller, params } = call;
  return db.transaction(async tx => {
    const read = (): Promise<HoursQuery> =>
      readRecord(tx, hoursQueryList, caller, params.id);
    await lockPerson(tx, (await read()).talentId);
    const before = await read();
    const query = await review(tx, queryReview, call);
    if (query.status === before.status) {
      return query;
    }

    const { work } = await lockWork(tx, caller.agency, query);
    if (query.status === 'approved') {
      const span = spanWithBreak(query.startAt, query.endAt, query.breakMin);
      const decision = { by: 'query', queryId: query.id, span } as const;
      await saveNewTimes(tx, caller, work, withDecision(work, decision));
    } else {
      await saveDecisions(tx, caller, [withoutQuery(work, query.id)]);
    }
    return read();
  });
}
