import * as z from 'zod';
import { LIMITS } from '../limits';
import { assuming } from './conform';
import * as field from './fields';
import * as stored from './stored';

const fieldType = z.enum(['text', 'number', 'boolean', 'choice', 'photo']);

const formFieldSchema = z.object({
  key: stored.text,
  label: stored.text,
  type: assuming(fieldType, 'text'),
  options: z.array(stored.text),
  required: z.boolean(),
});
export type FormField = z.infer<typeof formFieldSchema>;

export const formSchema = stored.record.extend({
  agencyId: stored.id,
  name: stored.text,
  fields: z.array(formFieldSchema),
});
export type Form = z.infer<typeof formSchema>;

const newFieldSchema = z
  .object({
    key: field.name.regex(/^[a-z][\w-]*$/i, field.fault('bad_key')),
    label: field.freeText.min(1, field.fault('required')),
    type: fieldType,
    options: z
      .array(field.name)
      .max(LIMITS.formOptions)
      .overwrite(options => [...new Set(options)])
      .default([]),
    required: z.boolean().default(false),
  })
  .superRefine(
    field.faultAt('options', ({ type, options }) =>
      type === 'choice' && options.length === 0 ? 'options_required' : null,
    ),
  );

const editable = z.object({
  name: field.name,
  fields: z
    .array(newFieldSchema)
    .min(1)
    .max(LIMITS.formFields)
    .refine(
      fields => new Set(fields.map(({ key }) => key)).size === fields.length,
      field.fault('duplicate_key'),
    ),
});

export const newFormSchema = editable.extend({ id: field.clientId });
export const formChangesSchema = editable
  .partial()
  .extend({ seen: field.seen });

/** A photo's answer is its media key. */
const answerSchema = z.union([stored.text, z.number(), z.boolean()]);
export type Answer = z.infer<typeof answerSchema>;
export type Answers = Record<string, Answer>;

export const formResponseSchema = stored.talentRecord.extend({
  formId: stored.id,
  shiftId: stored.id,
  /** The form as it was when answered. */
  formName: stored.text,
  fields: z.array(formFieldSchema),
  answers: z.record(z.string(), answerSchema),
  /** Drafts stay on the phone. */
  status: z.literal('submitted'),
  submittedAt: stored.instant,
});
export type FormResponse = z.infer<typeof formResponseSchema>;

export const newFormResponseSchema = z.object({
  id: field.clientId,
  formId: field.id,
  /** The form's `updatedAt` when it was answered. The answers are read against that version. */
  formUpdatedAt: field.instant.optional(),
  shiftId: field.id,
  answers: z.record(
    field.line,
    z.union([field.freeText, z.number(), z.boolean(), z.null()]),
  ),
});
