import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-items/ListRow';
import { LeadingIcon } from '../../components/text/LeadingIcon';
import { useDocumentViews } from './useDocumentViews';
import { useQualifications } from './useQualifications';

/** The row in Profile that opens Documents, and says when one needs attention. */
export function DocumentsRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const needy = useDocumentViews().filter(({ group }) => group === 'attention');
  const lacking = useQualifications().filter(
    ({ id, requiredOfEveryone, status }) =>
      requiredOfEveryone &&
      status !== 'valid' &&
      status !== 'pending' &&
      !needy.some(({ document }) => document.qualificationId === id),
  );
  const count = needy.length + lacking.length;
  const need =
    lacking.length === 0 && needy.every(({ expiring }) => expiring)
      ? 'expiring'
      : 'attention';
  return (
    <ListRow
      icon={FileText}
      title={t('documents.title')}
      detail={count > 0 ? t(`documents.${need}`, { count }) : undefined}
      onPress={() => navigate('DocumentList')}
    >
      {count > 0 && (
        <LeadingIcon glyph={TriangleAlert} size={18} color="warning" />
      )}
    </ListRow>
  );
}
