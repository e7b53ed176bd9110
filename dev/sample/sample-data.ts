import { hash } from '@node-rs/argon2';
import { and, inArray, isNotNull } from 'drizzle-orm';
import { startSession } from '../../server/src/accounts/sessions';
import { createAgency } from '../../server/src/agencies/create-agency';
import type { Context } from '../../server/src/context';
import { talent } from '../../server/src/talent/tables';
import { LINKED_PERSON } from '../sign-in/people';
import { type Cast, enrol } from './cast';
import { agencyClient, talentClient } from './clients';
import { addOutcomes, stockFortnight, stockNow } from './diary';
import { addHistory } from './history';
import {
  AGENCY,
  COLLEAGUES,
  LEAD,
  LOGINS,
  PASSWORD,
  type Sample,
  SECOND_AGENCY,
} from './people';
import { fillProfile } from './profile';

// Both of these need a running server with no mail, so that the past sends none.

export async function addSampleData({
  db,
  settings,
}: Context): Promise<Sample> {
  const url = settings.PUBLIC_URL;
  const { apiKey, agency: made } = await createAgency(db, AGENCY);
  const agency = agencyClient(url, apiKey);
  const second = agencyClient(
    url,
    (await createAgency(db, SECOND_AGENCY)).apiKey,
  );

  const lead = await enrol(url, agency, LEAD);
  await enrol(url, agency, COLLEAGUES.newcomer);
  const rival = await enrol(url, agency, COLLEAGUES.twoAgencies);
  await enrol(url, second, COLLEAGUES.twoAgencies);
  const { id } = await enrol(url, agency, COLLEAGUES.unlinked);
  await agency.deactivateTalent({ params: { id } });
  await agency.addTalent({ body: LINKED_PERSON });

  const cast: Cast = { agency, lead: lead.api, leadId: lead.id, db };
  await addHistory(cast);
  await fillProfile(cast);
  await stockFortnight(cast);
  await addOutcomes(cast, rival.api);
  await stockNow(cast);
  return { agencyId: made.id, apiKey, leadId: lead.id };
}

/** Keeps what has been done since, restores the test passwords, and brings the shifts up to now. */
export async function freshenSampleData(
  { db, settings }: Context,
  { apiKey, leadId }: Sample,
): Promise<void> {
  const emails = LOGINS.map(({ email }) => email);
  await db
    .update(talent)
    .set({ passwordHash: await hash(PASSWORD) })
    .where(and(inArray(talent.email, emails), isNotNull(talent.passwordHash)));

  const { accessToken } = await startSession(db, leadId);
  const cast: Cast = {
    agency: agencyClient(settings.PUBLIC_URL, apiKey),
    lead: talentClient(settings.PUBLIC_URL, accessToken),
    leadId,
    db,
  };
  await stockFortnight(cast);
  await stockNow(cast);
}
