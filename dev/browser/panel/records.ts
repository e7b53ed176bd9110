import type {
  Agency,
  Profile,
  RefusedAttendance,
  SyncedRecords,
} from '@callmark/contract';
import { type AgencyClient, readAllPages } from '@callmark/contract/client';
import type { Letter } from '../../server/mailbox';
import { PREVIEW_PATHS } from '../addresses';

type Lists = { [Name in keyof SyncedRecords]: SyncedRecords[Name][] };

/** What the agency's API says, and the mail that the server has sent. */
export interface Records extends Pick<
  Lists,
  | 'shifts'
  | 'forms'
  | 'applications'
  | 'attendance'
  | 'expenses'
  | 'documents'
  | 'timeOff'
  | 'hoursQueries'
  | 'payments'
> {
  agency: Agency;
  talent: Profile[];
  refused: RefusedAttendance[];
  mail: Letter[];
  readAt: number;
}

export async function readRecords(api: AgencyClient): Promise<Records> {
  const reads: { [Name in keyof Records]: Promise<Records[Name]> } = {
    agency: api.getAgency({}),
    talent: readAllPages(api.listTalent),
    shifts: readAllPages(api.listShifts),
    forms: readAllPages(api.listForms),
    applications: readAllPages(api.listApplications),
    attendance: readAllPages(api.listAttendance),
    refused: readAllPages(api.listRefusedAttendance),
    expenses: readAllPages(api.listExpenses),
    documents: readAllPages(api.listDocuments),
    timeOff: readAllPages(api.listTimeOff),
    hoursQueries: readAllPages(api.listHoursQueries),
    payments: readAllPages(api.listPayments),
    mail: fetch(PREVIEW_PATHS.mail).then(response => response.json()),
    readAt: Promise.resolve(Date.now()),
  };
  return Object.fromEntries(
    await Promise.all(
      Object.entries(reads).map(async ([name, read]) => [name, await read]),
    ),
  );
}

export function newestFirst<Item>(
  items: Item[],
  when: (item: Item) => string,
): Item[] {
  return items.toSorted((a, b) => when(b).localeCompare(when(a)));
}
