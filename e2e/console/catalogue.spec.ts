import { expectAccessible } from '../support/looks';
import { test, TOURS } from './support/catalogue';

for (const [name, tour] of TOURS) {
  test(`axe finds nothing on the ${name} tour`, ({ page, walk }) =>
    walk(tour, () => expectAccessible(page)));
}
