import * as z from 'zod';
import { LIMITS } from '../../limits';
import {
  bookingPlanSchema,
  CREW_GROUPS,
  crewPlaceSchema,
  namedFormResponseSchema,
  shiftCandidateSchema,
} from '../../schemas/crew';
import { day, faultAt, id, line, uniqueIds } from '../../schemas/fields';
import { idsSchema, pageOf, pageQuerySchema } from '../../schemas/lists';
import {
  cancellationPreviewSchema,
  eventOverviewSchema,
  scheduledShiftSchema,
  scheduleWeekSchema,
  shiftOverviewSchema,
  usualRoleSchema,
} from '../../schemas/schedule';
import * as stored from '../../schemas/stored';
import { agencyEndpoint as agency, byId } from '../endpoint';
import { shiftQuerySchema } from '../filters';

const scheduleQuery = shiftQuerySchema
  .omit({ updatedSince: true })
  .extend({ search: line.optional() });

const peopleQuery = pageQuerySchema
  .pick({ limit: true })
  .extend({ cursor: id.optional(), search: line.optional() });

const crewQuery = peopleQuery.extend({
  group: z.enum(CREW_GROUPS).default('booked'),
  day: day.optional(),
});

const next = stored.id.nullable();
const crewPage = z.object({ items: z.array(crewPlaceSchema), next });

const CREW_DESCRIPTION =
  'By call time, then by name, except that applicants come in the order in which they applied. The group `off` is everyone who was declined or cancelled, or who withdrew.';
const PLAN_DESCRIPTION =
  'Judges the first 5,000 applicants as `POST /agency/applications/book` would, and changes nothing.';

export const scheduleEndpoints = {
  getSchedule: agency('GET', '/agency/schedule', {
    summary: 'List shifts, with who waits for an answer',
    permission: 'roster.read',
    query: scheduleQuery,
    response: pageOf(scheduledShiftSchema),
    description:
      '`search` looks in the title, role, venue, event, client and references.',
  }),
  getScheduleWeek: agency('GET', '/agency/schedule/week', {
    summary: 'Read how far each event is filled, on each of seven days',
    permission: 'roster.read',
    query: scheduleQuery.pick({
      from: true,
      limit: true,
      search: true,
      role: true,
      status: true,
    }),
    response: scheduleWeekSchema,
    description:
      'The days start at `from`, or today. Rows come in order of their first call time.',
  }),
  getUsualRoles: agency('GET', '/agency/schedule/roles', {
    summary: 'List the roles that shifts have had',
    permission: 'roster.read',
    response: z.object({ roles: z.array(usualRoleSchema) }),
    description: 'The first 500 by name.',
  }),
  getEventOverview: agency('GET', '/agency/events/:id/overview', {
    summary: 'Read an event, with its days and how far it is staffed',
    permission: 'roster.read',
    params: byId,
    response: eventOverviewSchema,
  }),
  getShiftOverview: agency('GET', '/agency/shifts/:id/overview', {
    summary: 'Read a shift, with how far it is staffed',
    permission: 'roster.read',
    params: byId,
    response: shiftOverviewSchema,
  }),
  getEventCrew: agency('GET', '/agency/events/:id/crew', {
    summary: "List an event's crew, applicants or offers",
    permission: 'roster.read',
    params: byId,
    query: crewQuery,
    response: crewPage,
    description: CREW_DESCRIPTION,
  }),
  getShiftCrew: agency('GET', '/agency/shifts/:id/crew', {
    summary: "List a shift's crew, applicants or offers",
    permission: 'roster.read',
    params: byId,
    query: crewQuery,
    response: crewPage,
    description: CREW_DESCRIPTION,
  }),
  getEventBookingPlan: agency('GET', '/agency/events/:id/booking-plan', {
    summary: "See which of an event's applicants can be booked",
    permission: 'shifts.write',
    params: byId,
    response: bookingPlanSchema,
    description: PLAN_DESCRIPTION,
  }),
  getShiftBookingPlan: agency('GET', '/agency/shifts/:id/booking-plan', {
    summary: "See which of a shift's applicants can be booked",
    permission: 'shifts.write',
    params: byId,
    response: bookingPlanSchema,
    description: PLAN_DESCRIPTION,
  }),
  getCandidates: agency('GET', '/agency/shifts/:id/candidates', {
    summary: 'List people by name, with whether each can be booked',
    permission: 'shifts.write',
    params: byId,
    query: peopleQuery.extend({ free: z.stringbool().optional() }),
    response: z.object({ items: z.array(shiftCandidateSchema), next }),
    description:
      '`free=true` keeps those who work in the role, pass every check, and have neither turned the shift down nor been turned away. A page may then be short or empty, and still have a `next`.',
  }),
  getFreePeople: agency('GET', '/agency/shifts/:id/free-people', {
    summary: 'Name everyone who is free and qualified, for one offer',
    permission: 'shifts.write',
    params: byId,
    response: z.object({ talentIds: z.array(stored.id) }),
    description: 'The first 5,000 of those whom `candidates?free=true` lists.',
  }),
  getFormAnswers: agency('GET', '/agency/forms/:id/answers', {
    summary: "List a form's answers from one shift or event, with names",
    permission: 'forms',
    params: byId,
    query: pageQuerySchema
      .omit({ updatedSince: true })
      .extend({ shiftId: id.optional(), eventId: id.optional() })
      .superRefine(
        faultAt('shiftId', ({ shiftId, eventId }) =>
          !shiftId === !eventId ? 'shift_or_event' : null,
        ),
      ),
    response: pageOf(namedFormResponseSchema),
  }),
  previewCancellation: agency('POST', '/agency/shifts/cancel-preview', {
    summary: 'See whom cancelling would tell, and what it would cost',
    permission: 'shifts.write',
    body: idsSchema.extend({
      talentIds: uniqueIds(LIMITS.bulkItems).optional(),
    }),
    response: cancellationPreviewSchema,
    description:
      "Prices cancelling these shifts now, or with `talentIds` only those people's places on them. It changes nothing.",
  }),
};
