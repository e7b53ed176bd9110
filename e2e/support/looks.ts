import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

const MAX_FRAMES = 12;
const STANDARDS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
  'best-practice',
];

/** A picture of the page once it has stopped moving, or has gone on too long, as a spinner does. */
async function stillPicture(page: Page) {
  let last = await page.screenshot({ animations: 'disabled' });
  for (let frame = 1; frame < MAX_FRAMES; frame++) {
    const next = await page.screenshot({ animations: 'disabled' });
    if (next.equals(last)) {
      break;
    }
    last = next;
  }
  return last;
}

async function inEachTheme<Seen>(
  page: Page,
  look: (picture: Buffer, theme: string) => Seen,
  themes = ['dark', 'light'],
) {
  const seen = [];
  for (const colorScheme of themes.toReversed()) {
    await page.emulateMedia({ colorScheme });
    seen.unshift(await look(await stillPicture(page), colorScheme));
  }
  return seen;
}

/** A PNG of the screen in each theme: dark, then light, unless others are named. */
export function pictures(page: Page, themes?: string[]) {
  return inEachTheme(page, picture => picture, themes);
}

export function saveForReadme(name: string, shot: Buffer) {
  return sharp(shot)
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}

export async function saveSideBySide(
  path: string,
  shots: Buffer[],
  across = 4,
) {
  await mkdir(dirname(path), { recursive: true });
  const join = {
    across: Math.min(shots.length, across),
    shim: 16,
    background: '#808080',
  };
  await sharp(shots, { join }).toFile(path);
}

/** axe finds nothing on the screen, in either theme. */
export async function expectAccessible(page: Page) {
  const found = await inEachTheme(page, async (_, theme) => {
    // Legacy mode opens no second page. The themes differ only in colour.
    const axe = new AxeBuilder({ page })
      .setLegacyMode()
      .exclude('.system')
      .options({ resultTypes: ['violations'] });
    const { violations } = await (
      theme === 'dark'
        ? axe.withTags(STANDARDS)
        : axe.withRules('color-contrast')
    ).analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${theme}, ${id}: ${html}\n${failureSummary}`,
      ),
    );
  });
  expect.soft(found.flat(), 'what axe found').toEqual([]);
}
