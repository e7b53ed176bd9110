import type { ListName, SyncedRecords } from '@callmark/contract';
import type { RootState } from '../store/store';
import { recordsOf } from '../types/by-id';
import type { ById, Lists } from '../types/cache';

// Records as the server has them, in no order. `pending.ts` adds what waits in the outbox.

type Selector<Value> = (state: RootState) => Value;

function byId<Name extends ListName>(
  name: Name,
): Selector<ById<SyncedRecords[Name]>> {
  return ({ cache }: { cache: Lists }) => cache[name];
}

function all<Item>(select: Selector<ById<Item>>): Selector<readonly Item[]> {
  return state => recordsOf(select(state));
}

/** The id may come from a link, and so be a word such as `constructor`. */
export function recordIn<Item>(
  records: ById<Item>,
  id: string | undefined,
): Item | undefined {
  return id && Object.hasOwn(records, id) ? records[id] : undefined;
}

export const selectShiftsById = byId('shifts');
export const selectShifts = all(selectShiftsById);

export const selectApplicationsById = byId('applications');
export const selectApplications = all(selectApplicationsById);

export const selectOffersById = byId('offers');
export const selectOffers = all(selectOffersById);

export const selectQualifications = all(byId('qualifications'));
export const selectQualificationChecks = all(byId('qualificationChecks'));

export const selectAttendance = all(byId('attendance'));

export const selectFormsById = byId('forms');

export const selectFormResponses = all(byId('formResponses'));

export const selectExpensesById = byId('expenses');
export const selectExpenses = all(selectExpensesById);

export const selectPayments = all(byId('payments'));

export const selectTimesheets = all(byId('timesheets'));

export const selectAdjustments = all(byId('adjustments'));

export const selectPayRules = all(byId('payRules'));

export const selectAvailability = all(byId('availability'));

export const selectTimeOff = all(byId('timeOff'));

export const selectDocumentsById = byId('documents');
export const selectDocuments = all(selectDocumentsById);

export const selectNotificationsById = byId('notifications');
export const selectNotifications = all(selectNotificationsById);

export const selectHoursQueries = all(byId('hoursQueries'));
