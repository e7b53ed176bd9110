import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { HeadedList } from '../../components/layout/HeadedList';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import type { ScreenProps } from '../../types/routes';
import { DocumentCard } from './DocumentCard';
import { QualificationRows } from './QualificationRows';
import { useDocumentViews } from './useDocumentViews';
import { useQualifications } from './useQualifications';

export function DocumentListScreen({
  navigation,
}: ScreenProps<'DocumentList'>): React.JSX.Element {
  const { t } = useTranslation();
  const views = useDocumentViews();
  const qualifications = useQualifications();
  const required = qualifications.filter(each => each.requiredOfEveryone);
  const others = qualifications.filter(
    ({ id, requiredOfEveryone }) =>
      !requiredOfEveryone &&
      !views.some(
        ({ document, group }) =>
          document.qualificationId === id && group !== 'past',
      ),
  );
  return (
    <SyncedScreen
      title={t('documents.title')}
      footer={
        <Button
          icon={Plus}
          label={t('documents.add')}
          onPress={() => navigation.navigate('DocumentForm')}
        />
      }
    >
      <HeadedList
        data={views}
        headingOf={({ group }) => t(`documents.groups.${group}`)}
        renderRow={view => <DocumentCard view={view} />}
        ListHeaderComponent={
          required.length > 0 ? (
            <QualificationRows
              title={t('documents.groups.required')}
              qualifications={required}
            />
          ) : null
        }
        ListFooterComponent={
          others.length > 0 ? (
            <QualificationRows
              title={t('documents.groups.others')}
              qualifications={others}
            />
          ) : null
        }
        empty={
          <EmptyState
            icon={FileText}
            title={t('documents.empty')}
            message={t('documents.emptyDetail')}
          />
        }
      />
    </SyncedScreen>
  );
}
