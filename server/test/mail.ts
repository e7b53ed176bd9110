import { sql } from 'drizzle-orm';
import { test, vi } from 'vitest';
import type { Mail } from '../src/platform/mailer';
import type { TestAgency, TestTalent } from './actors';
import { startTestServer, type TestServer } from './harness';

export const eventually = <Value>(check: () => Value | Promise<Value>) =>
  vi.waitUntil(check, { timeout: 30_000, interval: 20 });

export const codeIn = (mail?: { text?: string }) =>
  /^[A-Z2-9]{8}$/m.exec(mail?.text ?? '')?.[0] ?? '';

export async function waitingJobs({ context }: TestServer) {
  const { rows } = await context.db.execute<{
    task: string;
    due: boolean;
    delayS: number;
    error: string | null;
  }>(sql`
    select task_identifier as task, run_at <= now() as due, last_error as error,
      extract(epoch from run_at - created_at)::int as "delayS"
    from graphile_worker.jobs where key is not null`);
  return rows;
}

/** Resolves once every job that is due has run. */
export const jobsDone = (server: TestServer) =>
  eventually(async () => (await waitingJobs(server)).every(job => !job.due));

/** Runs the jobs that are waiting for a later time. */
export async function runDelayedJobs(server: TestServer) {
  await server.context.db.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
  await server.context.db.execute(sql`notify "jobs:insert"`);
  await jobsDone(server);
}

async function startMailingServer() {
  const sent: Mail[] = [];
  async function mailTo(email: string): Promise<Mail[]> {
    await jobsDone(server);
    return sent.filter(({ to }) => to === email);
  }
  const mailedCode = async (email: string) =>
    codeIn((await mailTo(email)).at(-1));
  const server = await startTestServer({
    mailedCode,
    mailer: {
      async send(mail) {
        sent.push(mail);
      },
    },
  });
  return { ...server, mailTo, mailedCode };
}

/** As in fixtures.ts, on a server whose mail can be read. */
export const it = test.extend<{
  server: Awaited<ReturnType<typeof startMailingServer>>;
  agency: TestAgency;
  talent: TestTalent;
}>({
  server: [
    async ({}, provide) => {
      const mailing = await startMailingServer();
      await provide(mailing);
      await mailing.close();
    },
    { scope: 'file' },
  ],
  agency: async ({ server }, provide) => provide(await server.addAgency()),
  talent: async ({ agency }, provide) => provide(await agency.addTalent()),
});
