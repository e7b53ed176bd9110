import {
  DOCUMENT_TYPES,
  EXPENSE_CATEGORIES,
  refusalSchema,
  type ReportedPosition,
} from '@callmark/contract';
import * as z from 'zod';
import type { KeptFile } from '../../device/files';

// These shapes are on people's phones. A new field needs a default, and any other change a new stored version.

const keptFile = z.object({
  name: z.string(),
  mimeType: z.string(),
  size: z.number(),
  originalName: z.string().optional(),
});

const draftSchema = z.object({
  formId: z.string(),
  shiftId: z.string(),
  answers: z.record(
    z.string(),
    z.union([z.string(), z.number(), z.boolean(), keptFile]).nullish(),
  ),
});
export type Draft = z.infer<typeof draftSchema>;
/** By field key, as typed. A photo is a `KeptFile`. */
export type DraftAnswers = Draft['answers'];

/** An expense or a document that is being entered. */
const recordDraftSchema = z.object({
  kind: z.enum(['expense', 'document']),
  /** The parameters with which its screen was opened. */
  params: z.record(z.string(), z.string().optional()),
  answers: draftSchema.shape.answers,
});
export type RecordDraft = z.infer<typeof recordDraftSchema>;
export type RecordDraftId = Omit<RecordDraft, 'answers'>;

export const anyDraftSchema = z.union([draftSchema, recordDraftSchema]);
export type AnyDraft = Draft | RecordDraft;
export type DraftId = Omit<Draft, 'answers'> | RecordDraftId;

const storedRefusal = refusalSchema
  .pick({ code: true, reason: true, fields: true })
  .extend({ cause: z.string().optional() });
export type StoredRefusal = z.infer<typeof storedRefusal>;

const entry = z.object({
  /** Also the id of the record that it makes, so sending it twice makes one. */
  id: z.string(),
  /** The phone's time of the act. */
  createdAt: z.string(),
  /** What the server calls each file that it has taken, by the file's name. */
  mediaKeys: z.record(z.string(), z.string()),
  refusal: storedRefusal.nullable(),
  /** How many times the person has changed it since first saving it. */
  revision: z.number().default(0),
});

const clocking = entry.extend({
  shiftId: z.string(),
  fix: z
    .object({
      lat: z.number(),
      lng: z.number(),
      accuracyM: z.number(),
      mocked: z.boolean(),
    })
    .nullable(),
  note: z.string(),
});

export const outboxEntrySchema = z.discriminatedUnion('kind', [
  clocking.extend({ kind: z.literal('check_in'), photo: keptFile }),
  clocking.extend({ kind: z.literal('check_out'), photo: keptFile.nullable() }),
  entry.extend({
    kind: z.literal('form'),
    ...draftSchema.shape,
    formUpdatedAt: z.string().optional(),
  }),
  entry.extend({
    kind: z.literal('expense'),
    shiftId: z.string().nullable(),
    category: z.enum(EXPENSE_CATEGORIES),
    amount: z.string(),
    currency: z.string(),
    date: z.string(),
    note: z.string(),
    /** With one, `amount` is the phone's own reckoning, and the server's replaces it. */
    distance: z.string().nullable().default(null),
    replacesId: z.string().nullable().default(null),
    /** A media key, when the receipt is another expense's. */
    receipt: z.union([keptFile, z.string()]),
  }),
  entry.extend({
    kind: z.literal('document'),
    type: z.enum(DOCUMENT_TYPES),
    label: z.string(),
    expiresOn: z.string().nullable(),
    replacesId: z.string().nullable(),
    qualificationId: z.string().nullable().default(null),
    fileName: z.string().nullable().default(null),
    /** A media key, when the file is that of the document which this corrects. */
    file: z.union([keptFile, z.string()]),
  }),
]);

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type OutboxKind = OutboxEntry['kind'];
export type EntryOf<Kind extends OutboxKind> = Extract<
  OutboxEntry,
  { kind: Kind }
>;

/** `failed` has used its quick retries, and is tried less often. `refused` needs the person to fix or dismiss it. */
export type OutboxStatus =
  'waiting' | 'sending' | 'retrying' | 'failed' | 'refused';

export function isClocking(
  each: OutboxEntry,
): each is EntryOf<'check_in' | 'check_out'> {
  return each.kind === 'check_in' || each.kind === 'check_out';
}

/** The server may hold this expense as it was before, so its record is no proof that the entry arrived. */
export function isCorrection(each: OutboxEntry): boolean {
  return each.kind === 'expense' && each.revision > 0;
}

export function isKeptFile(answer: DraftAnswers[string]): answer is KeptFile {
  return typeof answer === 'object' && answer !== null;
}

export function photosOf({ answers }: Pick<Draft, 'answers'>): KeptFile[] {
  return Object.values(answers).filter(isKeptFile);
}

export function filesOf(each: OutboxEntry): KeptFile[] {
  switch (each.kind) {
    case 'check_in':
    case 'check_out':
      return each.photo ? [each.photo] : [];
    case 'form':
      return photosOf(each);
    case 'expense':
      return [each.receipt].filter(isKeptFile);
    case 'document':
      return [each.file].filter(isKeptFile);
  }
}

/** A person answers each form once a shift. */
export function formKey(of: { formId: string; shiftId: string }): string {
  return `${of.shiftId}/${of.formId}`;
}

export function draftKey(of: DraftId): string {
  return 'formId' in of
    ? formKey(of)
    : `${of.kind}/${JSON.stringify(of.params)}`;
}

export function positionOf({
  fix,
}: Pick<EntryOf<'check_in'>, 'fix'>): ReportedPosition {
  return fix ?? { lat: null, lng: null, accuracyM: null, mocked: false };
}
