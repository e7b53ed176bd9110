import {
  type EntryOf,
  formKey,
  isKeptFile,
  type OutboxKind,
} from '../../redux/types/outbox';

/** The part of an entry that the person entered. */
export type Contents = {
  [Kind in OutboxKind]: Omit<
    EntryOf<Kind>,
    'id' | 'createdAt' | 'mediaKeys' | 'refusal' | 'revision'
  >;
}[OutboxKind];

export function isCheckInFor(entry: Contents, other: Contents): boolean {
  return (
    entry.kind === 'check_out' &&
    other.kind === 'check_in' &&
    other.shiftId === entry.shiftId
  );
}

/** Two entries with the same subject are duplicates, as after a double tap. */
export function subjectOf(entry: Contents): string {
  switch (entry.kind) {
    case 'check_in':
    case 'check_out':
      return `${entry.kind}/${entry.shiftId}`;
    case 'form':
      return formKey(entry);
    case 'expense': {
      // A receipt that the server holds can back several different expenses.
      const { receipt, shiftId, category, amount, currency, date, note } =
        entry;
      return isKeptFile(receipt)
        ? receipt.name
        : [receipt, shiftId, category, amount, currency, date, note].join('/');
    }
    case 'document':
      return isKeptFile(entry.file) ? entry.file.name : entry.file;
  }
}
