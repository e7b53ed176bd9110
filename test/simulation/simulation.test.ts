import { expect, it } from 'vitest';
import { type Result, simulate } from './simulate';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

it('delivers all that it called saved exactly once, or shows it refused, whatever breaks', async () => {
  const results: Result[] = [];
  await simulate(SEEDS, result => results.push(result));

  expect(results.filter(result => result.failure)).toEqual([]);
  for (const name of Object.keys(results[0].counts)) {
    expect(
      results.some(({ counts }) => counts[name] > 0),
      name,
    ).toBe(true);
  }
}, 300_000);
