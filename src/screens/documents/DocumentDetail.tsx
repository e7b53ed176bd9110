import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Files from 'lucide-react-native/icons/files';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ContactAgency } from '../../components/buttons/ContactAgency';
import { Notice } from '../../components/feedback/Notice';
import { RecordHeading } from '../../components/headers/RecordHeading';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { Attachment } from '../../components/media/Attachment';
import { useFormat } from '../../hooks/useFormat';
import {
  type DocumentView,
  isCorrectable,
} from '../../redux/selectors/documents';
import { EntryActions } from '../outbox/EntryActions';
import { ReviewStatus } from '../outbox/ReviewStatus';
import { ChangeButtons } from './ChangeButtons';
import { DocumentPill } from './DocumentPill';
import { TYPE_ICONS } from './type-icons';
import { useDocumentWords } from './useDocumentWords';
import { useQualifications } from './useQualifications';

interface DocumentDetailProps {
  view: DocumentView;
}

export function DocumentDetail({
  view,
}: DocumentDetailProps): React.JSX.Element {
  const { id, document, standing, group, successor, renewing } = view;
  const { entry } = document;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const { name, type, expiry, warning } = useDocumentWords(view);
  const proven = useQualifications().find(
    each => each.id === document.qualificationId,
  );

  function footer(): React.JSX.Element | null {
    if (entry) {
      return <EntryActions entry={entry} />;
    }
    if (isCorrectable(document)) {
      return <ChangeButtons id={id} />;
    }
    return group === 'attention' ? (
      <Button
        label={t('documents.replace')}
        onPress={() => navigate('DocumentForm', { replacesId: id })}
      />
    ) : null;
  }

  return (
    <RecordScreen title={t('documents.document')} footer={footer()}>
      <RecordHeading
        icon={TYPE_ICONS[document.type]}
        kind={type}
        title={name}
      />
      <ReviewStatus record={document} next={t(`documents.next.${standing}`)}>
        <DocumentPill standing={standing} />
      </ReviewStatus>
      <Notice tone="warning" icon={CalendarClock} message={warning} />
      <Attachment
        source={entry?.file ?? document.fileKey}
        mimeType={document.mimeType}
        fileName={document.fileName}
        label={name}
      />
      <RowGroup>
        {proven && (
          <ListRow
            icon={BadgeCheck}
            title={t('documents.proves', { name: proven.name })}
          />
        )}
        <ListRow icon={Calendar} title={expiry} />
        <ListRow
          icon={FileUp}
          title={t('documents.added', {
            date: format.date(document.createdAt, 'dated'),
          })}
        />
        {successor && (
          <ListRow
            icon={Files}
            title={t('documents.replacement')}
            detail={renewing ? t('documents.awaitingReplacement') : undefined}
            onPress={() => navigate('Document', { id: successor.id })}
          />
        )}
      </RowGroup>
      {standing === 'rejected' && <ContactAgency />}
    </RecordScreen>
  );
}
