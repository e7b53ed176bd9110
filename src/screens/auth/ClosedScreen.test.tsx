import { endpoints } from '@callmark/contract';
import { expectText, openScreen } from '../../../test/screens/open-screen';
import { addExpenseOffline } from '../../../test/screens/unsent-work';

it('lists what a closed account never sent, saves a copy, and keeps it on the phone', async () => {
  const { phone, server, press, setOnline } = await openScreen({
    earlier: addExpenseOffline,
  });
  server.refuse(endpoints.sync, 'unauthenticated');
  server.refuse(endpoints.uploadMedia, 'unauthenticated');
  server.refuse(endpoints.refresh, 'account_closed');
  await setOnline(true);
  expectText(
    /^Northlight Events has closed your account/,
    '1 item was not sent',
    /^Expense · £/,
  );

  await press('Save a copy');
  expectText('Your copy has been saved.');
  expect(phone.savedFiles).toMatchObject([{ mimeType: 'text/html' }]);
  await press('Done');
  expectText('Welcome to Callmark');
  expect(phone.keptFiles.size).toBe(1);
});
