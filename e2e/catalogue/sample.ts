import { MINUTE_MS, type Session, toMs } from '@callmark/contract';
import { agencyClient, talentClient } from '@callmark/contract/client';
import { FESTIVAL_JOBS, JOBS } from '../../dev/sample/jobs';
import { LEAD, PASSWORD } from '../../dev/sample/people';
import type { TestServer } from '../../server/test/harness';
import { addSample } from '../support/sample';

/** Adds the sample data, and finds the records that the scenes open. */
export async function prepareSample(server: TestServer, longNames: boolean) {
  const { apiKey, lengthenNames } = await addSample(server, {
    withCrew: false,
  });
  // News of the sample's shifts would arrive in the middle of a tour.
  await server.context.pool.query('update talent set new_shift_alerts = false');
  const agency = agencyClient(server.url, apiKey);
  const session = await talentClient(server.url).login({
    body: { email: LEAD.email, password: PASSWORD },
  });
  const all = await talentClient(
    server.url,
    (session as Session).accessToken,
  ).sync({});
  const shifts = all.shifts.items.toSorted((a, b) =>
    a.callTime.localeCompare(b.callTime),
  );
  const attended = new Set(all.attendance.items.map(({ shiftId }) => shiftId));
  const doing = (job: keyof typeof JOBS) =>
    shifts.filter(({ title }) => title === JOBS[job].terms.title);
  const next = (job: keyof typeof JOBS) =>
    doing(job).find(({ id }) => !attended.has(id))!;
  const last = (job: keyof typeof JOBS) =>
    doing(job).findLast(({ id }) => attended.has(id))!;
  const atFestival = (job: keyof typeof FESTIVAL_JOBS) =>
    shifts.filter(
      ({ eventId, role }) => eventId && role === FESTIVAL_JOBS[job].terms.role,
    );
  const thatIs = (
    { items }: { items: { id: string; status: string }[] },
    wanted: string,
  ) => items.find(({ status }) => status === wanted)!.id;
  const labelled = (wanted: string) =>
    all.documents.items.find(({ label }) => label === wanted)!.id;

  // These two start within the hour, whatever the hour is.
  await agency.cancelShift({
    params: next('privateView'),
    body: { reason: 'The gallery has put the evening off.' },
  });
  await agency.cancelShift({ params: next('setUp') });
  if (longNames) {
    await lengthenNames();
  }

  const [uniformForm, reportForm] = last('banquet').formIds;
  const ids = {
    dueShift: next('awards').id,
    laterShift: next('darts').id,
    openShift: next('derig').id,
    cancelledShift: next('privateView').id,
    workedShift: last('banquet').id,
    flaggedShift: last('conference').id,
    queriedShift: last('tasting').id,
    unfinishedShift: last('concert').id,
    festivalShift: atFestival('bars')[0].id,
    offeredShift: atFestival('bars')[1].id,
    waitingShift: atFestival('guests')[2].id,
    licensedShift: atFestival('firstAid')[1].id,
    changedShift: all.applications.items.findLast(
      ({ agreedTerms, shiftId }) => agreedTerms && !attended.has(shiftId),
    )!.shiftId,
    correctedShift: all.timesheets.items.find(
      ({ decidedBy }) => decidedBy === 'agency',
    )!.shiftId,
    mileageExpense: all.expenses.items.find(({ distance }) => distance)!.id,
    uniformForm,
    reportForm,
    submittedExpense: thatIs(all.expenses, 'submitted'),
    rejectedExpense: thatIs(all.expenses, 'rejected'),
    rejectedDocument: thatIs(all.documents, 'rejected'),
    pendingDocument: thatIs(all.documents, 'pending'),
    expiringDocument: labelled('Food Hygiene Level 2'),
    expiredDocument: labelled('Emergency First Aid'),
    paidPayment: thatIs(all.payments, 'paid'),
    pendingPayment: thatIs(all.payments, 'pending'),
    nothing: '00000000-0000-4000-8000-000000000000',
  };
  return { agency, ids, now: toMs(next('awards').callTime) - 25 * MINUTE_MS };
}

export type Sample = Awaited<ReturnType<typeof prepareSample>>;
