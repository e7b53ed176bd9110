import { addSampleData } from '../../dev/sample/sample-data';
import { startTestServer, type TestServer } from '../../server/test/harness';

const LENGTHEN_NAMES = `
  update agencies set name = name || ' and Hospitality Staffing Partners';
  update talent set first_name = first_name || '-Alexandrina', last_name = last_name || ' Featherstonehaugh';
  update shifts set title = title || ' and international partners’ anniversary reception',
    role = role || ' (senior, licensed)', venue_name = venue_name || ' Conference and Exhibition Centre';
  update events set name = name || ' and international partners’ anniversary reception';
  update qualifications set name = name || ' (door supervisor, front line)';
  update forms set name = name || ' and health and safety declaration';
  update documents set label = label || ' (certified copy, with translation)'`;

/** Adds the sample data of `npm run dev`, through a second server that sends no mail. */
export async function addSample(server: TestServer, { withCrew = true } = {}) {
  const { DATABASE_URL, MEDIA_DIR } = server.shared;
  const mailless = await startTestServer({ env: { DATABASE_URL, MEDIA_DIR } });
  const sample = await addSampleData(mailless.context, { withCrew }).finally(
    mailless.close,
  );
  return {
    ...sample,
    lengthenNames: () => server.context.pool.query(LENGTHEN_NAMES),
  };
}
