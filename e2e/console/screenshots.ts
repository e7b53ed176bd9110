import { mkdir, rm, writeFile } from 'node:fs/promises';
import { clockOf } from '@callmark/contract';
import { AGENCY } from '../../dev/sample/people';
import { pictures, saveForReadme, saveSideBySide } from '../support/looks';
import { test, TOURS } from './support/catalogue';

const { SIZE, THEME, LOCALE, NAMES, SCENE = '' } = process.env;
const variant = [SIZE, THEME, LOCALE, NAMES].filter(Boolean).join('-');
const folder = `build/screenshots/console/${variant || 'default'}`;

const THEMES_BY_SIZE = SIZE
  ? { [SIZE]: ['dark', 'light'] }
  : {
      '1440x900': ['dark', 'light'],
      '1024x768': ['light'],
      '390x844': ['dark'],
    };

const IN_README = {
  'busy-week/coming-week.1440.dark': 'console-schedule',
  'live/today.1440.dark': 'console-live',
};

// The sample's crew are at work now, by the database's clock, so the agency moves to where it is afternoon.
AGENCY.timezone = Intl.supportedValuesOf('timeZone').find(zone =>
  /^1[45]/.test(clockOf(Date.now(), zone)),
)!;

test.use({
  locale: LOCALE ?? 'en-GB',
  timezoneId: AGENCY.timezone,
  longNames: NAMES === 'long',
});

for (const [name, tour] of TOURS) {
  test(name, async ({ page, walk }) => {
    if (!SCENE) {
      await rm(`${folder}/${name}`, { recursive: true, force: true });
    }
    await mkdir(`${folder}/${name}`, { recursive: true });

    await walk(tour, async scene => {
      if (!new RegExp(SCENE).test(scene)) {
        return;
      }
      const viewport = page.viewportSize();
      const taken: Buffer[] = [];
      for (const [size, usual] of Object.entries(THEMES_BY_SIZE)) {
        const [width, height] = size.split('x').map(Number);
        const themes = THEME ? [THEME] : usual;
        await page.setViewportSize({ width, height });
        for (const [index, shot] of (await pictures(page, themes)).entries()) {
          const picture = `${name}/${scene}.${width}.${themes[index]}`;
          await writeFile(`${folder}/${picture}.png`, shot);
          if (!variant && picture in IN_README) {
            await saveForReadme(IN_README[picture], shot);
          }
          taken.push(shot);
        }
      }
      await page.setViewportSize(viewport!);
      if (taken.length > 1) {
        await saveSideBySide(`${folder}/${name}/_${scene}.png`, taken, 2);
      }
    });
  });
}
