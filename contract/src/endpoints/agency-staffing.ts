import * as z from 'zod';
import { agencyChangesSchema, agencySchema } from '../schemas/agency';
import { applicationSchema } from '../schemas/application';
import { auditEntrySchema } from '../schemas/audit';
import { availabilitySlotSchema } from '../schemas/availability';
import { id } from '../schemas/fields';
import { formChangesSchema, formSchema, newFormSchema } from '../schemas/form';
import { pageOf, pageQuerySchema } from '../schemas/lists';
import { settlementSchema } from '../schemas/payment';
import {
  invitedProfileSchema,
  newTalentSchema,
  profileSchema,
  talentChangesSchema,
} from '../schemas/profile';
import {
  newShiftSchema,
  shiftChangesSchema,
  shiftSchema,
} from '../schemas/shift';
import { byId, declarer } from './endpoint';
import { byTalent, byTalentAndShift, shiftQuerySchema } from './filters';

const agency = declarer('agency');

/** What an agency does before the work: its people, shifts and bookings. */
export const staffingEndpoints = {
  getAgency: agency('GET', '/agency', {
    summary: "Read the agency's settings",
    response: agencySchema,
  }),
  editAgency: agency('PATCH', '/agency', {
    summary: "Edit the agency's settings",
    body: agencyChangesSchema,
    response: agencySchema,
  }),
  listAudit: agency('GET', '/agency/audit', {
    summary: 'List changes to shifts, bookings, reviews and payments',
    query: byTalentAndShift.extend({ recordId: id.optional() }),
    response: pageOf(auditEntrySchema),
  }),

  listTalent: agency('GET', '/agency/talent', {
    summary: 'List talent',
    query: pageQuerySchema.extend({
      status: profileSchema.shape.status.optional(),
      deletionRequested: z.stringbool().optional(),
    }),
    response: pageOf(profileSchema),
  }),
  addTalent: agency('POST', '/agency/talent', {
    summary: 'Add a person and invite them',
    body: newTalentSchema,
    response: invitedProfileSchema,
  }),
  editTalent: agency('PATCH', '/agency/talent/:id', {
    summary: "Edit a person's profile",
    params: byId,
    body: talentChangesSchema,
    response: profileSchema,
  }),
  inviteTalent: agency('POST', '/agency/talent/:id/invite', {
    summary: 'Invite again, ending any earlier password and sessions',
    params: byId,
    response: invitedProfileSchema,
  }),
  deactivateTalent: agency('POST', '/agency/talent/:id/deactivate', {
    summary: "End a person's access",
    params: byId,
    response: profileSchema,
  }),
  eraseTalent: agency('POST', '/agency/talent/:id/erase', {
    summary: "Erase a person's data, keeping nameless pay totals",
    params: byId,
    response: profileSchema.extend({ settlement: settlementSchema }),
  }),
  listAvailability: agency('GET', '/agency/availability', {
    summary: 'List weekly availability',
    query: byTalent,
    response: pageOf(availabilitySlotSchema),
  }),

  listShifts: agency('GET', '/agency/shifts', {
    summary: 'List shifts by call time',
    query: shiftQuerySchema,
    response: pageOf(shiftSchema),
  }),
  publishShift: agency('POST', '/agency/shifts', {
    summary: 'Publish a shift',
    body: newShiftSchema,
    response: shiftSchema,
  }),
  getShift: agency('GET', '/agency/shifts/:id', {
    summary: 'Read a shift',
    params: byId,
    response: shiftSchema,
  }),
  editShift: agency('PATCH', '/agency/shifts/:id', {
    summary: 'Edit a shift, telling booked talent of a new time, venue or rate',
    params: byId,
    body: shiftChangesSchema,
    response: shiftSchema,
  }),
  cancelShift: agency('POST', '/agency/shifts/:id/cancel', {
    summary: 'Cancel a shift and every active application',
    params: byId,
    response: shiftSchema,
  }),

  listApplications: agency('GET', '/agency/applications', {
    summary: 'List applications',
    query: byTalentAndShift.extend({
      status: applicationSchema.shape.status.optional(),
      releaseRequested: z.stringbool().optional(),
    }),
    response: pageOf(applicationSchema),
  }),
  book: agency('POST', '/agency/applications/:id/book', {
    summary: 'Book an applicant',
    params: byId,
    response: applicationSchema,
  }),
  decline: agency('POST', '/agency/applications/:id/decline', {
    summary: 'Decline an applicant',
    params: byId,
    response: applicationSchema,
  }),
  keepBooking: agency('POST', '/agency/applications/:id/keep', {
    summary: 'Turn down a request to drop out',
    params: byId,
    response: applicationSchema,
  }),
  cancelBooking: agency('POST', '/agency/applications/:id/cancel', {
    summary: 'Cancel a booking and free its spot',
    params: byId,
    response: applicationSchema,
  }),

  listForms: agency('GET', '/agency/forms', {
    summary: 'List forms',
    query: pageQuerySchema,
    response: pageOf(formSchema),
  }),
  createForm: agency('POST', '/agency/forms', {
    summary: 'Make a form',
    body: newFormSchema,
    response: formSchema,
  }),
  editForm: agency('PATCH', '/agency/forms/:id', {
    summary: 'Edit a form; responses keep the fields as they were',
    params: byId,
    body: formChangesSchema,
    response: formSchema,
  }),
};
