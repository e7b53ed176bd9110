import { whyNotFillForm } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type Action, useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWording } from '../../hooks/useWording';
import type { ShiftForm } from '../../redux/selectors/forms';
import { selectApplicationByShift } from '../../redux/selectors/shifts';
import type { DraftAnswers } from '../../redux/types/outbox';
import type { ScreenProps } from '../../types/routes';
import { answerFaults } from './answers';

interface Submission {
  submit: Action;
  attempt: number;
  /** By field key. Empty until the first attempt, and then kept up to date. */
  faults: Map<string, string>;
  /** Why the form cannot be submitted at all. */
  barred: string | null;
}

export function useSubmission(
  { shift, form }: ShiftForm,
  answers: DraftAnswers,
  triedBefore: boolean,
): Submission {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Form'>['navigation']>();
  const { outbox } = useServices();
  const toast = useToast();
  const wording = useWording();
  const { language } = useFormat();
  const booked = useAppSelector(
    state => selectApplicationByShift(state)[shift.id]?.status === 'booked',
  );
  const [attempt, setAttempt] = useState(0);
  const cause = whyNotFillForm(form.id, { booked, formIds: shift.formIds });

  const submit = useAction(async () => {
    Keyboard.dismiss();
    setAttempt(attempt + 1);
    if (answerFaults(form.fields, answers, language).size > 0) {
      return;
    }
    await outbox.submitForm({ shiftId: shift.id, formId: form.id, answers });
    toast(t('forms.completed'));
    if (navigation.isFocused()) {
      navigation.popTo('Shift', { id: shift.id });
    }
  });

  return {
    submit,
    attempt,
    faults:
      attempt > 0 || triedBefore
        ? answerFaults(form.fields, answers, language)
        : new Map(),
    barred: cause && wording.refusal(cause),
  };
}
