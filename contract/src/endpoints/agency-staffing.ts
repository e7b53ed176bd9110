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
import { agencyEndpoint as agency, byId } from './endpoint';
import { byTalent, byTalentAndShift, shiftQuerySchema } from './filters';

/** What an agency does before the work: its people, shifts and bookings. */
export const staffingEndpoints = {
  getAgency: agency('GET', '/agency', {
    summary: "Read the agency's settings",
    permission: 'agency.read',
    response: agencySchema,
  }),
  editAgency: agency('PATCH', '/agency', {
    summary: "Edit the agency's settings",
    permission: 'agency.manage',
    body: agencyChangesSchema,
    response: agencySchema,
  }),
  listAudit: agency('GET', '/agency/audit', {
    summary: 'List changes to shifts, bookings, reviews and payments',
    permission: 'agency.manage',
    query: byTalentAndShift.extend({ recordId: id.optional() }),
    response: pageOf(auditEntrySchema),
  }),

  listTalent: agency('GET', '/agency/talent', {
    summary: 'List talent',
    permission: 'people.read',
    query: pageQuerySchema.extend({
      status: profileSchema.shape.status.optional(),
      deletionRequested: z.stringbool().optional(),
    }),
    response: pageOf(profileSchema),
  }),
  addTalent: agency('POST', '/agency/talent', {
    summary: 'Add a person and invite them',
    permission: 'people.write',
    body: newTalentSchema,
    response: invitedProfileSchema,
  }),
  editTalent: agency('PATCH', '/agency/talent/:id', {
    summary: "Edit a person's profile",
    permission: 'people.write',
    params: byId,
    body: talentChangesSchema,
    response: profileSchema,
  }),
  inviteTalent: agency('POST', '/agency/talent/:id/invite', {
    summary: 'Invite again, ending any earlier password and sessions',
    permission: 'people.write',
    params: byId,
    response: invitedProfileSchema,
  }),
  deactivateTalent: agency('POST', '/agency/talent/:id/deactivate', {
    summary: "End a person's access",
    permission: 'people.write',
    params: byId,
    response: profileSchema,
  }),
  eraseTalent: agency('POST', '/agency/talent/:id/erase', {
    summary: "Erase a person's data, keeping nameless pay totals",
    permission: 'agency.manage',
    params: byId,
    response: profileSchema.extend({ settlement: settlementSchema }),
  }),
  listAvailability: agency('GET', '/agency/availability', {
    summary: 'List weekly availability',
    permission: 'people.read',
    query: byTalent,
    response: pageOf(availabilitySlotSchema),
  }),

  listShifts: agency('GET', '/agency/shifts', {
    summary: 'List shifts by call time',
    permission: 'shifts.read',
    query: shiftQuerySchema,
    response: pageOf(shiftSchema),
  }),
  publishShift: agency('POST', '/agency/shifts', {
    summary: 'Publish a shift',
    permission: 'shifts.write',
    body: newShiftSchema,
    response: shiftSchema,
  }),
  getShift: agency('GET', '/agency/shifts/:id', {
    summary: 'Read a shift',
    permission: 'shifts.read',
    params: byId,
    response: shiftSchema,
  }),
  editShift: agency('PATCH', '/agency/shifts/:id', {
    summary: 'Edit a shift, telling booked talent of a new time, venue or rate',
    permission: 'shifts.write',
    params: byId,
    body: shiftChangesSchema,
    response: shiftSchema,
  }),
  cancelShift: agency('POST', '/agency/shifts/:id/cancel', {
    summary: 'Cancel a shift and every active application',
    permission: 'shifts.write',
    params: byId,
    response: shiftSchema,
  }),

  listApplications: agency('GET', '/agency/applications', {
    summary: 'List applications',
    permission: 'roster.read',
    query: byTalentAndShift.extend({
      status: applicationSchema.shape.status.optional(),
      releaseRequested: z.stringbool().optional(),
    }),
    response: pageOf(applicationSchema),
  }),
  book: agency('POST', '/agency/applications/:id/book', {
    summary: 'Book an applicant',
    permission: 'shifts.write',
    params: byId,
    response: applicationSchema,
  }),
  decline: agency('POST', '/agency/applications/:id/decline', {
    summary: 'Decline an applicant',
    permission: 'shifts.write',
    params: byId,
    response: applicationSchema,
  }),
  keepBooking: agency('POST', '/agency/applications/:id/keep', {
    summary: 'Turn down a request to drop out',
    permission: 'shifts.write',
    params: byId,
    response: applicationSchema,
  }),
  cancelBooking: agency('POST', '/agency/applications/:id/cancel', {
    summary: 'Cancel a booking and free its spot',
    permission: 'shifts.write',
    params: byId,
    response: applicationSchema,
  }),

  listForms: agency('GET', '/agency/forms', {
    summary: 'List forms',
    permission: 'shifts.read',
    query: pageQuerySchema,
    response: pageOf(formSchema),
  }),
  createForm: agency('POST', '/agency/forms', {
    summary: 'Make a form',
    permission: 'shifts.write',
    body: newFormSchema,
    response: formSchema,
  }),
  editForm: agency('PATCH', '/agency/forms/:id', {
    summary: 'Edit a form; responses keep the fields as they were',
    permission: 'shifts.write',
    params: byId,
    body: formChangesSchema,
    response: formSchema,
  }),
};
