import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/layout/MissingRecord';

export function MissingDocument(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <MissingRecord
      screenTitle={t('documents.document')}
      icon={FileText}
      title={t('documents.missing')}
      message={t('documents.missingDetail')}
    />
  );
}
