import type { Day } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/buttons/Tappable';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { TARGET } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

interface TodayButtonProps {
  today: Day;
  onPress: () => void;
}

/** A calendar's leaf that bears today's date. */
export function TodayButton({
  today,
  onPress,
}: TodayButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const date = useFormat().day(today, 'bare');
  return (
    <Tappable
      aria-label={t('calendar.goToToday', { date })}
      style={styles.button}
      onPress={onPress}
    >
      <View style={[styles.leaf, { borderColor: colors.text }]}>
        <Text variant="caption" maxFontSizeMultiplier={1} centered>
          {Number(today.slice(8))}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leaf: { width: 23, borderWidth: 2, borderTopWidth: 4, borderRadius: 5 },
});
