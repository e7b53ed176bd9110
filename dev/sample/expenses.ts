import type { Day, Expense, Review } from '@callmark/contract';
import { drawOdometer, drawReceipt } from '../pictures/papers';
import { type Actors, uploadDrawing } from './actors';

interface Purchase extends Pick<Expense, 'category' | 'amount' | 'note'> {
  seller: string;
  item: string;
  shiftId?: string;
}

export type Verdict = Pick<Review, 'status'> & Partial<Review>;

export const EXPENSES = {
  cab: {
    category: 'travel',
    amount: '18.40',
    seller: 'Lantern Cabs',
    item: 'EC2 to N16',
    note: 'Cab home after the last train',
  },
  parking: {
    category: 'parking',
    amount: '20.00',
    seller: 'Dockside Parking',
    item: 'All day',
    note: 'Early call, before the first DLR',
  },
  supper: {
    category: 'meals',
    amount: '9.75',
    seller: 'Wapping Noodles',
    item: 'Ramen',
    note: 'Supper on my break',
  },
  train: {
    category: 'travel',
    amount: '14.20',
    seller: 'City Rail',
    item: 'Day return',
    note: 'Train to the training day',
  },
} satisfies Record<string, Purchase>;

export async function addExpense(
  { agency, lead }: Pick<Actors, 'agency' | 'lead'>,
  purchase: Purchase,
  date: Day,
  verdict?: Verdict,
): Promise<void> {
  const receiptKey = await uploadDrawing(
    lead,
    drawReceipt({ ...purchase, date }),
  );
  const params = await lead.createExpense({
    body: { ...purchase, date, receiptKey },
  });
  if (verdict) {
    await agency.reviewExpense({ params, body: verdict });
  }
}

export async function addApprovedMileage(
  { agency, lead }: Actors,
  shiftId: string,
  date: Day,
): Promise<void> {
  const distance = '23.4';
  const params = await lead.createExpense({
    body: {
      shiftId,
      date,
      distance,
      category: 'travel',
      note: 'Home to ExCeL and back',
      receiptKey: await uploadDrawing(lead, drawOdometer(distance)),
    },
  });
  await agency.reviewExpense({ params, body: { status: 'approved' } });
}
