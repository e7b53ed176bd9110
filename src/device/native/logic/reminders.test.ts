import { expect, it } from 'vitest';
import {
  createTapFilter,
  literalText,
  replaceable,
  schedulable,
  slotOf,
} from './reminders';

it('keeps the thirty soonest reminders that are still to come', () => {
  const minutes = Array.from({ length: 80 }, (_, index) => 70 - index);
  const kept = schedulable(
    minutes.map(minute => ({ minute, at: minute * 60_000 })),
    0,
  );
  expect(kept.map(({ minute }) => minute)).toEqual(
    Array.from({ length: 30 }, (_, index) => index + 1),
  );
});

it("keeps a shift's title from being read as markup on Android", () => {
  expect(literalText('R&B night <VIP>', 'android')).toBe(
    'R&amp;B night &lt;VIP>',
  );
  expect(literalText('R&B night <VIP>', 'ios')).toBe('R&B night <VIP>');
});

it('takes a tap once, across launches and later taps', async () => {
  const items = new Map();
  const storage = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  const first = createTapFilter(storage);
  expect(await Promise.all(['a', 'a', 'b'].map(first))).toEqual([
    true,
    false,
    true,
  ]);
  expect(await createTapFilter(storage)('a')).toBe(false);
});

it('leaves a reminder that is overdue to go off', () => {
  const pending = [
    { id: 'overdue', data: { at: 40_000 } },
    { id: 'later', data: { at: '90000' } },
    { id: 'from an earlier release', data: {} },
  ];
  expect(replaceable(pending, 60_000)).toEqual([
    'later',
    'from an earlier release',
  ]);
});

it("takes an earlier release's notifications for the first agency's", () => {
  expect([{}, { data: {} }, { data: { slot: 'second' } }].map(slotOf)).toEqual([
    'first',
    'first',
    'second',
  ]);
});
