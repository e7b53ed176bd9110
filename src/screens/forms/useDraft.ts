import { useCallback, useMemo, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import type { ShiftForm } from '../../redux/selectors/forms';
import { selectDraftAnswers } from '../../redux/selectors/outbox';
import { selectShownResponsesByForm } from '../../redux/selectors/pending';
import type { RootState } from '../../redux/store/store';
import {
  type Draft,
  type DraftAnswers,
  formKey,
} from '../../redux/types/outbox';
import { type DraftAnswer, fitAnswers } from './answers';

interface FormDraft {
  answers: DraftAnswers;
  answer: (key: string, value: DraftAnswer) => void;
  saving: 'unstarted' | 'saved' | 'failed';
  /** The agency changed the form after the first answer. */
  edited: boolean;
}

function selectSavedAnswers(
  state: RootState,
  of: Omit<Draft, 'answers'>,
): DraftAnswers | undefined {
  return (
    selectDraftAnswers(state, of) ??
    selectShownResponsesByForm(state)[formKey(of)]?.entry?.answers
  );
}

/** A form's answers so far, which are saved as they change. A refused submission is where they start. */
export function useDraft({ shift, form }: ShiftForm): FormDraft {
  const { drafts, device } = useServices();
  const store = useStore<RootState>();
  const { fields } = form;
  const of = useMemo(
    () => ({ shiftId: shift.id, formId: form.id }),
    [shift.id, form.id],
  );
  const saved = useAppSelector(state => selectSavedAnswers(state, of));
  const answers = fitAnswers(fields, saved ?? {});
  const [failed, setFailed] = useState(false);

  // Remembered, since the next answer brings the draft into line.
  const [seen, setSeen] = useState({ version: form.updatedAt, edited: false });
  const outdated = saved !== undefined && !shallowEqual(saved, answers);
  if (seen.version !== form.updatedAt || (outdated && !seen.edited)) {
    setSeen({ version: form.updatedAt, edited: saved !== undefined });
  }

  const answer = useCallback(
    (key: string, value: DraftAnswer) => {
      // Read afresh: a photo arrives long after the tap that asked for it.
      const latest = selectSavedAnswers(store.getState(), of) ?? {};
      drafts
        .save({
          ...of,
          answers: fitAnswers(fields, { ...latest, [key]: value }),
        })
        .then(
          () => setFailed(false),
          error => {
            device.crashReports.report(error);
            setFailed(true);
          },
        );
    },
    [device, drafts, fields, of, store],
  );

  const saving = failed ? 'failed' : 'saved';
  return {
    answers,
    answer,
    saving: saved ? saving : 'unstarted',
    edited: seen.edited,
  };
}
