import type { ListName, SyncedRecords } from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import type { ById, Lists } from '../types/cache';

// Records as the server has them, in no order. `pending.ts` adds what waits in the outbox.

type Selector<Value> = (state: RootState) => Value;

function byId<Name extends ListName>(
  name: Name,
): Selector<ById<SyncedRecords[Name]>> {
  return ({ cache }: { cache: Lists }) => cache[name];
}

function all<Item>(select: Selector<ById<Item>>): Selector<readonly Item[]> {
  return createSelector([select], list => Object.values(list));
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

export const selectAttendanceById = byId('attendance');
export const selectAttendance = all(selectAttendanceById);

export const selectFormsById = byId('forms');
export const selectForms = all(selectFormsById);

export const selectFormResponsesById = byId('formResponses');
export const selectFormResponses = all(selectFormResponsesById);

export const selectExpensesById = byId('expenses');
export const selectExpenses = all(selectExpensesById);

export const selectPaymentsById = byId('payments');
export const selectPayments = all(selectPaymentsById);

export const selectAvailabilityById = byId('availability');
export const selectAvailability = all(selectAvailabilityById);

export const selectTimeOffById = byId('timeOff');
export const selectTimeOff = all(selectTimeOffById);

export const selectDocumentsById = byId('documents');
export const selectDocuments = all(selectDocumentsById);

export const selectNotificationsById = byId('notifications');
export const selectNotifications = all(selectNotificationsById);

export const selectHoursQueriesById = byId('hoursQueries');
export const selectHoursQueries = all(selectHoursQueriesById);
