import { linking } from './catalogue/app-source';
import { test } from './catalogue/fixtures';
import { TOURS } from './catalogue/tours';
import { expect } from './support/fixtures';
import { expectAccessible } from './support/looks';

test('the catalogue leads to every route that has a link', () => {
  const { Home, ...stack } = linking.config.screens;
  const routes = Object.keys({ Home, ...Home.screens, ...stack });
  const visited = Object.values(TOURS)
    .flatMap(({ scenes }) => Object.values(scenes).flat())
    .flatMap(({ route }) => route ?? []);

  // Home only holds the tabs.
  expect([...visited, 'Home']).toEqual(expect.arrayContaining(routes));
});

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing on the ${name} tour`, ({ page, walk }) =>
    walk(tour, () => expectAccessible(page)));
}
