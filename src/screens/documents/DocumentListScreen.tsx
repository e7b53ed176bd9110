import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { RefreshButton } from '../../components/buttons/RefreshButton';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { HeadedList } from '../../components/layout/HeadedList';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../types/routes';
import { DocumentCard } from './DocumentCard';
import { useDocumentViews } from './useDocumentViews';

export function DocumentListScreen({
  navigation,
}: ScreenProps<'DocumentList'>): React.JSX.Element {
  const { t } = useTranslation();
  const views = useDocumentViews();
  return (
    <Screen
      header={
        <ScreenHeader title={t('documents.title')}>
          <RefreshButton />
        </ScreenHeader>
      }
      footer={
        <Button
          icon={Plus}
          label={t('documents.add')}
          onPress={() => navigation.navigate('DocumentForm')}
        />
      }
    >
      <ConnectionBanner />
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
    </Screen>
  );
}
