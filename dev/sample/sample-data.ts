import { agencyClient, talentClient } from '@callmark/contract/client';
import { hash } from '@node-rs/argon2';
import { and, inArray, isNotNull } from 'drizzle-orm';
import { startSession } from '../../server/src/features/accounts/sessions';
import { createAgency } from '../../server/src/features/agencies/create-agency';
import { talent } from '../../server/src/features/talent/tables';
import type { Context } from '../../server/src/platform/context';
import { detailsOf, LINKED_PERSON } from '../sign-in/people';
import { type Actors, enrol, ignoreRefusal, inDays } from './actors';
import { asIfOn } from './backdate';
import { openOffice } from './crew/office';
import { addPaperwork } from './crew/paperwork';
import { addPaidWeeks, addUnpaidWork } from './crew/past';
import { addToday } from './crew/today';
import { addUpcomingEvents } from './crew/upcoming';
import { staffFestival } from './festival';
import { addHistory } from './history';
import { addPayRules } from './pay-rules';
import {
  AGENCY,
  COLLEAGUES,
  LEAD,
  LOGINS,
  OFFICE,
  PASSWORD,
  type Sample,
  SECOND_AGENCY,
} from './people';
import { fillProfile } from './profile';
import { recordRightToWork, requireRightToWork } from './qualifications';
import {
  addOutcomes,
  publishCurrentShifts,
  publishFortnight,
} from './upcoming-shifts';

// Both of these need a running server with no mail, so that the past sends none.

/** The rest of the crew fill the console. The app's screens need only the test logins. */
export async function addSampleData(
  context: Context,
  { withCrew = true } = {},
): Promise<Sample> {
  const { db, settings } = context;
  const url = settings.PUBLIC_URL;
  const { apiKey, agency: made } = await createAgency(db, AGENCY);
  const agency = agencyClient(url, apiKey);
  await agency.editAgency({ body: OFFICE });
  const second = agencyClient(
    url,
    (await createAgency(db, SECOND_AGENCY)).apiKey,
  );

  const lead = await asIfOn(db, inDays(-165), () => enrol(url, agency, LEAD));
  await enrol(url, agency, COLLEAGUES.newcomer);
  const rival = await enrol(url, agency, COLLEAGUES.twoAgencies);
  await enrol(url, second, COLLEAGUES.twoAgencies);
  const { id } = await enrol(url, agency, COLLEAGUES.unlinked);
  await agency.deactivateTalent({ params: { id } });
  await agency.addTalent({ body: detailsOf(LINKED_PERSON) });

  const office = withCrew ? await openOffice(context, made.id) : null;
  const actors: Actors = {
    agency: office?.owner ?? agency,
    lead: lead.api,
    leadId: lead.id,
    db,
  };
  await addPayRules(actors.agency);
  // A pay run takes everybody's work, so these come before hers, which is paid by the fortnight.
  if (office) {
    await addPaidWeeks(office);
  }
  await addHistory(actors);
  await fillProfile(actors);
  await recordRightToWork(agency, rival);
  await requireRightToWork(agency);
  await publishFortnight(actors);
  await addOutcomes(actors, rival.api);
  await staffFestival(actors, rival.api);
  await publishCurrentShifts(actors);
  if (office) {
    await addUnpaidWork(office);
    await addPaperwork(office);
    await addUpcomingEvents(office);
    await addToday(office);
  }
  return { agencyId: made.id, apiKey, leadId: lead.id };
}

/** Keeps what has been done since, restores the test passwords, and brings the shifts up to now. */
export async function refreshSampleData(
  context: Context,
  { agencyId, apiKey, leadId }: Sample,
): Promise<void> {
  const { db, settings } = context;
  const emails = LOGINS.map(({ email }) => email);
  await db
    .update(talent)
    .set({ passwordHash: await hash(PASSWORD) })
    .where(and(inArray(talent.email, emails), isNotNull(talent.passwordHash)));

  const { accessToken } = await startSession(db, leadId);
  const actors: Actors = {
    agency: agencyClient(settings.PUBLIC_URL, apiKey),
    lead: talentClient(settings.PUBLIC_URL, accessToken),
    leadId,
    db,
  };
  const office = await openOffice(context, agencyId);
  if (await publishFortnight(actors)) {
    await addUpcomingEvents(office).catch(ignoreRefusal);
  }
  await publishCurrentShifts(actors);
  await addToday(office).catch(ignoreRefusal);
}
