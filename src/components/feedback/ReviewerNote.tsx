import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

interface ReviewerNoteProps {
  note: string | null;
}

export function ReviewerNote({ note }: ReviewerNoteProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon={MessageSquareText}
      title={t('common.reviewerNote')}
      message={note}
    />
  );
}
