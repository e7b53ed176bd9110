import { toHundredths } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { FIGURES } from '../../../redux/selectors/pay-check';
import { radius, space } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';
import { usePayWords } from '../usePayWords';
import { figuresIn, type MonthPay } from './pay-by-month';
import { Swatch } from './Swatch';

const WIDTH = 30;
const TALLEST = 76;
const THINNEST = 6;

interface MonthBarProps {
  month: MonthPay;
  /** The hundredths that fill the chart's height. */
  scale: number;
  selected: boolean;
  onPress: () => void;
}

export function MonthBar({
  month,
  scale,
  selected,
  onPress,
}: MonthBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { money } = usePayWords();
  const parts = figuresIn(month).map(
    figure => `${t(`pay.chart.key.${figure}`)} ${money(month[figure])}`,
  );
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={`${format.day(month.firstDay, 'month')}: ${parts.join(', ') || t('pay.chart.nothing')}`}
      style={styles.column}
      onPress={onPress}
    >
      <View style={[styles.bar, { borderColor: colors.line }]}>
        {FIGURES.map(figure => {
          const share = toHundredths(month[figure]) / scale;
          return (
            share > 0 && (
              <Swatch
                key={figure}
                figure={figure}
                width={WIDTH}
                height={Math.max(THINNEST, Math.round(share * TALLEST))}
              />
            )
          );
        })}
      </View>
      <View style={[styles.name, selected && { backgroundColor: colors.text }]}>
        <Text
          variant="caption"
          color={selected ? 'page' : 'muted'}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          centered
        >
          {format.day(month.firstDay, 'monthShort')}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.sm },
  bar: {
    flexGrow: 1,
    minHeight: TALLEST,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 2,
    borderBottomWidth: 1,
  },
  name: {
    alignSelf: 'center',
    minWidth: 40,
    paddingVertical: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
