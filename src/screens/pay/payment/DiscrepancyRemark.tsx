import type { Payment, Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { selectWorkOn } from '../../../redux/selectors/work';
import { QueryButton } from '../parts/QueryButton';
import { QueryPill } from '../parts/QueryPill';
import { Remark } from '../parts/Remark';
import { usePayWords } from '../usePayWords';
import { discrepancyOn } from './discrepancy';

interface DiscrepancyRemarkProps {
  payment: Payment;
  shift: Shift;
}

export function DiscrepancyRemark({
  payment,
  shift,
}: DiscrepancyRemarkProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { money, signed, calculation } = usePayWords();
  const work = useAppSelector(selectWorkOn)(shift);
  const found = discrepancyOn(payment, work);

  if (!found) {
    return null;
  }
  if (found.kind === 'corrected') {
    const period = format.days(found.by.periodStart, found.by.periodEnd);
    return <Remark message={t('pay.discrepancy.corrected', { period })} />;
  }
  if (found.kind === 'changed') {
    const difference = signed(found.difference);
    return <Remark message={t('pay.discrepancy.changed', { difference })} />;
  }
  return (
    <Remark
      urgent={found.kind !== 'more'}
      message={t(`pay.discrepancy.${found.kind}`, {
        difference: money(found.difference),
        calculation: calculation(shift, found.hours),
        expected: money(found.expected),
      })}
    >
      {work.hold === 'open_query' ? (
        <QueryPill status="open" />
      ) : (
        <QueryButton shiftId={shift.id} />
      )}
    </Remark>
  );
}
