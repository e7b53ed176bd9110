import type { Day } from '@callmark/contract';
import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/buttons/Tappable';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { radius } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { ChosenDayContext } from './chosen-day';
import { MARK_LOOKS, MarkSymbol, SYMBOL_SIZE } from './MarkSymbol';
import { type DayPlan, MARKS } from './month-plan';

/** As many as fit across a day on the narrowest phone. */
const MAX_SYMBOLS = 3;

interface DayCellProps {
  plan: DayPlan;
  today: Day;
  onChoose: (day: Day) => void;
}

const Face = memo(function FaceView({
  plan: { day, counts, timeOff },
  today,
  chosen,
  onChoose,
}: DayCellProps & { chosen: boolean }): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const marks = MARKS.filter(mark => counts[mark] > 0);
  const [main] = marks;
  const tone = main && main !== 'open' ? MARK_LOOKS[main].tone : undefined;
  const requested = timeOff?.status === 'requested';
  const isToday = day === today;
  const ink = day < today ? 'muted' : 'text';
  const spoken = [
    format.day(day, 'long'),
    ...(isToday ? [t('calendar.today')] : []),
    ...marks.map(mark =>
      mark === 'timeOff'
        ? t(`calendar.spoken.${requested ? 'requested' : 'timeOff'}`)
        : t(`calendar.spoken.${mark}`, { count: counts[mark] }),
    ),
  ];

  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.join(', ')}
      style={styles.target}
      onPress={() => onChoose(day)}
    >
      <View
        style={[
          styles.face,
          tone && { backgroundColor: colors[`${tone}Tint`] },
          requested &&
            !chosen && [styles.dashed, { borderColor: colors.warning }],
          chosen && { borderColor: colors.text },
        ]}
      >
        <View
          style={[styles.number, isToday && { backgroundColor: colors.text }]}
        >
          <Text
            variant={tone || isToday ? 'strong' : 'body'}
            color={isToday ? 'page' : ink}
            maxFontSizeMultiplier={1.3}
          >
            {Number(day.slice(8))}
          </Text>
        </View>
        <View style={styles.symbols}>
          {marks.slice(0, MAX_SYMBOLS).map(mark => (
            <MarkSymbol key={mark} mark={mark} />
          ))}
        </View>
      </View>
    </Tappable>
  );
});

export function DayCell(props: DayCellProps): React.JSX.Element {
  return <Face {...props} chosen={use(ChosenDayContext) === props.plan.day} />;
}

const styles = StyleSheet.create({
  target: { padding: 2 },
  face: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  dashed: { borderStyle: 'dashed' },
  number: { minWidth: 30, alignItems: 'center', borderRadius: radius.pill },
  symbols: { height: SYMBOL_SIZE, flexDirection: 'row', alignItems: 'center' },
});
