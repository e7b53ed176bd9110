import type { Agency, Profile, SyncedRecords } from '@callmark/contract';
import { type AgencyClient, readAllPages } from '@callmark/contract/client';
import type { Letter } from '../../server/mailbox';
import { PREVIEW_PATHS } from '../addresses';

type Lists = { [Name in keyof SyncedRecords]: SyncedRecords[Name][] };

/** Beside the people and the shifts, only what waits for an answer. */
interface AgencyRecords extends Pick<
  Lists,
  'shifts' | 'expenses' | 'documents' | 'timeOff' | 'hoursQueries'
> {
  agency: Agency;
  talent: Profile[];
  applicants: Lists['applications'];
  dropOuts: Lists['applications'];
  takeBacks: Lists['timeOff'];
  /** The latest of the first test login's, by which the tour ticks its steps. */
  leadsApplications: Lists['applications'];
  leadsAttendance: Lists['attendance'];
}

/** What the agency's API says, and the mail that the server has sent. */
export interface Records extends AgencyRecords {
  mail: Letter[];
  readAt: number;
}

async function readAgencyRecords(
  api: AgencyClient,
  leadId: string,
): Promise<AgencyRecords> {
  const itemsOf = async <Item>(
    page: Promise<{ items: Item[] }>,
  ): Promise<Item[]> => (await page).items;
  const leads = { query: { talentId: leadId, limit: 20 } };
  const reads: { [Name in keyof AgencyRecords]: Promise<AgencyRecords[Name]> } =
    {
      agency: api.getAgency({}),
      talent: readAllPages(api.listTalent),
      shifts: readAllPages(api.listShifts),
      applicants: itemsOf(
        api.listApplications({ query: { status: 'applied' } }),
      ),
      dropOuts: itemsOf(
        api.listApplications({ query: { releaseRequested: 'true' } }),
      ),
      hoursQueries: itemsOf(
        api.listHoursQueries({ query: { status: 'open' } }),
      ),
      expenses: itemsOf(api.listExpenses({ query: { status: 'submitted' } })),
      documents: itemsOf(api.listDocuments({ query: { status: 'pending' } })),
      timeOff: itemsOf(api.listTimeOff({ query: { status: 'requested' } })),
      takeBacks: itemsOf(
        api.listTimeOff({ query: { takeBackRequested: 'true' } }),
      ),
      leadsApplications: itemsOf(api.listApplications(leads)),
      leadsAttendance: itemsOf(api.listAttendance(leads)),
    };
  return Object.fromEntries(
    await Promise.all(
      Object.entries(reads).map(async ([name, read]) => [name, await read]),
    ),
  );
}

/** A function that gives the records as they are now. It reads them again only if anything has changed. */
export function createRecordsReader(
  api: AgencyClient,
  leadId: string,
): () => Promise<Records> {
  let last: { asOf: string; records: AgencyRecords } | undefined;
  return async () => {
    const readAt = Date.now();
    const known = last;
    const { kinds, asOf } = await api.getChanges({
      query: { since: known?.asOf },
    });
    const records =
      known && kinds.length === 0
        ? known.records
        : await readAgencyRecords(api, leadId);
    last = { asOf, records };
    const mail = await (await fetch(PREVIEW_PATHS.mail)).json();
    return { ...records, mail, readAt };
  };
}
