import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test("the API explorer calls with an agency's key, and loads nothing from outside", async ({
  page,
  server,
  agency,
}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await page.goto(`${server.url}/docs`);

  await page.getByRole('button', { name: 'Authorize', exact: true }).click();
  await page.locator('.auth-container input').first().fill(agency.token!);
  await page.getByRole('button', { name: 'Apply credentials' }).first().click();
  await page.locator('.close-modal').click();
  await page.getByText("Read the agency's settings").click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();

  await expect(page.locator('.live-responses-table')).toContainText(
    agency.slug,
  );
  expect([...origins]).toEqual([server.url]);
});
