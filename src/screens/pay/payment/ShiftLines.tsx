import {
  type Payment,
  type PaymentLine,
  type Shift,
  sumDecimals,
  type TimesheetLine,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { Text } from '../../../components/text/Text';
import { selectWorkOn } from '../../../redux/selectors/work';
import { BreakdownLine } from '../parts/BreakdownLine';
import { Remark } from '../parts/Remark';
import { ShiftAmountRow } from '../parts/ShiftAmountRow';
import { WorkRemark } from '../parts/WorkRemark';
import { usePayWords } from '../usePayWords';
import type { LineItem } from './line-items';

/** With no element, a line was written by hand or, if it has hours, before there were timesheets. */
function asTimesheetLine(line: PaymentLine): TimesheetLine {
  const { element, name, description, hours, correction } = line;
  return {
    ...line,
    kind: element ?? (hours ? 'basic' : 'adjustment'),
    name: name ?? description,
    hours: correction && !element ? null : hours,
  };
}

const totalOf = (parts: readonly { amount: string }[]): string =>
  sumDecimals(parts.map(({ amount }) => amount));

interface ShiftLinesProps {
  payment: Payment;
  shift: Shift;
  item: LineItem;
}

/** What a payment holds for a shift, and what has become of that since. */
export function ShiftLines({
  payment,
  shift,
  item,
}: ShiftLinesProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePayWords();
  const work = useAppSelector(state => selectWorkOn(state)(shift));
  const { instalments, owed, hold } = work;
  const place = instalments.findIndex(each => each.payment.id === payment.id);
  const later = instalments[place + 1]?.payment;
  const correction = item.kind === 'correction';
  const lines = item.lines.map(asTimesheetLine);

  return (
    <>
      <ShiftAmountRow
        shift={shift}
        hours={
          correction ? null : lines.find(({ kind }) => kind === 'basic')?.hours
        }
        amount={totalOf(lines)}
        correction={correction}
      >
        {lines.map((line, index) => (
          <BreakdownLine
            key={index}
            variant="detail"
            label={[words.lineName(line), words.calculation(line, shift)]
              .filter(Boolean)
              .join(' · ')}
            value={words[correction ? 'signed' : 'money'](line.amount)}
          />
        ))}
        {correction && (
          <Text variant="detail" color="muted">
            {t('pay.correction', {
              now: words.money(totalOf(instalments.slice(0, place + 1))),
              earlier: words.money(totalOf(instalments.slice(0, place))),
            })}
          </Text>
        )}
      </ShiftAmountRow>
      {later ? (
        <Remark
          message={t('pay.remarks.corrected', {
            period: format.days(later.periodStart, later.periodEnd),
          })}
        />
      ) : (
        <>
          {owed && !hold ? (
            <Remark
              message={t('pay.remarks.changed', {
                difference: words.signed(owed),
              })}
            />
          ) : null}
          <WorkRemark work={work} />
        </>
      )}
    </>
  );
}
