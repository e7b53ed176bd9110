import { ALL_ENDPOINTS } from '@callmark/contract';
import { expect, it } from 'vitest';
import { expenses } from '../features/expenses/tables';
import { rightsOf } from './caller';
import { inScope } from './db/scope';

const agency = { id: 'agency' };

it.each([
  ['talent', 'talent'],
  ['api_key', 'agency'],
])('lets a %s caller use the %s endpoints and no others', (kind, access) => {
  const { allows } = rightsOf({ kind, agency });
  const guarded = ALL_ENDPOINTS.filter(each => each.access !== 'public');
  expect(guarded.filter(each => allows(each.permission))).toEqual(
    guarded.filter(each => each.access === access),
  );
});

it('gives no scope to a caller of an unknown kind', () => {
  expect(() => inScope(expenses, { agency })).toThrow();
});
