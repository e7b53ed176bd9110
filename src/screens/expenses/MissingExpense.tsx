import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/layout/MissingRecord';

export function MissingExpense(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <MissingRecord
      screenTitle={t('expenses.expense')}
      icon={ReceiptText}
      title={t('expenses.missing')}
      message={t('expenses.missingDetail')}
    />
  );
}
