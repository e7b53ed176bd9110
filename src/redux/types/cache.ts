import type {
  Agency,
  ListName,
  Profile,
  SyncedRecords,
} from '@callmark/contract';

export type ById<Item> = Readonly<Record<string, Item>>;

export type Lists = { [Name in ListName]: ById<SyncedRecords[Name]> };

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

/** Every page of one sync. */
export interface SyncResult extends Account {
  changes: ListChanges[];
  /** These are all the records there are, not only those that changed. */
  whole: boolean;
  asOf: string;
  now: number;
}
