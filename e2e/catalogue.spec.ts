import { readdir, readFile } from 'node:fs/promises';
import { test } from './catalogue/fixtures';
import { TOURS } from './catalogue/tours';
import { expect } from './support/fixtures';
import { expectAccessible } from './support/looks';

test('the catalogue leads to every route', async () => {
  const files = await readdir('src/navigation');
  const sources = await Promise.all(
    files.map(file => readFile(`src/navigation/${file}`, 'utf8')),
  );
  const routes = sources.join().match(/(?<=\.Screen\s+name=")\w+/g);
  const visited = Object.values(TOURS)
    .flatMap(({ scenes }) => Object.values(scenes).flat())
    .flatMap(({ route }) => route ?? []);

  // Home only holds the tabs.
  expect(new Set([...visited, 'Home'])).toEqual(new Set(routes));
});

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing on the ${name} tour`, ({ page, walk }) =>
    walk(tour, () => expectAccessible(page)));
}
