import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { selectDraftAnswers } from '../redux/selectors/outbox';
import type { RecordDraftId } from '../redux/types/outbox';
import { useAppSelector } from './useAppSelector';
import { type SchemaForm, useSchemaForm } from './useSchemaForm';
import { useServices } from './useServices';

export interface DraftControls {
  /** The form opened on a draft that was left earlier. */
  resumed: boolean;
  /** The latest change could not be written to the phone. */
  failed: boolean;
  discard: () => Promise<void>;
  restart: () => Promise<void>;
}

export interface DraftedForm<
  Typed extends FieldValues,
  Valid,
> extends SchemaForm<Typed, Valid> {
  draft: DraftControls;
}

/** Whether there was such a draft when the screen opened. */
export function useHadDraft(id: RecordDraftId): boolean {
  const { store } = useServices();
  return useState(
    () => selectDraftAnswers(store.getState(), id) !== undefined,
  )[0];
}

/** `useSchemaForm`, with each change written to the phone, so that it outlives the app. */
export function useDraftedForm<Typed extends FieldValues, Valid>(
  id: RecordDraftId,
  schema: z.ZodType<Valid, Typed>,
  initial: NoInfer<DefaultValues<Typed>>,
  save: (values: Valid) => Promise<unknown>,
  onSaved: () => void,
): DraftedForm<Typed, Valid> {
  const { drafts, device } = useServices();
  const kept = useAppSelector(state => selectDraftAnswers(state, id));
  const [blank] = useState(initial);
  const [resumed, setResumed] = useState(kept !== undefined);
  const [failed, setFailed] = useState(false);

  const discard = (): Promise<void> =>
    drafts.discard(id).catch(device.crashReports.report);

  const schemaForm = useSchemaForm(
    schema,
    { ...blank, ...kept },
    values => save(values).then(discard),
    onSaved,
  );
  const { form } = schemaForm;

  function keep(): void {
    const answers = form.getValues();
    (isEqual(answers, blank)
      ? discard()
      : drafts.save({ ...id, answers })
    ).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }

  return {
    ...schemaForm,
    unsaved: kept !== undefined,
    bind(name) {
      const binding = schemaForm.bind(name);
      return {
        ...binding,
        onChange(value) {
          binding.onChange(value);
          keep();
        },
      };
    },
    draft: {
      resumed,
      failed,
      discard,
      restart() {
        form.reset(blank);
        setResumed(false);
        return discard();
      },
    },
  };
}
