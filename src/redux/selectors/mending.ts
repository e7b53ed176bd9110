import { whyNotFillForm } from '@callmark/contract';
import type { RootState } from '../store/store';
import { type EntryOf, formKey, type OutboxEntry } from '../types/outbox';
import { entriesOf, selectShownResponsesByForm } from './pending';
import { selectFormsById } from './records';
import { selectApplicationByShift, selectShift } from './shifts';

function isFormOpen(state: RootState, entry: EntryOf<'form'>): boolean {
  const { formId, shiftId } = entry;
  return (
    selectFormsById(state)[formId] !== undefined &&
    selectShownResponsesByForm(state)[formKey(entry)]?.entry !== undefined &&
    !whyNotFillForm(formId, {
      booked: selectApplicationByShift(state)[shiftId]?.status === 'booked',
      formIds: selectShift(state, shiftId)?.formIds ?? [],
    })
  );
}

/** Whether an entry was refused for something that the person can change. */
export function selectCanMend(state: RootState, entry: OutboxEntry): boolean {
  const { refusal } = entry;
  if (
    !refusal ||
    refusal.code === 'forbidden' ||
    refusal.cause === 'since_deleted'
  ) {
    return false;
  }
  switch (entry.kind) {
    case 'check_in':
    case 'check_out':
      return false;
    case 'form':
      return refusal.code !== 'already_submitted' && isFormOpen(state, entry);
    case 'expense':
      return refusal.code !== 'wrong_state';
    case 'document':
      // One that can no longer replace another can be sent as a new document.
      return true;
  }
}

const selectFormEntries = entriesOf('form');

/** A refused submission of this form that cannot be sent again. */
export function selectUnmendableSubmission(
  state: RootState,
  of: { formId: string; shiftId: string },
): EntryOf<'form'> | undefined {
  return selectFormEntries(state).find(
    entry =>
      formKey(entry) === formKey(of) &&
      entry.refusal &&
      !selectCanMend(state, entry),
  );
}
