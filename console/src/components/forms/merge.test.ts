import { expect, it } from 'vitest';
import { compareEdits } from './merge';

it("adopts a colleague's change unless the reader typed something else there", () => {
  const base = {
    name: 'Hall',
    radius: 100,
    roles: ['Bar'],
    note: '',
    rate: '1',
  };
  const mine = { ...base, name: 'Great Hall', note: 'Gate B', rate: '2' };
  const theirs = {
    ...base,
    name: 'East Hall',
    roles: ['Bar', 'Door'],
    rate: '2',
  };

  expect(compareEdits(base, mine, theirs)).toEqual({
    adopted: ['roles'],
    conflicts: ['name'],
  });
});
