// The steps from which the tours' scenes are put together.

export const inTurn =
  (...steps) =>
  async stage => {
    for (const step of steps) {
      await step(stage);
    }
  };

export const visit =
  (address: string) =>
  ({ page }) =>
    page.goto(address);

/** Clicks the first control whose name holds one of a feature's texts. */
export const press =
  (texts, key: string, role = 'button') =>
  ({ page, language }) =>
    page
      .getByRole(role, { name: texts.in(language)(key) })
      .first()
      .click();

export const clickFirst =
  (selector: string) =>
  ({ page }) =>
    page.locator(selector).first().click();

export const dialog = ({ page }) => page.getByRole('dialog').last().waitFor();

export const escape = ({ page }) => page.keyboard.press('Escape');

export const close = inTurn(escape, ({ page }) =>
  page.getByRole('dialog').waitFor({ state: 'hidden' }),
);

export const openFirstRow = inTurn(clickFirst('tbody tr[data-index]'), dialog);

export const fromMenu = (texts, key: string) =>
  inTurn(
    close,
    press(texts, 'common.more'),
    press(texts, key, 'menuitem'),
    dialog,
  );
