import type {
  Agency,
  ListName,
  Profile,
  SyncedRecords,
} from '@callmark/contract';

export type ById<Item> = Readonly<Record<string, Item>>;

export type Lists = { [Name in ListName]: ById<SyncedRecords[Name]> };

/** The phone's copy of the server's records, for one person. */
export interface CacheState extends Lists {
  agency: Agency | null;
  profile: Profile | null;
  /** The server's mark for what the lists hold once the pending pages are read. */
  asOf: string | null;
  /** In the order of reading. They must be stored together with the mark. */
  pendingPages: PendingPage[];
  /** Ids that were cached when a full sync began, and that it has yet to send. */
  unconfirmed: Partial<Record<ListName, string[]>>;
  lastSyncedAt: number | null;
  /** Notifications read here, which the server has yet to hear of. */
  unsentReads: string[];
  /** Ids of the records that came in answer to a call, since the latest sync began. */
  answered: ById<true>;
  /** Ids that a late answer must not bring back. */
  deleted: ById<true>;
}

export interface Account {
  agency: Agency;
  profile: Profile;
}

/** The lists whose records belong to one person. */
export type OwnList = Exclude<
  ListName,
  'shifts' | 'forms' | 'qualifications' | 'payRules'
>;

export type OwnRecord = {
  [Name in OwnList]: { list: Name; record: SyncedRecords[Name] };
}[OwnList];

export type AnyRecord = SyncedRecords[ListName];

export interface ListChanges {
  list: ListName;
  items: AnyRecord[];
  removed: string[];
}

/** Where reading a list goes on from. */
export interface PendingPage {
  list: ListName;
  query: { cursor?: string; updatedSince?: string; scope?: 'own' | 'shared' };
}

export interface PageResult {
  page: PendingPage;
  items: AnyRecord[];
  next: string | null;
  now: number;
}

/** The first page of every list. */
export interface SyncResult extends Account {
  changes: ListChanges[];
  pendingPages: PendingPage[];
  /** These begin all the records there are, not only those that changed. */
  whole: boolean;
  asOf: string;
  now: number;
}
