import { expect } from 'vitest';
import { inMinutes, shiftFields, unique } from './actors';

const PARTS = ['params', 'query', 'body'];

/** Optional in a schema, but a call does nothing without them. */
const NEEDED = ['amount', 'startAt', 'endAt'];

export const nameOf = ({ method, path }) => `${method} ${path}`;

/** A valid value for each field that any endpoint requires. */
export function samplesFor({
  talent,
  shift,
  form,
  qualification,
  photo,
  records,
}) {
  return {
    ...shiftFields(),
    talentId: talent.id,
    shiftId: shift.id,
    formId: form.id,
    key: photo.key,
    photoKey: photo.key,
    receiptKey: photo.key,
    fileKey: photo.key,
    // Both a shift's role and a staff member's.
    role: 'supervisor',
    firstName: 'Sam',
    lastName: 'Reid',
    email: `${unique()}@example.test`,
    current: talent.login.password,
    password: talent.login.password,
    at: inMinutes(0),
    sentAt: inMinutes(0),
    lat: 51.5,
    lng: -0.12,
    accuracyM: 9,
    startAt: inMinutes(-50),
    endAt: inMinutes(-5),
    startDate: '2191-01-01',
    endDate: '2191-01-01',
    periodStart: '2000-01-01',
    periodEnd: '2199-01-01',
    payDate: '2199-01-01',
    category: 'meals',
    amount: '12.50',
    date: '2020-01-01',
    weekday: 2,
    start: '09:00',
    end: '10:00',
    token: unique(),
    platform: 'ios',
    type: 'id',
    status: 'approved',
    hours: '1.00',
    name: form.name,
    fields: form.fields,
    answers: {},
    ids: [records.notification.id],
    lines: [{ description: 'Bonus', amount: '12.50' }],
    description: 'Bonus',
    address: '1 Dock Road',
    body: 'Use gate B.',
    reason: 'It was mistyped.',
    effectiveFrom: '2190-01-01',
    talentIds: [talent.id],
    qualificationId: qualification.id,
    daysLater: 7,
    shifts: [shiftFields()],
  };
}

/** What may stand in a field that names a record or a file, given all the ids and a key. */
function references(field, { ids, key }) {
  if (/(^id|Id)s?$/.test(field)) {
    return ids.map(id => (field.endsWith('s') ? [id] : id));
  }
  if (field === 'lines') {
    const line = { description: 'Bonus', amount: '12.50' };
    return ids.flatMap(id => [
      [{ ...line, shiftId: id }],
      [{ ...line, expenseId: id }],
    ]);
  }
  if (field === 'shifts') {
    return ['eventId', 'venueId', 'formIds', 'qualificationIds'].flatMap(name =>
      references(name, { ids }).map(value => [shiftFields({ [name]: value })]),
    );
  }
  if (field === 'answers') {
    return [{ stand: key }];
  }
  return /(^key|Key)$/.test(field) ? [key] : [];
}

export function plainRequest(endpoint, samples) {
  const required = ({ shape }) =>
    Object.keys(shape).filter(
      field =>
        NEEDED.includes(field) || !shape[field].safeParse(undefined).success,
    );
  return Object.fromEntries(
    PARTS.filter(part => endpoint[part]).map(part => {
      const values = Object.fromEntries(
        required(endpoint[part]).map(field => [field, samples[field]]),
      );
      // Some fields are required only where another is left out.
      for (const { path } of endpoint[part].safeParse(values).error?.issues ??
        []) {
        values[path[0]] = samples[path[0]];
      }
      expect(
        endpoint[part].safeParse(values).error,
        `add samples for ${nameOf(endpoint)}`,
      ).toBeUndefined();
      return [part, values];
    }),
  );
}

export function swappedRequests(endpoint, plain, targets) {
  return Object.keys(plain).flatMap(part =>
    Object.keys(endpoint[part].shape).flatMap(field =>
      references(field, targets).map(value => ({
        ...plain,
        [part]: { ...plain[part], [field]: value },
      })),
    ),
  );
}
