import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { HeadedList } from '../../components/layout/HeadedList';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { selectExpensesNewestFirst } from '../../redux/selectors/expenses';
import type { ScreenProps } from '../../types/routes';
import { ExpenseCard } from './ExpenseCard';
import { ExpenseTotals } from './ExpenseTotals';

export function ExpenseListScreen({
  navigation,
}: ScreenProps<'ExpenseList'>): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const expenses = useAppSelector(selectExpensesNewestFirst);
  return (
    <SyncedScreen
      title={t('expenses.title')}
      footer={
        <Button
          icon={Plus}
          label={t('expenses.add')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }
    >
      <HeadedList
        data={expenses}
        initialNumToRender={5}
        ListHeaderComponent={expenses.length > 0 ? ExpenseTotals : null}
        headingOf={({ entry, date }) =>
          entry ? t('outbox.title') : format.day(date, 'month')
        }
        renderRow={expense => <ExpenseCard expense={expense} />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('expenses.empty')}
            message={t('expenses.emptyDetail')}
          />
        }
      />
    </SyncedScreen>
  );
}
