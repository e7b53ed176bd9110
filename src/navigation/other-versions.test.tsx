import { endpoints, SYNCED_SCHEMAS } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import * as z from 'zod';
import { openScreen } from '../../test/screens/open-screen';
import * as records from '../../test/screens/records';
import { withSheet, workOn } from '../../test/screens/work';

const UNKNOWN = 'added_later';

/** The record as a later server might send it: with a new field, and a new value for every choice. */
function fromLaterServer(schema, value) {
  if (schema instanceof z.ZodEnum) {
    return UNKNOWN;
  }
  if (schema instanceof z.ZodNullable) {
    return fromLaterServer(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodArray) {
    return value.map(item => fromLaterServer(schema.element, item));
  }
  if (!(schema instanceof z.ZodObject) || !value) {
    return value;
  }
  const fields = Object.entries(schema.shape).map(([name, field]) => [
    name,
    fromLaterServer(field, value[name]),
  ]);
  return { ...Object.fromEntries(fields), [UNKNOWN]: true };
}

const form = records.aForm({
  fields: [
    { key: 'mood', label: 'Mood', type: 'text', options: [], required: true },
  ],
});
const shift = records.aShift({
  formIds: [form.id],
  callTime: records.inMinutes(-400),
  endTime: records.inMinutes(-60),
});
const shiftId = shift.id;
const expense = records.anExpense({ shiftId });
const document = records.aDocument();
const payment = records.aPayment();
const known = {
  shifts: [shift],
  forms: [form],
  expenses: [expense],
  documents: [document],
  payments: [payment],
  applications: [records.anApplication({ shiftId })],
  attendance: [
    records.anAttendance({ shiftId, flagged: true, flagReasons: ['clock'] }),
  ],
  hoursQueries: [records.anHoursQuery({ shiftId })],
  timeOff: [records.someTimeOff({ reason: 'A wedding' })],
  notifications: [
    records.aNotification({
      shiftId,
      title: 'A new kind',
      body: 'In the server’s words.',
      details: { kind: UNKNOWN },
    }),
  ],
};
const lists = Object.fromEntries(
  Object.entries(known).map(([name, items]) => [
    name,
    fromLaterServer(z.array(SYNCED_SCHEMAS[name]), items),
  ]),
);

it.each([
  ['Shifts', 'shifts', 'Gallery opening'],
  ['a shift', `shifts/${shiftId}`, 'Gallery opening'],
  ['a form', `shifts/${shiftId}/forms/${form.id}`, form.name],
  ['Pay', 'pay', /£0.00/],
  ['a payment', `payments/${payment.id}`, /£0.00/],
  ['Expenses', 'expenses', /£12.50/],
  ['an expense', `expenses/${expense.id}`, /£12.50/],
  ['Documents', 'documents', 'Passport'],
  ['a document', `documents/${document.id}`, 'Passport'],
  ['Time off', 'time-off', /A wedding/],
  ['the inbox', 'inbox', 'In the server’s words.'],
])('shows %s with records from a later server', async (_name, at, text) => {
  const { phone } = await openScreen({ at, lists });

  expect(screen.getAllByText(text)).not.toEqual([]);
  expect(screen.queryAllByText(new RegExp(UNKNOWN))).toEqual([]);
  expect(phone.crashes).toEqual([]);
});

describe('beside bookings that it understands', () => {
  const later = (name, ...items) =>
    fromLaterServer(z.array(SYNCED_SCHEMAS[name]), items);
  const worked = withSheet(workOn('2027-06-10'), {
    attempts: [
      {
        id: 'one',
        kind: 'check_in',
        at: records.inMinutes(-5000),
        code: UNKNOWN,
      },
    ],
  });
  const licence = records.aQualification({ requiredOfEveryone: true });
  const [booked, dropped, offered] = [1, 2, 3].map(days =>
    records.aShift({
      title: `Festival day ${days}`,
      callTime: records.inMinutes(days * 1440),
      endTime: records.inMinutes(days * 1440 + 300),
      qualificationIds: [licence.id],
    }),
  );
  const wages = records.aPayment({
    gross: '89.50',
    lines: [{ ...worked.line, description: 'Wages' }],
  });
  const mixed = {
    shifts: [worked.shift, booked, dropped, offered],
    attendance: [worked.attendance],
    applications: [
      worked.application,
      records.anApplication({
        shiftId: booked.id,
        agreedTerms: { ...booked, payUnit: UNKNOWN },
      }),
      records.anApplication({
        shiftId: dropped.id,
        status: 'cancelled',
        cancelledBy: UNKNOWN,
      }),
    ],
    timesheets: later('timesheets', worked.timesheet),
    payments: later('payments', wages),
    adjustments: later('adjustments', records.anAdjustment()),
    payRules: later(
      'payRules',
      records.somePayRules({ mileage: { rate: '0.45', unit: 'mi' } }),
    ),
    offers: later('offers', records.anOffer({ shiftId: offered.id })),
    qualifications: later('qualifications', licence),
    documents: later(
      'documents',
      records.aDocument({ qualificationId: licence.id }),
    ),
    notifications: [
      { kind: 'shift_updated', shift: booked, parts: [UNKNOWN] },
      { kind: 'message' },
    ].map(details =>
      records.aNotification({
        kind: details.kind,
        shiftId: booked.id,
        body: 'In the server’s words.',
        details,
      }),
    ),
  };

  it.each([
    ['Shifts', 'shifts', booked.title],
    ['Open', 'open', offered.title],
    ['applications', 'applications', dropped.title],
    ['new terms', `shifts/${booked.id}`, booked.title],
    ['a lost booking', `shifts/${dropped.id}`, dropped.title],
    ['a timesheet', `shifts/${worked.shiftId}`, /£89.50/],
    ['an hours query', `shifts/${worked.shiftId}/hours`, /Gallery opening/],
    ['Pay', 'pay', /£89.50/],
    ['what is unpaid', 'unpaid', /Gallery opening/],
    ['what is booked', 'booked', /Festival day 1/],
    ['worked shifts', 'worked', /Gallery opening/],
    ['a payment', `payments/${wages.id}`, /£89.50/],
    ['Documents', 'documents', licence.name],
    ['the inbox', 'inbox', 'In the server’s words.'],
  ])(
    'shows %s with later kinds of pay and staffing',
    async (_name, at, text) => {
      const { phone } = await openScreen({ at, lists: mixed });

      expect(screen.getAllByText(text)).not.toEqual([]);
      expect(
        screen.queryAllByText(new RegExp(`${UNKNOWN}|undefined|NaN`)),
      ).toEqual([]);
      expect(phone.crashes).toEqual([]);
    },
  );
});

it('syncs with a server that lacks some lists and has others', async () => {
  const page = { removed: [], next: null, asOf: 'mark' };
  const { phone } = await openScreen({
    at: 'open',
    arrange: ({ server }) =>
      server.answer(endpoints.sync, () => ({
        agency: records.agency,
        profile: records.profile,
        asOf: 'mark',
        shifts: { ...page, items: [records.aShift()] },
        [UNKNOWN]: { ...page, items: [{ id: 'one' }] },
      })),
  });

  expect(screen.getAllByText('Gallery opening')).not.toEqual([]);
  expect(phone.crashes).toEqual([]);
});
