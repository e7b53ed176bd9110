import { agencyEndpoints as api } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { readRecord } from '../../platform/lists/records';
import { formList } from '../forms/records';
import { createShiftList } from '../shifts/read';
import { shiftList } from '../shifts/records';
import { planBookings } from './booking-plan';
import { previewCancellation } from './cancellation';
import { readCandidates, readFreePeople } from './candidates';
import { readCrew } from './crew';
import { readEventOverview, readShiftOverview } from './overview';
import { formAnswerList, scheduleList, seesApplicants } from './records';
import { ofEvent, ofShift } from './subject';
import { readUsualRoles } from './usual-roles';
import { readWeek } from './week';

export function scheduleRoutes(route: Route, { db }: Context): void {
  const officeList = createShiftList(db, scheduleList(true));
  const supervisorList = createShiftList(db, scheduleList(false));
  route(api.getSchedule, call =>
    (seesApplicants(call.caller) ? officeList : supervisorList)(call),
  );
  route(api.getScheduleWeek, ({ caller, query }) =>
    readWeek(db, caller, query),
  );
  route(api.getUsualRoles, async ({ caller }) => ({
    roles: await readUsualRoles(db, caller),
  }));

  route(api.getEventOverview, ({ caller, params }) =>
    readEventOverview(db, caller, params.id),
  );
  route(api.getShiftOverview, ({ caller, params }) =>
    readShiftOverview(db, caller, params.id),
  );
  for (const [shiftsOf, crew, plan] of [
    [ofEvent, api.getEventCrew, api.getEventBookingPlan],
    [ofShift, api.getShiftCrew, api.getShiftBookingPlan],
  ] as const) {
    route(crew, async ({ caller, params, query }) =>
      readCrew(db, caller, await shiftsOf(db, caller, params.id), query),
    );
    route(plan, async ({ caller, params }) =>
      planBookings(db, caller, await shiftsOf(db, caller, params.id)),
    );
  }

  route(api.getCandidates, async ({ caller, params, query }) => {
    const shift = await readRecord(db, shiftList, caller, params.id);
    return readCandidates(db, caller, shift, query);
  });
  route(api.getFreePeople, async ({ caller, params }) => {
    const shift = await readRecord(db, shiftList, caller, params.id);
    return { talentIds: await readFreePeople(db, caller, shift) };
  });

  const listAnswers = createList(db, formAnswerList);
  route(api.getFormAnswers, async ({ caller, params, query }) => {
    const form = await readRecord(db, formList, caller, params.id);
    return listAnswers({ caller, query: { ...query, formId: form.id } });
  });
  route(api.previewCancellation, ({ caller, body }) =>
    previewCancellation(db, caller, body),
  );
}
