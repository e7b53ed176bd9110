import {
  type EntryOf,
  formKey,
  type OutboxKind,
} from '../../redux/types/outbox';

/** What the person gave. */
export type Contents = {
  [Kind in OutboxKind]: Omit<
    EntryOf<Kind>,
    'id' | 'createdAt' | 'mediaKeys' | 'refusal'
  >;
}[OutboxKind];

/** Two entries with the same subject are one act, done twice. */
export function subjectOf(entry: Contents): string {
  switch (entry.kind) {
    case 'check_in':
    case 'check_out':
      return `${entry.kind}/${entry.shiftId}`;
    case 'form':
      return formKey(entry);
    case 'expense':
      return entry.receipt.name;
    case 'document':
      return entry.file.name;
  }
}
