import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Stack } from '../../components/layout/Stack';
import { Fact } from '../../components/text/Fact';
import { useWording } from '../../hooks/useWording';
import type { ShiftForm } from '../../redux/selectors/forms';
import type { OutboxEntry } from '../../redux/types/outbox';
import { space } from '../../themes/metrics';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { FormHeading } from './FormHeading';
import { FormProgress } from './FormProgress';
import { Question } from './Question';
import { useDraft } from './useDraft';
import { useSubmission } from './useSubmission';

interface FormFillProps extends ShiftForm {
  /** An earlier submission that the server would not take. */
  refused: OutboxEntry | undefined;
}

export function FormFill({ refused, ...of }: FormFillProps): React.JSX.Element {
  const { t } = useTranslation();
  const wording = useWording();
  const { answers, answer, saving, edited } = useDraft(of);
  const { submit, attempt, faults, barred } = useSubmission(
    of,
    answers,
    Boolean(refused),
  );
  return (
    <Screen
      header={<ScreenHeader title={t('forms.title')} />}
      footer={
        <>
          {saving === 'failed' && <Notice message={t('forms.draftUnsaved')} />}
          {barred ? (
            <Notice tone="warning" message={barred} />
          ) : (
            <ActionButton label={t('forms.submit')} action={submit} />
          )}
        </>
      }
    >
      <FormProgress
        answers={answers}
        saved={saving === 'saved'}
        faultCount={faults.size}
      />
      <Scroll style={styles.questions}>
        <Stack gap="md">
          <FormHeading name={of.form.name} shift={of.shift} />
          <RefusalNotice entry={refused} />
          {edited && <Notice tone="info" message={t('forms.edited')} />}
        </Stack>
        {of.form.fields.map(field => (
          <Question
            key={field.key}
            field={field}
            value={answers[field.key]}
            error={wording.fault(faults.get(field.key))}
            attempt={attempt}
            onAnswer={answer}
          />
        ))}
        <Fact icon={Lock}>{t('forms.final')}</Fact>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  questions: { gap: space.xl },
});
