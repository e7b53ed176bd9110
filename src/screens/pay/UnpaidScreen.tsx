import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/headers/SectionHeader';
import type { UnpaidExpense } from '../../redux/selectors/pay-check';
import { isOnRecord, type Work } from '../../redux/selectors/work';
import { ExpenseAmountRow } from './parts/ExpenseAmountRow';
import { QueryButton } from './parts/QueryButton';
import { Remark } from './parts/Remark';
import { ShiftAmountRow } from './parts/ShiftAmountRow';
import { Statement } from './parts/Statement';
import { Total } from './parts/Total';
import { usePayCheck } from './usePayCheck';

type Item = Work | UnpaidExpense;

function groupOf(item: Item): 'held' | 'missed' | 'ready' {
  if (item.hold) {
    return 'held';
  }
  return 'shift' in item && !isOnRecord(item) ? 'missed' : 'ready';
}

function UnpaidRow({ item }: { item: Item }): React.JSX.Element {
  const { t } = useTranslation();
  const reason = groupOf(item) === 'missed' ? 'missed' : item.hold;
  const theirMove = reason === 'missed' || reason === 'missing_check_out';
  return (
    <>
      {'shift' in item ? (
        <ShiftAmountRow
          shift={item.shift}
          hours={item.hours}
          amount={item.owed}
          correction={item.lines.length > 0}
        />
      ) : (
        <ExpenseAmountRow expense={item} amount={item.amount} />
      )}
      {reason && (
        <Remark urgent={theirMove} message={t(`pay.holds.${reason}`)}>
          {(theirMove || reason === 'overrun') && (
            <QueryButton shiftId={item.id} />
          )}
        </Remark>
      )}
    </>
  );
}

export function UnpaidScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { unpaidWork, unpaidExpenses, missed, totals } = usePayCheck();
  const unpaid = [...unpaidWork, ...unpaidExpenses];
  const items = [
    ...unpaid.filter(({ hold }) => hold),
    ...missed,
    ...unpaid.filter(({ hold }) => !hold),
  ];
  return (
    <Statement
      title={t('pay.unpaid.title')}
      summary={
        items[0] && (
          <Total label={t('pay.unpaid.label')} totals={totals.unpaid} />
        )
      }
      data={items}
      groupOf={groupOf}
      renderHeading={item => (
        <SectionHeader title={t(`pay.unpaid.${groupOf(item)}`)} />
      )}
      renderRow={item => <UnpaidRow item={item} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          title={t('pay.figures.unpaid.none')}
          message={t('pay.unpaid.emptyDetail')}
        />
      }
    />
  );
}
