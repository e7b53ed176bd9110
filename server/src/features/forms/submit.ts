import {
  type Answers,
  type BodyOf,
  type endpoints,
  type Form,
  type FormResponse,
  type Language,
  readAnswers,
  whyNotFillForm,
} from '@callmark/contract';
import type { TalentCaller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { ownerOf, scopedRow } from '../../platform/db/scope';
import { createRecord, readRecord } from '../../platform/lists/records';
import { found, Refusal, refuseIf } from '../../platform/refusal';
import { IS_BOOKED } from '../applications/tables';
import { requireOwnFiles } from '../media/own-files';
import { hasApplication } from '../shifts/records';
import { shifts } from '../shifts/tables';
import { formList, formResponseJson, formResponseList } from './records';
import { formPhotos, formResponses } from './tables';
import { versionOf } from './versions';

type Submission = BodyOf<typeof endpoints.submitForm>;

async function formToFill(
  tx: Database,
  caller: TalentCaller,
  { formId, formUpdatedAt, shiftId }: Submission,
): Promise<Form> {
  const form = await readRecord(tx, formList, caller, formId);
  const shift = found(
    await tx
      .select({
        formIds: shifts.formIds,
        booked: hasApplication(caller.talentId, IS_BOOKED),
      })
      .from(shifts)
      .where(scopedRow(shifts, caller, shiftId)),
  );
  refuseIf(whyNotFillForm(formId, shift));
  return versionOf(tx, form, formUpdatedAt);
}

function checkedAnswers(
  form: Form,
  given: Submission['answers'],
  language: Language,
): Answers {
  const { answers, faults } = readAnswers(form.fields, given, language);
  const byPath = Object.entries(faults).map(([key, fault]) => [
    `answers.${key}`,
    fault,
  ]);
  if (byPath.length > 0) {
    throw new Refusal('invalid', { faults: Object.fromEntries(byPath) });
  }
  return answers;
}

export function submitForm(
  db: Database,
  caller: TalentCaller,
  submission: Submission,
  language: Language,
): Promise<FormResponse> {
  return createRecord(db, formResponseList, caller, submission.id, async tx => {
    const form = await formToFill(tx, caller, submission);
    const answers = checkedAnswers(form, submission.answers, language);
    const photos = await requireOwnFiles(
      tx,
      caller,
      form.fields
        .filter(
          ({ type, key }) => type === 'photo' && Object.hasOwn(answers, key),
        )
        .map(({ key }) => String(answers[key])),
      'photo',
    );

    const [added] = await tx
      .insert(formResponses)
      .values({
        ...submission,
        ...ownerOf(caller),
        formName: form.name,
        fields: form.fields,
        answers,
      })
      .onConflictDoNothing({
        target: [
          formResponses.shiftId,
          formResponses.talentId,
          formResponses.formId,
        ],
      })
      .returning({ record: formResponseJson });
    if (!added) {
      throw new Refusal('already_submitted');
    }
    if (photos.length > 0) {
      const { id: responseId, talentId } = added.record;
      await tx
        .insert(formPhotos)
        .values(photos.map(({ key }) => ({ responseId, talentId, key })));
    }
    return [added];
  });
}
