import { addDays, agencyEndpoints, endpoints } from '@callmark/contract';
import { inMinutes, type TestAgency, unique } from './actors';
import { addEvent, addVenue, sendMessage } from './events';
import { pdf } from './files';
import { outcomeOf } from './outcomes';
import { addQualification, offer, recordCheck } from './staffing';

let careers = 0;

/**
 * Someone with a record of every kind. Their name, and the text of their pay records,
 * hold `name`. All other text by or about them holds `trace`, and `traces` adds every
 * other value that could point to them. `shared` is the agency's records that are nobody's own.
 */
export async function addCareer(agency: TestAgency) {
  const trace = `trace${unique()}`;
  const name = `name${unique()}`;
  const serial = 100 + ++careers;
  const details = {
    phone: `+44 7700 900${serial}`,
    dateOfBirth: addDays('1987-01-01', serial),
  };
  const talent = await agency.addTalent({
    ...details,
    firstName: name,
    lastName: name,
    payrollRef: name,
    roles: [trace],
    email: `${trace}@example.test`,
    addressLine: trace,
    postcode: trace,
    bankLast4: '4471',
  });
  const place = {
    lat: Number(`51.500${serial}1`),
    lng: Number(`-0.120${serial}1`),
    note: trace,
  };
  const review = { status: 'approved', reviewerNote: trace } as const;
  const photo = await talent.upload();

  const form = await agency.call(agencyEndpoints.createForm, {
    body: {
      name: 'Debrief',
      fields: [
        { key: 'notes', label: 'Notes', type: 'text' },
        { key: 'stand', label: 'The stand', type: 'photo' },
      ],
    },
  });
  const event = await addEvent(agency, { client: `client${unique()}` });
  const { shift, application: booking } = await agency.addBooking(talent, {
    callTime: inMinutes(-60),
    formIds: [form.id],
    eventId: event.id,
  });
  const shiftId = shift.id;
  await outcomeOf(talent.checkIn(shift, { ...place, at: inMinutes(-600) }));
  await talent.checkIn(shift, { ...place, at: inMinutes(-60) });
  const attendance = await talent.checkOut(shift, {
    ...place,
    photoKey: photo.key,
  });
  await agency.call(agencyEndpoints.reviewAttendance, {
    params: { id: attendance.id },
    body: { hours: '2.00', reviewerNote: trace },
  });

  const later = { callTime: inMinutes(9000), endTime: inMinutes(9060) };
  const dropped = await agency.addBooking(talent, later);
  await talent.call(endpoints.releaseBooking, {
    params: { id: dropped.application.id },
    body: { reason: trace },
  });

  const paidExpense = await talent.addExpense({ shiftId, note: trace });
  await agency.call(agencyEndpoints.reviewExpense, {
    params: { id: paidExpense.id },
    body: review,
  });
  const document = await talent.call(endpoints.createDocument, {
    body: {
      type: 'id',
      label: trace,
      fileKey: (await talent.upload(pdf())).key,
    },
  });
  await agency.call(agencyEndpoints.reviewDocument, {
    params: { id: document.id },
    body: { ...review, status: 'rejected' },
  });
  await talent.call(endpoints.registerDeviceToken, {
    body: { token: trace, platform: 'ios' },
  });
  await talent.call(endpoints.createCalendarFeed);

  const offered = await agency.addShift(later);
  const shared = {
    shift,
    form,
    venue: await addVenue(agency),
    event,
    qualification: await addQualification(agency),
    message: await sendMessage(agency, {
      shiftId,
      body: `Use gate ${unique()}.`,
    }),
    payRules: await agency.call(agencyEndpoints.setPayRules, {
      body: { effectiveFrom: addDays('2180-01-01', serial) },
    }),
  };
  const { items: timesheets } = await talent.call(endpoints.listTimesheets);

  const records = {
    profile: talent.session.profile,
    booking,
    attendance,
    paidExpense,
    document,
    application: await talent.apply(offered),
    offer: (await offer(agency, offered, talent)).items[0],
    qualificationCheck: await recordCheck(agency, talent, shared.qualification),
    timesheet: timesheets[0],
    adjustment: await agency.call(agencyEndpoints.addAdjustment, {
      body: {
        talentId: talent.id,
        shiftId,
        date: '2027-03-01',
        description: name,
        amount: '5.00',
      },
    }),
    expense: await talent.addExpense({ note: trace }),
    response: await talent.call(endpoints.submitForm, {
      body: {
        shiftId,
        formId: form.id,
        answers: { notes: trace, stand: photo.key },
      },
    }),
    hoursQuery: await talent.call(endpoints.queryHours, {
      body: {
        shiftId,
        startAt: inMinutes(-190),
        endAt: inMinutes(-10),
        note: trace,
      },
    }),
    slot: await talent.call(endpoints.createSlot, {
      body: { weekday: 1, start: '09:00', end: '17:00' },
    }),
    timeOff: await talent.call(endpoints.requestTimeOff, {
      body: { startDate: '2190-01-01', endDate: '2190-01-02', reason: trace },
    }),
    payment: await agency.call(agencyEndpoints.createPayment, {
      body: {
        talentId: talent.id,
        periodStart: '2027-03-01',
        periodEnd: '2027-03-07',
        lines: [
          { description: `Bonus for ${name}`, amount: '40.00' },
          { description: name, amount: '12.50', expenseId: paidExpense.id },
        ],
      },
    }),
    ...Object.fromEntries(
      (
        await talent.call(endpoints.listNotifications, { query: { limit: 1 } })
      ).items.map(item => ['notification', item]),
    ),
  };
  const traces = [
    trace,
    name,
    photo.key,
    place.lat,
    place.lng,
    ...Object.values(details),
  ].map(String);
  return { talent, name, trace, traces, photo, records, shared, ...shared };
}
