import type { FormField } from '@callmark/contract';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout/Stack';
import { RowGroup } from '../../components/list-items/RowGroup';
import { Text } from '../../components/text/Text';
import type { DraftAnswers } from '../../redux/types/outbox';
import { space } from '../../themes/metrics';
import { answerTo, isAnswered } from './answers';
import { GivenAnswer } from './GivenAnswer';

interface AnswerListProps {
  fields: readonly FormField[];
  answers: DraftAnswers;
}

export function AnswerList({
  fields,
  answers,
}: AnswerListProps): React.JSX.Element {
  // The agency may have removed a question since it was answered.
  const removed = Object.keys(answers)
    .filter(
      key =>
        isAnswered(answers[key]) && !fields.some(field => field.key === key),
    )
    .map((key): FormField => ({
      key,
      label: key,
      type: 'text',
      options: [],
      required: false,
    }));
  return (
    <RowGroup>
      {[...fields, ...removed].map(field => (
        <Stack key={field.key} gap="xs" style={styles.answer}>
          <Text variant="detail" color="muted">
            {field.label}
          </Text>
          <GivenAnswer field={field} answer={answerTo(field, answers)} />
        </Stack>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  answer: { padding: space.lg },
});
