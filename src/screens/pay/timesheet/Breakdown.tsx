import { rulesForShift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../../components/layout/Stack';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormat } from '../../../hooks/useFormat';
import { selectPayPolicy } from '../../../redux/selectors/estimates';
import type { Pay, Work } from '../../../redux/selectors/work';
import { space } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';
import { BreakdownLine } from '../parts/BreakdownLine';
import { usePayWords } from '../usePayWords';
import { timeStepsOf } from './paid-time';

interface BreakdownProps {
  work: Work;
  pay: Pay;
}

/** Two sums: from clocked time to paid time, and from paid time to the total. */
export function Breakdown({ work, pay }: BreakdownProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const words = usePayWords();
  const policy = useAppSelector(selectPayPolicy);
  const steps = timeStepsOf(work, policy);
  const { holidayPayPercent } = rulesForShift(work.shift, policy);
  const ruled = [styles.ruled, { borderColor: colors.line }];

  return (
    <Stack gap="xl">
      {steps.length > 0 && (
        <Stack gap="sm">
          {steps.map(({ kind, minutes, times }, index) => (
            <BreakdownLine
              key={kind}
              label={t(`pay.hours.steps.${kind}`)}
              detail={times && format.times(...times)}
              value={
                (index > 0 && minutes > 0 ? '+' : '') + words.minutes(minutes)
              }
            />
          ))}
          <View style={ruled}>
            <BreakdownLine
              variant="strong"
              label={t('pay.hours.paidTime')}
              value={words.hours(pay.hours ?? '0.00')}
            />
          </View>
        </Stack>
      )}
      {pay.lines.length > 0 && (
        <Stack gap="sm">
          {pay.lines.map((line, index) => (
            <BreakdownLine
              key={index}
              label={words.lineName(line)}
              detail={
                line.kind === 'holiday' && holidayPayPercent
                  ? t('pay.hours.holidayShare', {
                      percent: format.number(holidayPayPercent),
                    })
                  : words.calculation(line, work.shift)
              }
              value={words.money(line.amount)}
            />
          ))}
          <View style={ruled}>
            <BreakdownLine
              variant="strong"
              label={t(
                work.isEstimate ? 'pay.hours.estimate' : 'pay.hours.total',
              )}
              value={words.money(pay.total)}
            />
          </View>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ruled: { paddingTop: space.sm, borderTopWidth: 1 },
});
