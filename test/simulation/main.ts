import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { type Result, simulate } from './simulate';

const count = z.coerce.number().int().min(1);
const optionsSchema = z.object({
  schedules: count.default(20_000),
  /** The first seed. */
  seed: count.default(1),
  processes: count.default(Math.min(4, availableParallelism())),
});

async function runShare(seeds: number[], onResult: (result: Result) => void) {
  // The libraries' development checks cost time, and a release has none.
  const env = { ...process.env, NODE_ENV: 'production' };
  // Most objects live for a whole schedule, and a small nursery would copy them many times.
  const execArgv = [...process.execArgv, '--max-semi-space-size=64'];
  const worker = fork(process.argv[1]!, ['worker'], { env, execArgv }).on(
    'message',
    onResult,
  );
  worker.send(seeds);
  await once(worker, 'close');
}

async function main() {
  const text = { type: 'string' } as const;
  const { schedules, seed, processes } = optionsSchema.parse(
    parseArgs({ options: { schedules: text, seed: text, processes: text } })
      .values,
  );
  const seeds = Array.from({ length: schedules }, (_, index) => seed + index);
  const totals = { passed: 0, failed: 0 };
  const counts: Record<string, number> = {};

  function note({ failure, ...result }: Result) {
    totals[failure ? 'failed' : 'passed'] += 1;
    for (const [name, times] of Object.entries(result.counts)) {
      counts[name] = (counts[name] ?? 0) + times;
    }
    if (failure) {
      const story = schedules === 1 ? failure.story : [];
      console.log(
        [...story, `Seed ${result.seed}: ${failure.reason}`].join('\n'),
      );
    }
    if ((totals.passed + totals.failed) % 500 === 0) {
      console.log(`${totals.passed + totals.failed} of ${schedules}`);
    }
  }

  await Promise.all(
    Array.from({ length: Math.min(processes, schedules) }, (_, share) =>
      runShare(
        seeds.filter((_seed, index) => index % processes === share),
        note,
      ),
    ),
  );
  console.log({ ...totals, ...counts, seconds: Math.round(process.uptime()) });
  if (totals.passed < schedules) {
    console.log('Replay one with: npm run simulate -- --schedules 1 --seed N');
    process.exitCode = 1;
  }
}

async function work() {
  const [seeds] = await once(process, 'message');
  await simulate(seeds, result => process.send?.(result));
  process.disconnect();
}

void (process.argv[2] === 'worker' ? work() : main());
