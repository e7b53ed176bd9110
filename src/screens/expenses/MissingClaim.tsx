import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/layout/MissingRecord';

export function MissingClaim(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <MissingRecord
      screenTitle={t('expenses.claim')}
      icon={ReceiptText}
      title={t('expenses.missing')}
      message={t('expenses.missingDetail')}
    />
  );
}
