import { endpoints, type Expense, toIso } from '@callmark/contract';
import type { KeptFile } from '../../device/files';
import type { OwnRecord } from '../../redux/types/cache';
import {
  isCorrection,
  isKeptFile,
  type OutboxEntry,
  positionOf,
} from '../../redux/types/outbox';
import { UnreachableError } from '../api/errors';
import type { Context } from '../context';
import { isCurrentUser } from '../session/signed-in';

const OPTIONS = { inconclusive: true };

async function createRecord(
  { api, clock }: Context,
  entry: OutboxEntry,
): Promise<OwnRecord> {
  const { id } = entry;
  const keyOf = (file: KeptFile): string => entry.mediaKeys[file.name] ?? '';

  switch (entry.kind) {
    case 'check_in':
    case 'check_out': {
      const body = {
        id,
        shiftId: entry.shiftId,
        at: entry.createdAt,
        sentAt: toIso(clock.now()),
        note: entry.note,
        ...positionOf(entry),
        photoKey: (entry.photo && keyOf(entry.photo)) || null,
      };
      const endpoint =
        entry.kind === 'check_in' ? endpoints.checkIn : endpoints.checkOut;
      const record = await api.call(endpoint, { body }, OPTIONS);
      return { list: 'attendance', record };
    }

    case 'form': {
      const answers = Object.fromEntries(
        Object.entries(entry.answers).map(([key, answer]) => [
          key,
          isKeptFile(answer) ? keyOf(answer) : (answer ?? null),
        ]),
      );
      const body = {
        id,
        formId: entry.formId,
        formUpdatedAt: entry.formUpdatedAt,
        shiftId: entry.shiftId,
        answers,
      };
      const record = await api.call(endpoints.submitForm, { body }, OPTIONS);
      return { list: 'formResponses', record };
    }

    case 'expense': {
      const { shiftId, category, amount, currency, date, note } = entry;
      const expense = { shiftId, category, amount, currency, date, note };
      const { receipt, distance } = entry;
      const receiptKey = isKeptFile(receipt) ? keyOf(receipt) : receipt;
      const body = { ...expense, distance, receiptKey };
      const stored = await api.call(
        endpoints.createExpense,
        { body: { ...body, id, replacesId: entry.replacesId } },
        OPTIONS,
      );
      const differs = Object.entries(body).some(
        ([name, value]) => stored[name as keyof Expense] !== value,
      );
      const record =
        isCorrection(entry) && stored.id === id && differs
          ? await api.call(
              endpoints.editExpense,
              { params: { id }, body },
              OPTIONS,
            )
          : stored;
      return { list: 'expenses', record };
    }

    case 'document': {
      const { type, label, expiresOn, replacesId } = entry;
      const { qualificationId, fileName, file } = entry;
      const fileKey = isKeptFile(file) ? keyOf(file) : file;
      const body = {
        id,
        type,
        label,
        expiresOn,
        replacesId,
        qualificationId,
        fileName,
        fileKey,
      };
      const record = await api.call(
        endpoints.createDocument,
        { body },
        OPTIONS,
      );
      return { list: 'documents', record };
    }
  }
}

/** Asks the server to make an entry's record, once its files are uploaded. */
export async function submitEntry(
  context: Context,
  entry: OutboxEntry,
): Promise<OwnRecord> {
  const answer = await createRecord(context, entry);
  if (!isCurrentUser(context.store, answer.record.talentId)) {
    // A proxy may have sent this JSON, so the entry must not be deleted on its word.
    throw new UnreachableError();
  }
  return answer;
}
