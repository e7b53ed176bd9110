import type { Day } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { space } from '../../themes/metrics';
import { useWeekdayName } from '../availability/useWeekdayName';
import { WEEK } from '../availability/week';
import { DayCell } from './DayCell';
import { MarkSymbol } from './MarkSymbol';
import { type DayPlan, MARKS, weeksOf } from './month-plan';

interface MonthGridProps {
  days: readonly DayPlan[];
  today: Day;
  /** Any day in it. */
  month: Day;
  onChoose: (day: Day) => void;
}

export function MonthGrid({
  days,
  today,
  month,
  onChoose,
}: MonthGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const weekdayName = useWeekdayName();
  const isCompact = useIsCompact();
  return (
    <View style={isCompact && styles.wide}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEK.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.2}
            centered
            grow
          >
            {weekdayName(weekday, 'weekdayShort')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={format.day(month, 'month')}>
        {weeksOf(days).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((plan, column) => (
              <View key={column} style={styles.day}>
                {plan && (
                  <DayCell plan={plan} today={today} onChoose={onChoose} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {MARKS.map(mark => (
          <Row key={mark} gap="xs" style={isCompact && styles.twoAcross}>
            <MarkSymbol mark={mark} />
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {t(`calendar.marks.${mark}`)}
            </Text>
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven days of 44 points need more than a narrow phone's margins leave.
  wide: { marginHorizontal: -space.md },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: space.xs },
  day: { flex: 1 },
  twoAcross: { width: '38%' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingTop: space.sm,
  },
});
