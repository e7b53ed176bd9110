import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import type { OutboxEntry } from '../../redux/types/outbox';
import { refusalWords } from './refusal-words';

interface RefusalNoticeProps {
  entry: OutboxEntry | undefined;
}

/** Heads the form in which a refused entry is fixed. */
export function RefusalNotice({
  entry,
}: RefusalNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Notice
      title={t('outbox.refused')}
      message={entry?.refusal && refusalWords(entry.refusal)}
    />
  );
}
