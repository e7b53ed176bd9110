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
const ACROSS = 6;
const PER_SHEET = 2 * ACROSS;

test.use({
  viewport: { width, height },
  locale: LOCALE ?? 'en-GB',
  world: { largeText: TEXT === 'large' },
  longNames: NAMES === 'long',
});

/** Scrolls what is in front to its end, if much of it lies below the fold. */
function scrollToEnd(page: Page) {
  return page.evaluate(() => {
    let box = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
    while (box && getComputedStyle(box).overflowY !== 'auto') {
      box = box.parentElement;
    }
    const long =
      box && box.scrollHeight - box.scrollTop > 1.25 * box.clientHeight;
    if (long) {
      box.scrollTop = box.scrollHeight;
    }
    return long;
  });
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
      taken.push(...shots);
      return shots[0];
    }

    await walk(tour, async scene => {
      await page.waitForTimeout(DRAW_WAIT_MS);
      const shot = await take(scene, themes);
      if (!variant && IN_README.includes(scene)) {
        await saveForReadme(scene, shot);
      }
      if (await scrollToEnd(page)) {
        await take(`${scene}.end`, themes.slice(0, 1));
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
