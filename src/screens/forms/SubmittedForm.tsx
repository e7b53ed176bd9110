import type { Shift } from '@callmark/contract';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusPill } from '../../components/badges/StatusPill';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { Stack } from '../../components/layout/Stack';
import { RowGroup } from '../../components/list-items/RowGroup';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import type { ShownFormResponse } from '../../redux/selectors/pending';
import { space } from '../../themes/metrics';
import { ReviewStatus } from '../outbox/ReviewStatus';
import { FormHeading } from './FormHeading';
import { GivenAnswer } from './GivenAnswer';
import { answerTo } from './answers';

interface SubmittedFormProps {
  response: ShownFormResponse;
  shift: Shift | undefined;
}

export function SubmittedForm({
  response,
  shift,
}: SubmittedFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { formName, fields, answers, submittedAt } = response;
  return (
    <RecordScreen title={t('forms.title')}>
      <FormHeading name={formName} shift={shift} />
      <ReviewStatus record={response} next={t('forms.readOnly')}>
        <StatusPill
          tone="accent"
          icon={Check}
          label={t('forms.submittedAt', {
            date: format.date(submittedAt),
            time: format.time(submittedAt),
          })}
        />
      </ReviewStatus>
      <RowGroup>
        {fields.map(field => (
          <Stack key={field.key} gap="xs" style={styles.answer}>
            <Text variant="detail" color="muted">
              {field.label}
            </Text>
            <GivenAnswer field={field} answer={answerTo(field, answers)} />
          </Stack>
        ))}
      </RowGroup>
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  answer: { padding: space.lg },
});
