import type { Services } from '../../src/services/services';
import type { MemoryPhone } from '../memory-device';

/** For `renderApp`'s `earlier`: leaves the phone offline, with one expense waiting. */
export async function addExpenseOffline(
  { outbox, device }: Services,
  phone: MemoryPhone,
) {
  phone.setOnline(false);
  await outbox.addExpense({
    category: 'travel',
    amount: '12.50',
    date: '2027-06-13',
    receipt: await device.files.keep(phone.temporaryFile()),
  });
}
