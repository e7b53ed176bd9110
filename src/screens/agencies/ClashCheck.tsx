import type { Shift } from '@callmark/contract';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Stack } from '../../components/layout/Stack';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import {
  selectClashElsewhere,
  selectOtherAgency,
} from '../../redux/selectors/agencies';
import { space } from '../../themes/metrics';
import { useShiftWords } from '../shifts/parts/useShiftWords';
import { ClashElsewhere } from './ClashElsewhere';

interface Question {
  shift: Shift;
  kind: 'apply' | 'accept';
  answer: (goAhead: boolean) => void;
}

type Check = (shift: Shift, kind: Question['kind']) => Promise<boolean>;

/** Resolves with whether to go ahead, having asked if the shift overlaps a booking at the other agency. */
export const ClashCheckContext = createContext<Check>(async () => true);

interface ClashSheetProps {
  questions: Question[];
  onAnswer: Question['answer'];
}

function ClashSheet({
  questions,
  onAnswer,
}: ClashSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const words = useShiftWords();
  const agency = useAppSelector(state => selectOtherAgency(state)?.name);
  return (
    <ConfirmSheet
      danger
      title={t('agencies.clash.title', { agency })}
      message={t('agencies.clash.message')}
      confirmLabel={t(`agencies.clash.${questions[0]?.kind ?? 'apply'}`)}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    >
      {questions.map(({ shift }) => (
        <Card key={shift.id} style={styles.card}>
          <Stack>
            <Text variant="heading">{shift.title}</Text>
            <Text variant="detail" color="muted">
              {words.when(shift)}
            </Text>
          </Stack>
          <ClashElsewhere shift={shift} />
        </Card>
      ))}
    </ConfirmSheet>
  );
}

interface ClashCheckProps {
  children: ReactNode;
}

/** No server can refuse a clash between two agencies, so the phone asks. Shifts that are applied for together share one sheet. */
export function ClashCheck({ children }: ClashCheckProps): React.JSX.Element {
  const { store } = useServices();
  const [questions, setQuestions] = useState<Question[]>([]);
  const check = useCallback<Check>(
    async (shift, kind) =>
      !selectClashElsewhere(store.getState(), shift) ||
      new Promise<boolean>(answer =>
        setQuestions(earlier => [...earlier, { shift, kind, answer }]),
      ),
    [store],
  );

  function answerAll(goAhead: boolean): void {
    questions.forEach(({ answer }) => answer(goAhead));
    setQuestions([]);
  }

  return (
    <ClashCheckContext value={check}>
      {children}
      {questions.length > 0 && (
        <ClashSheet questions={questions} onAnswer={answerAll} />
      )}
    </ClashCheckContext>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
});
