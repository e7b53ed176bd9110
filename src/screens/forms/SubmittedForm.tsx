import type { Shift } from '@callmark/contract';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/badges/StatusPill';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { useFormat } from '../../hooks/useFormat';
import type { ShownFormResponse } from '../../redux/selectors/pending';
import { ReviewStatus } from '../outbox/ReviewStatus';
import { AnswerList } from './AnswerList';
import { FormHeading } from './FormHeading';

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
      <AnswerList fields={fields} answers={answers} />
    </RecordScreen>
  );
}
