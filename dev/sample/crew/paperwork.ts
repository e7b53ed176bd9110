import { drawCertificate } from '../../pictures/papers';
import { inDays, uploadDrawing } from '../actors';
import { asIfOn } from '../backdate';
import { addExpense, EXPENSES } from '../expenses';
import { qualificationId, type SampleQualification } from '../qualifications';
import { type Office, phoneOf } from './office';
import { inTurn } from './profiles';

// Each entry begins with its owner's place in the crew.

const DOCUMENTS: [number, string, SampleQualification, daysLeft: number][] = [
  [97, 'SIA door supervisor licence', 'security', 1090],
  [6, 'Emergency First Aid at Work', 'firstAid', 1080],
  [98, 'Food Hygiene Level 2', 'foodHygiene', 1095],
  [56, 'Student visa share code', 'rightToWork', 400],
];

const PURCHASES: [number, keyof typeof EXPENSES, amount: string][] = [
  [0, 'cab', '23.60'],
  [3, 'parking', '16.00'],
  [9, 'train', '11.80'],
  [15, 'supper', '8.45'],
];

const TIME_OFF: [number, from: number, to: number, reason: string][] = [
  [2, 16, 20, 'Exams'],
  [19, 24, 37, 'Visiting family'],
  [33, 15, 15, 'Driving test'],
];

const LEAVER = 101;

/** What the crew have sent the office, and it has yet to answer. */
export function addPaperwork(office: Office): Promise<unknown> {
  const { booker, payroll, crew, context } = office;

  async function sendDocument([
    place,
    label,
    proves,
    daysLeft,
  ]: (typeof DOCUMENTS)[number]): Promise<void> {
    const { id, firstName, lastName } = inTurn(crew, place);
    const phone = await phoneOf(office, id);
    const holder = `${firstName} ${lastName}`;
    await phone.createDocument({
      body: {
        type: proves === 'rightToWork' ? 'right_to_work' : 'certification',
        label,
        expiresOn: inDays(daysLeft),
        qualificationId: await qualificationId(booker, proves),
        fileKey: await uploadDrawing(
          phone,
          drawCertificate({ title: label, holder }),
        ),
      },
    });
  }

  return asIfOn(context.db, inDays(-1), () =>
    Promise.all([
      ...DOCUMENTS.map(sendDocument),
      ...PURCHASES.map(async ([place, what, amount]) => {
        const lead = await phoneOf(office, inTurn(crew, place).id);
        const { seller } = EXPENSES[what];
        const purchase = { ...EXPENSES[what], amount, note: seller };
        await addExpense({ agency: payroll, lead }, purchase, inDays(-2));
      }),
      ...TIME_OFF.map(async ([place, from, to, reason]) => {
        const phone = await phoneOf(office, inTurn(crew, place).id);
        await phone.requestTimeOff({
          body: { startDate: inDays(from), endDate: inDays(to), reason },
        });
      }),
      phoneOf(office, inTurn(crew, LEAVER).id).then(phone =>
        phone.requestDeletion({}),
      ),
    ]),
  );
}
