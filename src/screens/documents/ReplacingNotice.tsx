import { useTranslation } from 'react-i18next';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { Text } from '../../components/text/Text';
import type { DocumentView } from '../../redux/selectors/documents';
import { useDocumentWords } from './useDocumentWords';

interface ReplacingNoticeProps {
  view: DocumentView;
}

export function ReplacingNotice({
  view,
}: ReplacingNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  const { name } = useDocumentWords(view);
  return (
    <>
      <Text color="muted">
        {t('documents.replacing', { name })}
        {view.expiring && ` ${t('documents.staysValid')}`}
      </Text>
      {view.document.status === 'rejected' && (
        <ReviewerNote note={view.document.reviewerNote} />
      )}
    </>
  );
}
