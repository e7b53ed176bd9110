import {
  checkOutSchema,
  faultsOf,
  newDocumentSchema,
  newExpenseSchema,
  toIso,
  wordRefusal,
} from '@callmark/contract';
import pLimit from 'p-limit';
import type * as z from 'zod';
import type { KeptFile } from '../../device/files';
import type { Fix } from '../../device/location';
import { selectOutbox } from '../../redux/selectors/outbox';
import { selectLanguage } from '../../redux/selectors/preferences';
import { selectFormsById } from '../../redux/selectors/records';
import {
  type Draft,
  formKey,
  type OutboxEntry,
  outboxEntrySchema,
} from '../../redux/types/outbox';
import { RefusalError } from '../api/errors';
import type { Context } from '../context';
import type { Drafts } from '../drafts/drafts';
import { requireAccount } from '../session/signed-in';
import type { OutboxSender } from './outbox-sender';
import type { OutboxStorage } from './outbox-storage';
import { sendDirectly } from './send-directly';
import { type Contents, subjectOf } from './subject';

const noteSchema = checkOutSchema.pick({ note: true });
const expenseSchema = newExpenseSchema.omit({ id: true, receiptKey: true });
const documentSchema = newDocumentSchema.omit({ id: true, fileKey: true });

interface Clocking<Photo> {
  shiftId: string;
  /** When the person tapped, if that was before now. */
  at?: number;
  /** Null when the phone could get no position. */
  fix: Fix | null;
  photo: Photo;
  note?: string;
}

/**
 * Each method that adds an entry resolves with the entry's id once it is on disk or, on a full
 * phone, on the server. Otherwise it rejects. `replacesEntryId` is the id of an entry that this replaces: a
 * refused one or, since the server lets an expense be edited, any expense.
 */
export interface Outbox {
  checkIn: (act: Clocking<KeptFile>) => Promise<string>;
  checkOut: (act: Clocking<KeptFile | null>) => Promise<string>;
  /** Replaces a refused submission of the same form, and discards the draft. */
  submitForm: (form: Draft) => Promise<string>;
  addExpense: (
    expense: z.input<typeof expenseSchema> & { receipt: KeptFile | string },
    replacesEntryId?: string,
  ) => Promise<string>;
  addDocument: (
    document: z.input<typeof documentSchema> & { file: KeptFile | string },
    replacesEntryId?: string,
  ) => Promise<string>;
  retry: (id: string) => void;
  retryAll: () => void;
  settled: OutboxSender['settled'];
  /** Deletes an entry and its files. */
  dismiss: (id: string) => Promise<void>;
}

export function createOutbox(
  context: Context,
  {
    outboxStorage,
    sender,
    drafts,
  }: { outboxStorage: OutboxStorage; sender: OutboxSender; drafts: Drafts },
): Outbox {
  const { device, store, clock, report } = context;
  const serially = pLimit(1);
  /** The ids of entries that were sent directly and may have arrived, by owner and subject. */
  const unanswered = new Map<string, string>();
  const saving = new Map<string, Promise<string>>();

  function read<Value>(schema: z.ZodType<Value>, typed: unknown): Value {
    const result = schema.safeParse(typed);
    if (result.error) {
      const language = selectLanguage(store.getState());
      throw new RefusalError(
        wordRefusal('invalid', language, faultsOf(result.error)),
      );
    }
    return result.data;
  }

  const ownSubjectOf = (contents: Contents): string =>
    `${requireAccount(store).profile.id}/${subjectOf(contents)}`;

  async function enqueue(
    contents: Contents & { at?: number; id?: string },
    isReplaced: (queued: OutboxEntry) => boolean = () => false,
  ): Promise<string> {
    const userId = requireAccount(store).profile.id;
    const createdAt = toIso(contents.at ?? clock.now());
    const subject = ownSubjectOf(contents);

    const { entry, stored } = await serially(async () => {
      const entries = selectOutbox(store.getState());
      const replaced = entries.find(isReplaced);
      const duplicate = entries.find(
        each => !each.refusal && subjectOf(each) === subjectOf(contents),
      );
      if (duplicate && duplicate !== replaced) {
        return { entry: duplicate, stored: true };
      }
      // Under the same id, replacing it is a single write and makes no second record.
      const knownId = replaced?.id ?? contents.id ?? unanswered.get(subject);
      const made = outboxEntrySchema.parse({
        ...contents,
        id: knownId ?? device.newId(),
        createdAt,
        mediaKeys: replaced?.mediaKeys ?? {},
        refusal: null,
        revision: knownId ? (replaced?.revision ?? 0) + 1 : 0,
      });
      try {
        await outboxStorage.put(userId, made);
      } catch {
        unanswered.set(subject, made.id);
        return { entry: made, stored: false };
      }
      sender.retry(made.id);
      return { entry: made, stored: true };
    });

    if (!stored) {
      await sendDirectly(context, sender, entry);
      await outboxStorage.removeSentDirectly(userId, entry);
    }
    unanswered.delete(subject);
    return entry.id;
  }

  /** For what counts once. A second tap shares the first's outcome, since on a full phone it could reach the server first. */
  const enqueueOnce: typeof enqueue = (contents, isReplaced) => {
    const subject = ownSubjectOf(contents);
    const saved =
      saving.get(subject) ??
      enqueue(contents, isReplaced).finally(() => saving.delete(subject));
    saving.set(subject, saved);
    return saved;
  };

  return {
    checkIn: async act =>
      enqueueOnce({ ...act, ...read(noteSchema, act), kind: 'check_in' }),

    checkOut: async act =>
      enqueueOnce({ ...act, ...read(noteSchema, act), kind: 'check_out' }),

    async submitForm(form) {
      const answered = selectFormsById(store.getState())[form.formId];
      const id = await enqueueOnce(
        { ...form, kind: 'form', formUpdatedAt: answered?.updatedAt },
        queued =>
          queued.refusal !== null && subjectOf(queued) === formKey(form),
      );
      await drafts.discard(form).catch(report);
      return id;
    },

    async addExpense({ receipt, ...typed }, replacesEntryId) {
      const expense = { distance: null, ...read(expenseSchema, typed) };
      const currency =
        expense.currency ?? requireAccount(store).agency.currency;
      return enqueue(
        // The id holds even if the expense has just left the outbox.
        { ...expense, id: replacesEntryId, currency, receipt, kind: 'expense' },
        queued => queued.id === replacesEntryId,
      );
    },

    addDocument: async ({ file, ...typed }, replacesEntryId) =>
      enqueue(
        { ...read(documentSchema, typed), file, kind: 'document' },
        queued => queued.refusal !== null && queued.id === replacesEntryId,
      ),

    retry: sender.retry,
    retryAll: sender.retryAll,
    settled: sender.settled,

    async dismiss(id) {
      await outboxStorage.remove(requireAccount(store).profile.id, id);
      sender.sendNext();
    },
  };
}
