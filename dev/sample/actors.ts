import {
  addDays,
  type Day,
  dayOf,
  type NewTalent,
  type Session,
} from '@callmark/contract';
import {
  type AgencyClient,
  ApiRefusal,
  type TalentClient,
  talentClient,
  uploadOf,
} from '@callmark/contract/client';
import sharp from 'sharp';
import type { Database } from '../../server/src/platform/db/database';
import { AGENCY, PASSWORD } from './people';

/** The clients that create the sample data through the real API. */
export interface Actors {
  agency: AgencyClient;
  lead: TalentClient;
  leadId: string;
  /** Only for what no API allows: dating a record in the past. */
  db: Database;
}

export function inDays(count: number): Day {
  return addDays(dayOf(Date.now(), AGENCY.timezone), count);
}

/** By a later start, whatever has been done since may stand in a step's way. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiRefusal)) {
    throw error;
  }
}

/** Adds a person, who accepts the invitation. Needs a server with no mail, which hands back the code. */
export async function enrol(
  apiUrl: string,
  agency: AgencyClient,
  person: NewTalent,
): Promise<{ id: string; api: TalentClient }> {
  const {
    id,
    email,
    inviteCode = '',
  } = await agency.addTalent({ body: person });
  const session = await talentClient(apiUrl).setPassword({
    body: { email, code: inviteCode, password: PASSWORD },
  });
  return { id, api: talentClient(apiUrl, (session as Session).accessToken) };
}

export async function uploadDrawing(
  person: TalentClient,
  svg: string,
): Promise<string> {
  const jpeg = await sharp(Buffer.from(svg)).resize(720).jpeg().toBuffer();
  const { key } = await person.uploadMedia(
    uploadOf(new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' })),
  );
  return key;
}
