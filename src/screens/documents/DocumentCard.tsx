import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '../../components/list-items/RecordCard';
import { Fact } from '../../components/text/Fact';
import type { DocumentView } from '../../redux/selectors/documents';
import { DocumentPill } from './DocumentPill';
import { TYPE_ICONS } from './type-icons';
import { useDocumentWords } from './useDocumentWords';

interface DocumentCardProps {
  view: DocumentView;
}

export const DocumentCard = memo(function DocumentCardView({
  view,
}: DocumentCardProps): React.JSX.Element {
  const { id, document, standing, renewing } = view;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { name, type, expiry, warning } = useDocumentWords(view);
  return (
    <RecordCard
      record={document}
      icon={TYPE_ICONS[document.type]}
      title={name}
      detail={type ? `${type} · ${expiry}` : expiry}
      status={<DocumentPill standing={standing} />}
      onPress={() => navigate('Document', { id })}
    >
      {warning ? (
        <Fact icon={CalendarClock} color="warning">
          {warning}
        </Fact>
      ) : null}
      {renewing && (
        <Fact icon={Hourglass}>{t('documents.awaitingReplacement')}</Fact>
      )}
    </RecordCard>
  );
});
