import {
  checkOutSchema,
  faultsOf,
  newDocumentSchema,
  newExpenseSchema,
  toIso,
  wordRefusal,
} from '@callmark/contract';
import type * as z from 'zod';
import type { KeptFile } from '../../device/files';
import type { Fix } from '../../device/location';
import { selectOutbox } from '../../redux/selectors/outbox';
import { selectFormsById } from '../../redux/selectors/records';
import { selectLanguage } from '../../redux/selectors/preferences';
import {
  type Draft,
  formKey,
  type OutboxEntry,
  outboxEntrySchema,
} from '../../redux/types/outbox';
import { createTurns } from '../../utils/turns';
import { RefusalError } from '../api/errors';
import type { Context } from '../context';
import type { Drafts } from '../drafts/drafts';
import { requireAccount } from '../session/signed-in';
import type { Courier } from './courier';
import type { Ledger } from './ledger';
import { type Contents, subjectOf } from './subject';

const noteSchema = checkOutSchema.pick({ note: true });
const claimSchema = newExpenseSchema.omit({ id: true, receiptKey: true });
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
 * Each way in resolves with the entry's id once it is on disk, and rejects
 * when it is not. `mends` is the id of an entry that this replaces: a
 * refused one or, since the server lets a claim be edited, any claim.
 */
export interface Outbox {
  checkIn: (act: Clocking<KeptFile>) => Promise<string>;
  checkOut: (act: Clocking<KeptFile | null>) => Promise<string>;
  /** Replaces a refused submission of the same form, and discards the draft. */
  submitForm: (form: Draft) => Promise<string>;
  claim: (
    claim: z.input<typeof claimSchema> & { receipt: KeptFile | string },
    mends?: string,
  ) => Promise<string>;
  addDocument: (
    document: z.input<typeof documentSchema> & { file: KeptFile },
    mends?: string,
  ) => Promise<string>;
  retry: (id: string) => void;
  retryAll: () => void;
  /** Deletes an entry and its files. */
  dismiss: (id: string) => Promise<void>;
}

export function createOutbox(
  { device, store, clock, report }: Context,
  {
    ledger,
    courier,
    drafts,
  }: { ledger: Ledger; courier: Courier; drafts: Drafts },
): Outbox {
  const inTurn = createTurns();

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

  function enqueue(
    contents: Contents & { at?: number; id?: string },
    isMended: (held: OutboxEntry) => boolean = () => false,
  ): Promise<string> {
    const userId = requireAccount(store).profile.id;
    const createdAt = toIso(contents.at ?? clock.now());
    return inTurn(async () => {
      const entries = selectOutbox(store.getState());
      const mended = entries.find(isMended);
      const twin = entries.find(
        each => !each.refusal && subjectOf(each) === subjectOf(contents),
      );
      if (twin && twin !== mended) {
        return twin.id;
      }
      // Under the same id, replacing it is a single write and makes no second record.
      const id = mended?.id ?? contents.id ?? device.newId();
      const entry = {
        ...contents,
        id,
        createdAt,
        mediaKeys: mended?.mediaKeys ?? {},
        refusal: null,
        revision: mended || contents.id ? (mended?.revision ?? 0) + 1 : 0,
      };
      await ledger.put(userId, outboxEntrySchema.parse(entry));
      courier.retry(id);
      return id;
    });
  }

  return {
    checkIn: async act =>
      enqueue({ ...act, ...read(noteSchema, act), kind: 'check_in' }),

    checkOut: async act =>
      enqueue({ ...act, ...read(noteSchema, act), kind: 'check_out' }),

    async submitForm(form) {
      const answered = selectFormsById(store.getState())[form.formId];
      const id = await enqueue(
        { ...form, kind: 'form', formUpdatedAt: answered?.updatedAt },
        held => held.refusal !== null && subjectOf(held) === formKey(form),
      );
      await drafts.discard(form).catch(report);
      return id;
    },

    async claim({ receipt, ...typed }, mends) {
      const claim = read(claimSchema, typed);
      const currency = claim.currency ?? requireAccount(store).agency.currency;
      return enqueue(
        // The id holds even if the claim has just left the outbox.
        { ...claim, id: mends, currency, receipt, kind: 'expense' },
        held => held.id === mends,
      );
    },

    addDocument: async ({ file, ...typed }, mends) =>
      enqueue(
        { ...read(documentSchema, typed), file, kind: 'document' },
        held => held.refusal !== null && held.id === mends,
      ),

    retry: courier.retry,
    retryAll: courier.retryAll,

    async dismiss(id) {
      await ledger.remove(requireAccount(store).profile.id, id);
      courier.dispatch();
    },
  };
}
