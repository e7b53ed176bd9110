import { sumDecimals, toHundredths } from '@callmark/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { useToday } from '../../../hooks/useToday';
import { FIGURES, type PayCheck } from '../../../redux/selectors/pay-check';
import {
  selectExpensesById,
  selectShiftsById,
} from '../../../redux/selectors/records';
import { space } from '../../../themes/metrics';
import { firstOfMonth } from '../../../utils/agency-days';
import { usePayWords } from '../usePayWords';
import { MonthBar } from './MonthBar';
import { figuresIn, type MonthPay, payByMonth } from './pay-by-month';
import { Swatch } from './Swatch';

/** A cut in hours can make a figure negative. The words show it; a bar cannot. */
function heightOf(month: MonthPay): number {
  return FIGURES.reduce(
    (sum, figure) => sum + Math.max(0, toHundredths(month[figure])),
    0,
  );
}

interface PayChartProps {
  check: PayCheck;
}

export function PayChart({ check }: PayChartProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { money, month: monthName } = usePayWords();
  const { agency } = useSignedIn();
  const today = useToday();
  const shifts = useAppSelector(selectShiftsById);
  const expenses = useAppSelector(selectExpensesById);
  const months = useMemo(
    () => payByMonth(check, { shifts, expenses, agency, today }),
    [check, shifts, expenses, agency, today],
  );
  const [chosen, setChosen] = useState(() => firstOfMonth(today));

  const shown = months.find(({ firstDay }) => firstDay === chosen) ?? months[0];
  const scale = Math.max(...months.map(heightOf));
  if (!shown || scale === 0) {
    return null;
  }
  const figures = figuresIn(shown);
  return (
    <Card>
      <Row spread wrap>
        <Text variant="label">{monthName(shown.firstDay)}</Text>
        <Text variant="detail" color="muted">
          {t('pay.chart.total', {
            amount: money(sumDecimals(figures.map(figure => shown[figure]))),
          })}
        </Text>
      </Row>
      <View
        role="radiogroup"
        aria-label={t('pay.chart.title')}
        style={styles.bars}
      >
        {months.map(month => (
          <MonthBar
            key={month.firstDay}
            month={month}
            scale={scale}
            selected={month === shown}
            onPress={() => setChosen(month.firstDay)}
          />
        ))}
      </View>
      <Row wrap style={styles.key}>
        {figures.map(figure => (
          <Row key={figure} gap="xs" style={styles.entry}>
            <Swatch figure={figure} width={24} height={12} />
            <Text variant="caption" color="muted">
              {t(`pay.chart.key.${figure}`)} {money(shown[figure])}
            </Text>
          </Row>
        ))}
        {figures.length === 0 && (
          <Text variant="caption" color="muted">
            {t('pay.chart.nothing')}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The margin keeps each of the six columns a thumb wide on the narrowest phone.
  bars: { flexDirection: 'row', marginHorizontal: -space.xs },
  key: { columnGap: space.md },
  entry: { maxWidth: '100%' },
});
