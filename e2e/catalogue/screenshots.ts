import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pictures, saveForReadme, saveSideBySide } from '../support/looks';
import { test } from './fixtures';
import { TOURS } from './tours';

const { SIZE, THEME, LOCALE, TEXT, NAMES } = process.env;
const variant = [SIZE, THEME, LOCALE, TEXT, NAMES].filter(Boolean).join('-');
const [width, height] = (SIZE ?? '390x844').split('x').map(Number);
const themes = THEME ? [THEME] : ['dark', 'light'];
const folder = `build/screenshots/${variant || 'default'}`;

const IN_README = ['shifts', 'open', 'check-in', 'pay', 'expenses'];
/** Maps and photos are drawn after the screen that holds them. */
const DRAW_WAIT_MS = 500;
/** What overflows gets a second picture, on a phone tall enough for it. */
const MAX_HEIGHT = 3000;
const END_PADDING = 32;
const ACROSS = 6;
const PER_SHEET = 2 * ACROSS;

test.use({
  viewport: { width, height },
  locale: LOCALE ?? 'en-GB',
  world: { largeText: TEXT === 'large' },
  longNames: NAMES === 'long',
});

/** How much of what is in front lies outside its scrolling box. */
function hiddenHeight(page: Page) {
  return page.evaluate(() =>
    Math.max(
      ...[0.3, 0.6].map(share => {
        let box = document.elementFromPoint(
          innerWidth / 2,
          innerHeight * share,
        );
        while (box && getComputedStyle(box).overflowY !== 'auto') {
          box = box.parentElement;
        }
        return box ? box.scrollHeight - box.clientHeight : 0;
      }),
    ),
  );
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(name, async ({ page, walk }) => {
    const taken: Buffer[] = [];
    await rm(`${folder}/${name}`, { recursive: true, force: true });
    await mkdir(`${folder}/${name}`, { recursive: true });

    async function take(scene: string, wanted: string[]) {
      const shots = await pictures(page, wanted);
      for (const [index, theme] of wanted.entries()) {
        await writeFile(
          `${folder}/${name}/${scene}.${theme}.png`,
          shots[index],
        );
      }
      return shots;
    }

    await walk(tour, async scene => {
      await page.waitForTimeout(DRAW_WAIT_MS);
      const shots = await take(scene, themes);
      taken.push(...shots);
      if (!variant && IN_README.includes(scene)) {
        await saveForReadme(scene, shots[0]);
      }
      const hidden = await hiddenHeight(page);
      if (hidden > END_PADDING) {
        await page.setViewportSize({
          width,
          height: Math.min(height + hidden + 2 * END_PADDING, MAX_HEIGHT),
        });
        await take(`${scene}.whole`, themes.slice(-1));
        await page.setViewportSize({ width, height });
      }
    });

    for (let sheet = 1; taken.length > 0; sheet++) {
      const count = taken.length === PER_SHEET + 1 ? ACROSS : PER_SHEET;
      await saveSideBySide(
        `${folder}/${name}/_sheet-${sheet}.png`,
        taken.splice(0, count),
        ACROSS,
      );
    }
  });
}
