import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Button } from '../buttons/Button';
import { DiscardSheet } from './DiscardSheet';

interface DiscardGuardProps {
  unsaved: boolean;
  /** For a form that keeps a draft, which the person may also leave for later. */
  discardDraft?: () => Promise<void>;
}

/** Asks before the back button, the swipe, Android's back or a switch of agency loses what was typed. */
export function DiscardGuard({
  unsaved,
  discardDraft,
}: DiscardGuardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askBeforeSwitching } = useServices().agencies;
  const [question, setQuestion] = useState<{
    answer: (leaves: boolean) => void;
  } | null>(null);

  usePreventRemove(unsaved, ({ data }) =>
    setQuestion({
      answer: leaves => leaves && navigation.dispatch(data.action),
    }),
  );
  useEffect(() => {
    if (unsaved) {
      return askBeforeSwitching(
        () => new Promise(answer => setQuestion({ answer })),
      );
    }
  }, [unsaved, askBeforeSwitching]);

  function close(leaves: boolean): void {
    question?.answer(leaves);
    setQuestion(null);
  }

  return (
    question && (
      <DiscardSheet
        onConfirm={() => {
          question.answer(true);
          return discardDraft?.();
        }}
        onClose={() => close(false)}
      >
        {discardDraft && (
          <Button
            variant="tinted"
            label={t('common.draft.keep')}
            onPress={() => close(true)}
          />
        )}
      </DiscardSheet>
    )
  );
}
