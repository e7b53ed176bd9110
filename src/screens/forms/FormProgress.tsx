import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import type { DraftAnswers } from '../../redux/types/outbox';
import { space } from '../../themes/metrics';
import { isAnswered } from './answers';

interface FormProgressProps {
  answers: DraftAnswers;
  saved: boolean;
  faultCount: number;
}

/** Stays in view above the questions. */
export function FormProgress({
  answers,
  saved,
  faultCount,
}: FormProgressProps): React.JSX.Element {
  const { t } = useTranslation();
  const all = Object.values(answers);
  const answered = all.filter(isAnswered).length;
  return (
    <Stack gap="sm" style={styles.progress}>
      <Row spread>
        <Text
          variant="caption"
          color={faultCount > 0 ? 'danger' : 'muted'}
          maxFontSizeMultiplier={1.3}
        >
          {faultCount > 0
            ? t('forms.toMend', { count: faultCount })
            : t('forms.answered', { answered, total: all.length })}
        </Text>
        {saved && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {t('forms.draftSaved')}
          </Text>
        )}
      </Row>
      <ProgressBar share={answered / all.length} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
