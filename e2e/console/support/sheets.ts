import type { Page } from '@playwright/test';

/** Chooses a file on an import page. */
export function chooseSheet(
  page: Page,
  name: string,
  content: Buffer | string[],
) {
  return page.locator('input[type=file]').setInputFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Array.isArray(content)
      ? Buffer.from(content.join('\r\n'))
      : content,
  });
}
