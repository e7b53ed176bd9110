import { expect } from 'vitest';
import { pdf } from '../files';
import { eventually } from '../mail';
import { it } from './site';
import { inviteSeveral, startSmtp } from './smtp';
import { beginUpload, download, LAST_TABLES, prepareWrites } from './writes';

it('keeps what it acknowledged, leaves nothing half done, and takes each replay once', async ({
  site,
  agency,
  talent,
}) => {
  const writes = await prepareWrites(agency, talent);
  // An agency stores two files or clockings at once, so these must not take its turns.
  const neighbour = await (await site.addAgency()).addTalent();
  const acknowledged = [];
  const uploaders = Array.from({ length: 3 }, async () => {
    for (let size = 100_000; ; size++) {
      acknowledged.push(await neighbour.upload(pdf(size)));
    }
  });
  const cutShort = [Promise.allSettled(uploaders)];
  beginUpload(talent);
  await eventually(() => acknowledged.length >= 10);

  await site.holdingWrites(LAST_TABLES, async () => {
    cutShort.push(Promise.allSettled(writes.send()));
    await site.untilHeld(2 + 4);
    await site.server.end('SIGKILL');
  });
  await Promise.all(cutShort);
  await site.restart();

  for (const { key, size } of acknowledged) {
    expect((await download(neighbour, key))?.equals(pdf(size))).toBe(true);
  }
  expect(await writes.stored()).toMatchObject({
    filled: 0,
    told: [],
    paid: [],
  });
  await Promise.all([...writes.send(), ...writes.send()]);
  const whole = {
    arrivals: [writes.arrival],
    filled: 1,
    told: ['booked'],
    paid: [['89.50']],
  };
  await site.restart();
  expect(await writes.stored()).toEqual(whole);
  await Promise.all(writes.send());
  expect(await writes.stored()).toEqual(whole);
});

it('sends the mail that a killed process held for two minutes, and leaves a fresher one', async ({
  site,
  agency,
}) => {
  const smtp = await startSmtp();
  smtp.stalled = true;
  await site.restart(smtp.settings);
  const [abandoned] = await inviteSeveral(agency, 2);
  await eventually(() => smtp.unanswered.length === 2);
  await site.server.end('SIGKILL');
  await site.rows(`
    update graphile_worker._private_jobs
    set locked_at = now() - interval '2 minutes', locked_by = 'an earlier process'
    where starts_with(key, '${abandoned.id}')`);

  smtp.stalled = false;
  await site.restart(smtp.settings);

  const unsent = `select from graphile_worker.jobs where task_identifier = 'mail_code'`;
  await eventually(async () => (await site.rows(unsent)).length < 2);
  expect(smtp.accepted).toEqual([abandoned.email]);
});
