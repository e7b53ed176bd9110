import type { Payment } from '@callmark/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactAgency } from '../../../components/buttons/ContactAgency';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { selectExpensesById } from '../../../redux/selectors/records';
import { selectShift } from '../../../redux/selectors/shifts';
import { AmountRow } from '../parts/AmountRow';
import { ExpenseAmountRow } from '../parts/ExpenseAmountRow';
import { Remark } from '../parts/Remark';
import type { LineItem } from './line-items';
import { ShiftLines } from './ShiftLines';

interface LineRowProps {
  payment: Payment;
  item: LineItem;
}

/** A pay run's lines are worded here, in the app's language. One written by hand keeps the agency's words. */
export const LineRow = memo(function LineRowView({
  payment,
  item,
}: LineRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ shiftId, expenseId, amount }] = item.lines;
  const shift = useAppSelector(state => selectShift(state, shiftId ?? ''));
  const expense = useAppSelector(
    state => selectExpensesById(state)[expenseId ?? ''],
  );

  if (shift) {
    return <ShiftLines payment={payment} shift={shift} item={item} />;
  }
  return expense ? (
    <>
      <ExpenseAmountRow expense={expense} amount={amount} />
      {amount !== expense.amount && (
        <Remark
          message={t('pay.remarks.expense', {
            amount: format.money(expense.amount, expense.currency),
          })}
        >
          <ContactAgency />
        </Remark>
      )}
    </>
  ) : (
    <>
      {item.lines.map((line, index) => (
        <AmountRow
          key={index}
          title={line.description}
          amount={format.money(line.amount, payment.currency)}
        />
      ))}
    </>
  );
});
