import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRelatedExpense } from '../../redux/selectors/expenses';
import type { ShownExpense } from '../../redux/selectors/pending';
import { ExpenseCard } from './ExpenseCard';

interface RelatedExpenseProps {
  expense: ShownExpense;
}

/** The expense that counts instead of this one, if there is one. */
export function RelatedExpense({
  expense,
}: RelatedExpenseProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const related = useAppSelector(state => selectRelatedExpense(state, expense));
  const relation = expense.entry ? 'original' : 'copy';
  return related ? (
    <Stack gap="sm">
      <SectionHeader title={t(`expenses.related.${relation}`)} />
      <ExpenseCard expense={related} />
      {relation === 'original' && (
        <Text variant="detail" color="muted">
          {t('expenses.related.advice')}
        </Text>
      )}
    </Stack>
  ) : null;
}
