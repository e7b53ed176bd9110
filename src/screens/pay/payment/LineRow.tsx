import type { Payment } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { selectExpensesById } from '../../../redux/selectors/records';
import { selectShift } from '../../../redux/selectors/shifts';
import { AmountRow } from '../parts/AmountRow';
import { ExpenseAmountRow } from '../parts/ExpenseAmountRow';
import { Remark } from '../parts/Remark';
import { ShiftAmountRow } from '../parts/ShiftAmountRow';
import { DiscrepancyRemark } from './DiscrepancyRemark';
import type { LineItem } from './line-items';

interface LineRowProps {
  payment: Payment;
  line: LineItem;
}

/** A pay run's lines are worded here, in the app's language. One written by hand keeps the agency's words. */
export const LineRow = memo(function LineRowView({
  payment,
  line,
}: LineRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const shift = useAppSelector(state => selectShift(state, line.shiftId ?? ''));
  const expense = useAppSelector(
    state => selectExpensesById(state)[line.expenseId ?? ''],
  );

  if (expense) {
    return (
      <>
        <ExpenseAmountRow expense={expense} amount={line.amount} />
        {line.amount !== expense.amount && (
          <Remark
            message={t('pay.discrepancy.expense', {
              amount: format.money(expense.amount, expense.currency),
            })}
          />
        )}
      </>
    );
  }
  return (
    <>
      {shift && line.hours ? (
        <ShiftAmountRow
          shift={shift}
          hours={line.hours}
          amount={line.amount}
          correction={line.correction}
        />
      ) : (
        <AmountRow
          title={line.description}
          detail={shift && `${format.date(shift.callTime)} · ${shift.title}`}
          amount={format.money(line.amount, payment.currency)}
          onPress={shift && (() => navigate('Shift', { id: shift.id }))}
        />
      )}
      {shift && line.closing && (
        <DiscrepancyRemark payment={payment} shift={shift} />
      )}
    </>
  );
});
