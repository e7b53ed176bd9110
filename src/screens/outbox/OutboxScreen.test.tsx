import { endpoints } from '@callmark/contract';
import { screen } from '@testing-library/react-native';
import { bookedOn, button } from '../../../test/screens/bookings';
import { aForm, anExpense, aShift } from '../../../test/screens/records';
import { pass, renderApp } from '../../../test/screens/render-app';

const keep = ({ device }, phone) => device.files.keep(phone.temporaryFile());

async function addExpenseOffline(services, phone) {
  phone.setOnline(false);
  await services.outbox.addExpense({
    category: 'travel',
    amount: '12.50',
    date: '2027-06-13',
    receipt: await keep(services, phone),
  });
}

/** Opens the app online, with an expense that was saved offline. */
async function withExpense(arrange) {
  const app = await renderApp({ arrange, earlier: addExpenseOffline });
  app.phone.online = true;
  await app.relaunch();
  await pass(15_000);
  await app.user.press(button('1 needs attention'));
  return app;
}

it('lists all five kinds, and why they wait', async () => {
  const form = aForm();
  const shift = aShift({ formIds: [form.id] });
  const shiftId = shift.id;
  const { user } = await renderApp({
    lists: { ...bookedOn(shift), forms: [form] },
    async earlier(services, phone) {
      const { outbox, sync } = services;
      await sync.refresh();
      await addExpenseOffline(services, phone);
      await outbox.addDocument({
        type: 'id',
        label: 'Passport',
        file: await keep(services, phone),
      });
      await outbox.submitForm({ formId: form.id, shiftId, answers: {} });
      await outbox.checkIn({
        shiftId,
        fix: null,
        photo: await keep(services, phone),
      });
      await outbox.checkOut({ shiftId, fix: null, photo: null });
    },
  });
  await user.press(button('5 to sync'));
  for (const name of [
    'Check-in · Gallery opening',
    'Check-out · Gallery opening',
    'Form · End of shift report',
    'Expense · £12.50',
    'Document · Passport',
  ]) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('Waiting to sync')).toHaveLength(5);
  expect(screen.getAllByText(/when you are back online/)).toHaveLength(5);
});

it('sends a failed upload again on a tap', async () => {
  const { user, server } = await withExpense(world =>
    world.server.refuse(endpoints.createExpense, 'internal'),
  );
  server.answer(endpoints.createExpense, ({ id }) => anExpense({ id }));
  await user.press(button('Upload failed — tap to retry'));
  await pass(500);
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

describe('a refused expense', () => {
  const refuse = ({ server }) =>
    server.refuse(endpoints.createExpense, 'invalid', {
      faults: { date: 'date_in_future' },
    });

  it('says why, and leads to its form', async () => {
    const { user } = await withExpense(refuse);
    expect(
      screen.getByText(/The date cannot be in the future/),
    ).toBeOnTheScreen();
    await user.press(button('Fix and resend'));
    expect(screen.getByDisplayValue('12.50')).toBeOnTheScreen();
  });

  it('is deleted, with its receipt, only after a question', async () => {
    const { user, phone } = await withExpense(refuse);
    await user.press(button('Dismiss'));
    expect(phone.keptFiles.size).toBe(1);
    await user.press(button('Delete'));
    await pass(500);
    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
    expect(phone.keptFiles.size).toBe(0);
  });
});
