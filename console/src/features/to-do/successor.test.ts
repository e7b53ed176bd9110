import { expect, it } from 'vitest';
import { successorOf } from './successor';

const rows = ids => [...ids].map(id => ({ id }));

it.for([
  ['abc', 'ac', 'c'],
  ['abc', 'xyac', 'c'],
  ['abcd', 'ad', 'd'],
  ['cab', 'cax', 'a'],
  ['b', '', undefined],
  ['ac', 'ac', undefined],
])('goes on from b, as %s becomes %s, to %s', ([before, after, next]) => {
  expect(successorOf('b', rows(before), rows(after))?.id).toBe(next);
});
