import { agencyEndpoints } from '@callmark/contract';
import type { Page } from '@playwright/test';
import {
  detailsOf,
  LINKED_PERSON,
  type ProviderPerson,
  UNLINKED_PERSON,
} from '../dev/sign-in/people';
import { startLocalProvider } from '../dev/sign-in/provider';
import { setSsoProvider } from '../server/src/features/sso/providers';
import { expect, test as base } from './support/fixtures';
import { expectAccessible } from './support/looks';

const test = base.extend({
  async agency({ agency, server }, provide) {
    const provider = await startLocalProvider(server.url);
    await setSsoProvider(server.context, agency.id, provider);
    await agency.call(agencyEndpoints.addTalent, {
      body: detailsOf(LINKED_PERSON),
    });
    await provide(agency);
    await provider.close();
  },
});

const openSso = (page: Page) =>
  page.getByRole('button', { name: 'single sign-on' }).click();

async function continueWith(page: Page, shortName: string) {
  await page.getByLabel('Agency short name').fill(shortName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

const chooseAtProvider = (page: Page, { lastName }: ProviderPerson) =>
  page
    .frameLocator('[title="Agency sign-in"]')
    .getByRole('button', { name: lastName })
    .click();

test.beforeEach(async ({ page, phone }) => {
  await phone.launch();
  await openSso(page);
});

test("a linked person gets in through the agency's provider, whose short name is remembered", async ({
  page,
  agency,
  phone,
}) => {
  await expectAccessible(page);
  await continueWith(page, ` ${agency.slug.toUpperCase()}`);
  await chooseAtProvider(page, LINKED_PERSON);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Priya Raman')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect.poll(async () => (await phone.world()).vault).toBeNull();
  await phone.launch();
  await openSso(page);
  await expect(page.getByLabel('Agency short name')).toHaveValue(agency.slug);
});

test('someone whom the provider knows but the agency has not invited is told so', async ({
  page,
  agency,
}) => {
  await continueWith(page, agency.slug);
  await chooseAtProvider(page, UNLINKED_PERSON);
  await expect(
    page.getByText("Your agency hasn't invited you yet"),
  ).toBeVisible();
});

test('an unknown short name is refused in words', async ({ page }) => {
  await continueWith(page, 'no-such-agency');
  await expect(page.getByRole('alert')).toHaveText(
    'No agency with that short name uses single sign-on.',
  );
});
