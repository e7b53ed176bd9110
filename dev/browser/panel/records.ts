import type {
  Agency,
  Profile,
  RefusedAttendance,
  SyncedRecords,
} from '@callmark/contract';
import { type AgencyClient, everything } from '../../sample/clients';
import type { Letter } from '../../server/mailbox';
import { PREVIEW_PATHS } from '../addresses';

type Lists = { [Name in keyof SyncedRecords]: SyncedRecords[Name][] };

/** What the agency's API says, and the mail that the server has sent. */
export interface Records extends Omit<
  Lists,
  'formResponses' | 'availability' | 'notifications'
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
    talent: everything(api.listTalent),
    shifts: everything(api.listShifts),
    forms: everything(api.listForms),
    applications: everything(api.listApplications),
    attendance: everything(api.listAttendance),
    refused: everything(api.listRefusedAttendance),
    expenses: everything(api.listExpenses),
    documents: everything(api.listDocuments),
    timeOff: everything(api.listTimeOff),
    hoursQueries: everything(api.listHoursQueries),
    payments: everything(api.listPayments),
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
