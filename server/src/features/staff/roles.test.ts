import { randomUUID } from 'node:crypto';
import { agencyEndpoints, endpoints } from '@callmark/contract';
import { expect } from 'vitest';
import { addEvent } from '../../../test/events';
import { pdf } from '../../../test/files';
import { it } from '../../../test/fixtures';
import { nameOf } from '../../../test/probes';
import { signInStaff } from '../../../test/staff';

// Who may call what besides an owner, written from the roles' description and not from the
// contract's permissions: (b)ooker, (p)ayroll, (s)upervisor.

/** By the path's first part after `/agency`: who may read, and who may write. */
const BY_RESOURCE = {
  '': ['bps', ''],
  changes: ['bps'],
  audit: [''],
  staff: ['', ''],
  'api-key': ['', ''],
  'pay-rules': ['bp', ''],

  talent: ['bps', 'b'],
  people: ['bp'],
  search: ['bps'],
  'qualification-expiries': ['b'],
  availability: ['bp'],
  'time-off': ['b', 'b'],
  documents: ['b', 'b'],
  qualifications: ['bp', 'b'],
  'qualification-checks': ['b', 'b'],
  media: ['bps'],
  imports: ['b', 'b'],

  venues: ['bp', 'b'],
  events: ['bps', 'b'],
  shifts: ['bps', 'b'],
  schedule: ['bps'],
  forms: ['bp', 'b'],
  'form-responses': ['b'],
  applications: ['bps', 'b'],
  bookings: ['', 'b'],
  offers: ['bp', 'b'],
  messages: ['bs', 'bs'],
  roster: ['bps'],
  'to-do': ['bp'],

  attendance: ['bps', 'bp'],
  'refused-attendance': ['bps'],
  timesheets: ['bps', 'bp'],
  'hours-queries': ['bp', 'p'],

  expenses: ['p', 'p'],
  adjustments: ['p', 'p'],
  restore: ['p', 'p'],
  'pay-runs': ['', 'p'],
  payments: ['p', 'p'],
  'payments.csv': ['p'],
  'payroll.csv': ['p'],
  payroll: ['p', 'p'],
};

const EXCEPTIONS = {
  'POST /agency/talent/:id/erase': '',
  'GET /agency/talent/:id/erase-preview': '',
  'GET /agency/talent/:id/deactivate-preview': 'b',
  'DELETE /agency/talent/:id/deletion-request': '',
  'POST /agency/shifts/:id/correct-rate': 'bp',
  'GET /agency/shifts/:id/candidates': 'b',
  'GET /agency/shifts/:id/free-people': 'b',
  'GET /agency/shifts/:id/booking-plan': 'b',
  'GET /agency/events/:id/booking-plan': 'b',
  'GET /agency/forms/:id/answers': 'b',
  'POST /agency/timesheets': 'bps',
  'GET /agency/timesheets/overview': 'bp',
  'GET /agency/timesheets/holds': 'bp',
};

function othersWhoMayCall(endpoint) {
  const [, , resource = ''] = endpoint.path.split('/');
  const others =
    EXCEPTIONS[nameOf(endpoint)] ??
    BY_RESOURCE[resource]?.[endpoint.method === 'GET' ? 0 : 1];
  expect(others, `say who may call ${nameOf(endpoint)}`).toBeDefined();
  return others;
}

const ROLES = ['owner', 'booker', 'payroll', 'supervisor'];

it.for(ROLES)(
  'lets a %s call exactly what the role may',
  async (role, { agency }) => {
    const member = await signInStaff(agency, role);
    const params = { id: randomUUID(), key: 'none.jpg' };
    const [expected, found] = [{}, {}];
    for (const endpoint of Object.values(agencyEndpoints)) {
      const { status } = await member.send(endpoint, { params });
      const may = `o${othersWhoMayCall(endpoint)}`.includes(role[0]);
      expected[nameOf(endpoint)] = may ? 'let in' : 403;
      found[nameOf(endpoint)] =
        status === 401 || status === 403 || status >= 500 ? status : 'let in';
    }
    expect(found).toEqual(expected);
  },
);

it('opens a file only to roles that may read a record which names it', async ({
  agency,
  talent,
}) => {
  const event = await addEvent(agency);
  const form = await agency.call(agencyEndpoints.createForm, {
    body: {
      name: 'Debrief',
      fields: [{ key: 'stand', label: 'Stand', type: 'photo' }],
    },
  });
  const { shift } = await agency.addBooking(talent, {
    eventId: event.id,
    formIds: [form.id],
  });
  const colleague = await agency.addTalent();
  const elsewhere = await agency.addBooking(colleague);
  const keys = {
    arrival: (await talent.checkIn(shift)).checkInPhotoKey,
    arrivalElsewhere: (await colleague.checkIn(elsewhere.shift))
      .checkInPhotoKey,
    receipt: (await talent.addExpense({ shiftId: shift.id })).receiptKey,
    document: (await talent.upload(pdf())).key,
    formPhoto: (await talent.upload()).key,
    unattached: (await talent.upload()).key,
  };
  await talent.call(endpoints.createDocument, {
    body: { type: 'id', fileKey: keys.document },
  });
  await talent.call(endpoints.submitForm, {
    body: {
      formId: form.id,
      shiftId: shift.id,
      answers: { stand: keys.formPhoto },
    },
  });

  const members = await Promise.all(
    ROLES.map(role => signInStaff(agency, role, { eventIds: [event.id] })),
  );
  const statuses = {};
  for (const [name, key] of Object.entries(keys)) {
    const answers = await Promise.all(
      members.map(each =>
        each.send(agencyEndpoints.getMedia, { params: { key } }),
      ),
    );
    statuses[name] = answers.map(({ status }) => status);
  }
  expect(statuses).toEqual({
    arrival: [200, 200, 200, 200],
    arrivalElsewhere: [200, 200, 200, 404],
    receipt: [200, 403, 200, 404],
    document: [200, 200, 403, 404],
    formPhoto: [200, 200, 403, 404],
    unattached: [200, 403, 403, 404],
  });
});
