import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/list-items/ListRow';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectExpensesNewestFirst } from '../../../redux/selectors/expenses';

export function ExpensesLink(): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = useAppSelector(selectExpensesNewestFirst).filter(
    ({ status, entry }) => status === 'submitted' && !entry?.refusal,
  ).length;
  return (
    <ListRow
      icon={ReceiptText}
      title={t('pay.expenses.title')}
      detail={
        count > 0
          ? t('pay.expenses.waiting', { count })
          : t('pay.expenses.invitation')
      }
      onPress={() => navigate('ExpenseList')}
    />
  );
}
