import {
  DAY_MS,
  type Form,
  hasEnded,
  type Shift,
  toIso,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import type { ById } from '../types/cache';
import { formKey } from '../types/outbox';
import { selectDraftAnswers, selectOutboxStatus } from './outbox';
import { selectShownAttendanceByShift } from './attendance';
import { selectShownResponsesByForm } from './pending';
import { selectFormsById, selectHoursQueries } from './records';
import { selectApplicationByShift, selectAppliedShifts } from './shifts';

/** How long after a shift its unfinished forms are brought up. They stay open on the shift itself. */
const REMINDED_FOR_MS = 30 * DAY_MS;

export type FormState =
  'todo' | 'draft' | 'refused' | 'failed' | 'waiting' | 'submitted';

export interface ShiftForm {
  shift: Shift;
  form: Form;
}

export function selectFormState(
  state: RootState,
  { shift, form }: ShiftForm,
): FormState {
  const of = { shiftId: shift.id, formId: form.id };
  const response = selectShownResponsesByForm(state)[formKey(of)];
  if (!response) {
    return selectDraftAnswers(state, of) ? 'draft' : 'todo';
  }
  if (!response.entry) {
    return 'submitted';
  }
  const status = selectOutboxStatus(state, response.id);
  return status === 'refused' || status === 'failed' ? status : 'waiting';
}

/** Whether the form still waits for the person, rather than for the signal. */
export function selectIsUnfinished(state: RootState, of: ShiftForm): boolean {
  const unfinished: FormState[] = ['todo', 'draft', 'refused'];
  return unfinished.includes(selectFormState(state, of));
}

function formsOf(shift: Shift, forms: ById<Form>): ShiftForm[] {
  return shift.formIds.flatMap(id => {
    const form = forms[id];
    return form ? [{ shift, form }] : [];
  });
}

export const selectFormsOfShift = createSelector(
  [(_state: RootState, shift: Shift) => shift, selectFormsById],
  formsOf,
);

/** Given the time: the unfinished forms of shifts that were lately worked, the latest first. */
export const selectOutstandingFormsAt = createSelector(
  [
    selectAppliedShifts,
    selectApplicationByShift,
    selectShownAttendanceByShift,
    selectHoursQueries,
    selectFormsById,
    selectShownResponsesByForm,
  ],
  (shifts, applications, attendances, queries, forms, responses) =>
    (now: number): ShiftForm[] => {
      const since = toIso(now - REMINDED_FOR_MS);

      function wasWorked(shift: Shift): boolean {
        const attendance = attendances[shift.id];
        if (!hasEnded(shift, now)) {
          return Boolean(attendance?.checkOutAt);
        }
        return (
          Boolean(attendance) ||
          queries.some(
            ({ shiftId, status }) =>
              shiftId === shift.id && status !== 'rejected',
          )
        );
      }

      return shifts
        .filter(
          shift =>
            shift.endTime > since &&
            applications[shift.id]?.status === 'booked' &&
            wasWorked(shift),
        )
        .reverse()
        .flatMap(shift => formsOf(shift, forms))
        .filter(({ shift, form }) => {
          const response =
            responses[formKey({ shiftId: shift.id, formId: form.id })];
          return !response || response.entry?.refusal;
        });
    },
);
