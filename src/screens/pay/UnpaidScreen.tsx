import { type Adjustment, subtractDecimals } from '@callmark/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ContactAgency } from '../../components/buttons/ContactAgency';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import type { UnpaidExpense } from '../../redux/selectors/pay-check';
import { payStatusOf, type Work, worthOf } from '../../redux/selectors/work';
import { AmountRow } from './parts/AmountRow';
import { ExpenseAmountRow } from './parts/ExpenseAmountRow';
import { Remark } from './parts/Remark';
import { ShiftAmountRow } from './parts/ShiftAmountRow';
import { AmountList } from './parts/AmountList';
import { Total } from './parts/Total';
import { WorkRemark } from './parts/WorkRemark';
import { usePayCheck } from './usePayCheck';
import { usePayWords } from './usePayWords';

type Item = Work | UnpaidExpense | Adjustment;

/** By whose move it is: the person's, the phone's, a reviewer's or payroll's. */
const GROUPS = ['needsTimes', 'unsent', 'held', 'ready'] as const;

function groupOf(item: Item): (typeof GROUPS)[number] {
  const hold = 'hold' in item && item.hold;
  if (hold === 'missing_check_in' || hold === 'missing_check_out') {
    return 'needsTimes';
  }
  if ('shift' in item && payStatusOf(item) === 'unsent') {
    return 'unsent';
  }
  return hold ? 'held' : 'ready';
}

function WorkRow({ work }: { work: Work }): React.JSX.Element {
  const { shift, pay, owed, instalments } = work;
  const { t } = useTranslation();
  const { money, lineName } = usePayWords();
  const worth = worthOf(work);
  const correction = owed !== null && worth !== null && instalments.length > 0;
  const reason = correction
    ? t('pay.correction', {
        now: money(worth),
        earlier: money(subtractDecimals(worth, owed)),
      })
    : !pay?.hours && pay?.lines.map(lineName).join(' · ');
  return (
    <>
      <ShiftAmountRow
        shift={shift}
        hours={pay?.hours}
        amount={owed}
        correction={correction}
      >
        {reason ? <Text variant="detail">{reason}</Text> : null}
      </ShiftAmountRow>
      <WorkRemark work={work} />
    </>
  );
}

function UnpaidRow({ item }: { item: Item }): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { signed } = usePayWords();
  if ('shift' in item) {
    return <WorkRow work={item} />;
  }
  return 'category' in item ? (
    <>
      <ExpenseAmountRow expense={item} amount={item.amount} />
      {item.hold && (
        <Remark message={t(`pay.holds.${item.hold}`)}>
          <ContactAgency />
        </Remark>
      )}
    </>
  ) : (
    <AmountRow
      title={item.description}
      detail={`${format.day(item.date)} · ${t('pay.adjustment')}`}
      amount={signed(item.amount)}
    />
  );
}

export function UnpaidScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const check = usePayCheck();
  const all = [
    ...check.missed,
    ...check.unpaidWork,
    ...check.unpaidExpenses,
    ...check.unpaidAdjustments,
  ];
  const items = GROUPS.flatMap(group =>
    all.filter(item => groupOf(item) === group),
  );
  return (
    <AmountList
      title={t('pay.figures.unpaid.name')}
      summary={
        items[0] && (
          <Total label={t('pay.unpaid.label')} totals={check.totals.unpaid} />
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
