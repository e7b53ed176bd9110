import { endpoints, SYNCED_SCHEMAS } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import * as z from 'zod';
import { openScreen } from '../../test/screens/open-screen';
import * as records from '../../test/screens/records';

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
