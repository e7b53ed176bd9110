import type { Day, Shift, TimeOff } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/layout/Stack';
import { Prompt } from '../../components/list-items/Prompt';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { capitalised } from '../../utils/capitalised';
import { ZoneNote } from '../shifts/parts/ZoneNote';

interface DayHeadingProps {
  day: Day;
  timeOff: TimeOff | undefined;
  firstShift: Shift | undefined;
}

export function DayHeading({
  day,
  timeOff,
  firstShift,
}: DayHeadingProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <Stack gap="sm" style={[styles.heading, { borderColor: colors.line }]}>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        maxFontSizeMultiplier={1.6}
      >
        {capitalised(format.day(day, 'long'))}
      </Text>
      {firstShift && <ZoneNote at={firstShift.callTime} />}
      {timeOff && (
        <Prompt
          icon={TreePalm}
          tone="warning"
          title={t(
            `calendar.timeOff.${timeOff.status === 'requested' ? 'requested' : 'approved'}`,
          )}
          message={format.days(timeOff.startDate, timeOff.endDate)}
          onPress={() => navigate('TimeOffList')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: space.lg,
    paddingBottom: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
