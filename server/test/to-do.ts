import { addDays, dayOf, endpoints } from '@callmark/contract';
import { inMinutes, type TestAgency, type TestTalent } from './actors';
import { editShift, hoursAhead } from './bookings';
import { byId, queryHours } from './paperwork';
import { addQualification } from './staffing';

export const addDocument = async (talent: TestTalent, fields = {}) =>
  talent.call(endpoints.createDocument, {
    body: {
      type: 'certification',
      label: 'SIA licence',
      fileKey: (await talent.upload()).key,
      ...fields,
    },
  });

export const dropOut = (talent: TestTalent, booking: { id: string }) =>
  talent.call(endpoints.releaseBooking, {
    ...byId(booking),
    body: { reason: 'My train is cancelled' },
  });

/** Leaves the agency one thing of each kind to do, each about a different person. */
export async function addOneOfEachToDo(
  agency: TestAgency,
  named = (name: string) => name,
) {
  const person = (firstName: string, lastName: string) =>
    agency.addTalent({
      firstName,
      lastName: named(lastName),
      phone: '07700 900123',
    });
  const book = (talent: TestTalent, hours: number) =>
    agency.addBooking(talent, {
      ...hoursAhead(hours),
      title: named('Gallery opening'),
      spots: 1,
    });
  const day = addDays(dayOf(inMinutes(0), agency.timezone), 30);

  const amir = await person('Amir', 'Haddad');
  await dropOut(amir, (await book(amir, 3)).application);

  const bea = await person('Bea', 'Lindqvist');
  const licence = await addQualification(agency, { name: 'SIA licence' });
  await editShift(agency, (await book(bea, 100)).shift, {
    qualificationIds: [licence.id],
  });

  const unfilled = await agency.addShift({
    ...hoursAhead(30),
    title: named('Harbour Festival'),
    role: 'Steward',
    spots: 2,
  });
  const cleo = await person('Cleo', 'Marsh');
  await cleo.apply(unfilled);

  const dev = await person('Dev', 'Patel');
  await queryHours(dev, (await book(dev, -60)).shift, {
    note: 'My phone died at the gate',
  });

  const eva = await person('Eva', 'Novak');
  const { shift: worked } = await book(eva, -60);
  await eva.checkIn(worked, { at: worked.callTime, lat: 51.5045 });
  await eva.checkOut(worked, { at: worked.endTime });

  const finn = await person('Finn', 'Doyle');
  const expense = await finn.addExpense({ note: 'Last train home' });

  const gus = await person('Gus', 'Oyelaran');
  await addDocument(gus);

  const hana = await person('Hana', 'Sato');
  await hana.call(endpoints.requestTimeOff, {
    body: { startDate: day, endDate: addDays(day, 2), reason: 'A wedding' },
  });

  const ivo = await person('Ivo', 'Petrov');
  await ivo.call(endpoints.requestDeletion);

  const people = { amir, bea, cleo, dev, eva, finn, gus, hana, ivo };
  return { ...people, unfilled, licence, expense };
}
