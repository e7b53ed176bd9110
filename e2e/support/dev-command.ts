import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { readDevSettings } from '../../dev/server/dev-settings';
import { unique } from '../../server/test/actors';
import { dropDatabase } from '../../server/test/database';
import { expect, test as base } from './fixtures';

/** For journeys on what `npm run dev` starts, sample data included. Each test starts its own. */
export const test = base.extend({
  baseURL: async ({}, provide) => {
    const env = {
      ...process.env,
      // Below the range from which the system hands out ports.
      PORT: String(randomInt(20_000, 32_000)),
      DEV_DATABASE: `callmark_test_${unique()}`,
    };
    const command = spawn(
      process.execPath,
      ['--import', 'tsx', 'dev/server/main.ts'],
      {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    const exit = once(command, 'exit');

    for await (const line of createInterface(command.stdout)) {
      const address = /http:\S+/.exec(line);
      if (address && !command.killed) {
        await provide(address[0]);
        command.kill('SIGINT');
      }
    }

    const [code] = await exit;
    await dropDatabase(env.DEV_DATABASE);
    await rm(readDevSettings(env).folder, { recursive: true, force: true });
    expect(code, 'the exit code').toBe(0);
  },
});
