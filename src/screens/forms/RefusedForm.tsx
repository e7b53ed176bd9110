import type { Form, Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { Text } from '../../components/text/Text';
import type { ShownFormResponse } from '../../redux/selectors/pending';
import type { EntryOf } from '../../redux/types/outbox';
import { EntryActions } from '../outbox/EntryActions';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { AnswerList } from './AnswerList';
import { FormHeading } from './FormHeading';

interface RefusedFormProps {
  entry: EntryOf<'form'>;
  form: Form | undefined;
  shift: Shift | undefined;
  /** What the agency has instead, as from another phone. */
  accepted: ShownFormResponse | undefined;
}

/** Answers that cannot be sent again, kept for reading until they are dismissed. */
export function RefusedForm({
  entry,
  form,
  shift,
  accepted,
}: RefusedFormProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <RecordScreen
      title={t('forms.title')}
      footer={<EntryActions entry={entry} />}
    >
      <FormHeading name={form?.name ?? t('forms.title')} shift={shift} />
      <RefusalNotice entry={entry} />
      <Text variant="detail" color="muted">
        {t('forms.onlyHere')}
      </Text>
      <AnswerList fields={form?.fields ?? []} answers={entry.answers} />
      {accepted && (
        <>
          <SectionHeader title={t('forms.accepted')} />
          <AnswerList fields={accepted.fields} answers={accepted.answers} />
        </>
      )}
    </RecordScreen>
  );
}
