import { MINUTE_MS } from '@callmark/contract';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/looks';

test.use({ world: { biometry: 'face' } });

test.beforeEach(async ({ page, phone, talent }) => {
  await phone.launch('/profile');
  await phone.signIn(talent.login);
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('switch', { name: 'Face unlock' })).toBeChecked();
});

test('cancelling the prompt on a relaunch shows the password screen', async ({
  page,
  phone,
  talent,
}) => {
  await phone.launch('/profile');
  await phone.dismiss();
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  await expect(page.getByText('Maya Okafor')).toBeHidden();
  await expectAccessible(page);

  await phone.signIn(talent.login);
  await expect(page.getByText('Maya Okafor')).toBeVisible();
});

test('after three failed prompts, the password screen still unlocks with no signal', async ({
  page,
  phone,
}) => {
  const prompt = page.getByRole('button', { name: 'Unlock with your face' });
  await phone.set({ signal: 'offline' });
  await phone.launch('/profile');
  await phone.answer('Fail');
  await expect(page.getByText('Still locked')).toBeVisible();
  await expectAccessible(page);
  await prompt.click();
  await phone.answer('Fail');
  await prompt.click();
  await phone.answer('Fail');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeDisabled();

  await prompt.click();
  await phone.answer('Pass');
  await expect(page.getByText('Maya Okafor')).toBeVisible();
});

test('five minutes away locks the app, open sheets included, and keeps what was being typed', async ({
  page,
  phone,
}) => {
  const question = page.getByText('Discard your changes?');
  await page.getByRole('button', { name: 'Personal details' }).click();
  await page.getByLabel('Address').fill('12 Canal Stre');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(question).toBeVisible();

  await phone.set({ lifecycle: 'background' });
  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await phone.set({ lifecycle: 'foreground' });
  await expect(page.getByText('Callmark is locked')).toBeVisible();
  await expect(page.getByLabel('Address')).toBeHidden();
  await expect(question).toBeHidden();

  await phone.answer('Pass');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(
    '12 Canal Stre',
  );
});
