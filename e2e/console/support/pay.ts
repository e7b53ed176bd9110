import { readFile } from 'node:fs/promises';
import {
  addDays,
  agencyEndpoints,
  dayOf,
  instantAt,
  type NewShift,
  startOfPayWeek,
  toIso,
} from '@callmark/contract';
import type { Locator } from '@playwright/test';
import { sql } from 'drizzle-orm';
import type { TestAgency } from '../../../server/test/actors';
import type { TestServer } from '../../../server/test/harness';
import { actOutRestore } from '../../../server/test/restores';

/** So many days after last week's Monday. */
export const lastWeek = ({ timezone }: TestAgency, days = 0) =>
  addDays(startOfPayWeek([], dayOf(Date.now(), timezone)), days - 7);

/** New people who each clocked 09:00 to 17:00 at 12.00 on Monday of last week. They are stored directly, since signing each in would take minutes. */
export async function addClockedCrew(
  { context: { db } }: TestServer,
  agency: TestAgency,
  people: number,
  { flagged, ...fields }: Partial<NewShift> & { flagged?: boolean } = {},
) {
  const [callTime, endTime] = ['09:00', '17:00'].map(clock =>
    toIso(instantAt(lastWeek(agency), clock, agency.timezone)),
  );
  const shift = await agency.addShift({
    callTime,
    endTime,
    payRate: '12.00',
    spots: people,
    ...fields,
  });
  await db.execute(sql`
    with crew as (
      insert into talent (agency_id, first_name, last_name, email, status)
      select ${agency.id}, 'Crew', to_char(n, 'fm0000'), gen_random_uuid() || '@example.test', 'active'
      from generate_series(1, ${people}) n returning id, agency_id
    ), photos as (
      insert into media (key, agency_id, talent_id, mime_type, size)
      select id || '.jpg', agency_id, id, 'image/jpeg', 1000 from crew
    ), booked as (
      insert into applications (agency_id, talent_id, shift_id, status, booked_at)
      select agency_id, id, ${shift.id}, 'booked', ${callTime} from crew
    ), filled as (
      update shifts set filled = spots where id = ${shift.id}
    )
    insert into attendance (agency_id, talent_id, shift_id, check_in_at, check_in_received_at, check_in_photo_key,
      check_out_at, check_out_received_at, hours, flag_reasons)
    select agency_id, id, ${shift.id}, ${callTime}, ${callTime}, id || '.jpg',
      ${endTime}, ${endTime}, 8, ${flagged ? '{no_position}' : '{}'} from crew`);
  return shift;
}

/** Clicks, and gives the file that the browser then saves. */
export async function downloadBy(button: Locator) {
  const started = button.page().waitForEvent('download');
  await button.click();
  const file = await started;
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

/** Other tests share the server, so every agency but this one confirms at once. */
export async function restoreFor(server: TestServer, agency: TestAgency) {
  await actOutRestore(server);
  const { restore } = await agency.call(agencyEndpoints.getRestore);
  await server.context.db.execute(sql`insert into restore_confirmations
    select id, ${restore?.id} from agencies where id <> ${agency.id}`);
}
