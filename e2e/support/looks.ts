import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

const MOST_FRAMES = 12;

/** A picture of the page once it has stopped moving, or has gone on too long, as a spinner does. */
async function stillPicture(page: Page) {
  let last = await page.screenshot({ animations: 'disabled' });
  for (let frame = 1; frame < MOST_FRAMES; frame++) {
    const next = await page.screenshot({ animations: 'disabled' });
    if (next.equals(last)) {
      break;
    }
    last = next;
  }
  return last;
}

async function inBothThemes<Seen>(
  page: Page,
  look: (picture: Buffer, theme: string) => Seen,
) {
  const seen = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    seen.unshift(await look(await stillPicture(page), colorScheme));
  }
  return seen;
}

/** Two PNGs of the screen: dark, then light. */
export function pictures(page: Page) {
  return inBothThemes(page, picture => picture);
}

export async function saveSideBySide(path: string, shots: Buffer[]) {
  await mkdir(dirname(path), { recursive: true });
  const join = {
    across: Math.min(shots.length, 4),
    shim: 16,
    background: '#808080',
  };
  await sharp(shots, { join }).toFile(path);
}

/** axe finds nothing on the screen, in either theme. */
export async function expectAccessible(page: Page) {
  const found = await inBothThemes(page, async (_, theme) => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .exclude('.system')
      .analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${theme}, ${id}: ${html}\n${failureSummary}`,
      ),
    );
  });
  expect(found.flat(), 'what axe found').toEqual([]);
}
