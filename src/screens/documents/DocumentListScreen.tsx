import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { HeadedList } from '../../components/layout/HeadedList';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import type { ScreenProps } from '../../types/routes';
import { DocumentCard } from './DocumentCard';
import { useDocumentViews } from './useDocumentViews';

export function DocumentListScreen({
  navigation,
}: ScreenProps<'DocumentList'>): React.JSX.Element {
  const { t } = useTranslation();
  const views = useDocumentViews();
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
