import type { AvailabilitySlot } from '@callmark/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Tappable } from '../../components/buttons/Tappable';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { RowGroup } from '../../components/list-items/RowGroup';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { space, TARGET } from '../../themes/metrics';
import { DayTrack, TrackScale } from './DayTrack';
import type { SlotSubject } from './useSlotForm';
import { useWeekdayName } from './useWeekdayName';
import { PRESETS, rangeOf, WEEK } from './week';

const NAME_WIDTH = 56;
/** Any larger, and a range of times breaks in two. */
const TIMES_SCALE = 1.5;

interface WeekGridProps {
  /** By start. */
  slots: readonly AvailabilitySlot[];
  disabled: boolean;
  onOpen: (subject: SlotSubject) => void;
}

export const WeekGrid = memo(function WeekGridView({
  slots,
  disabled,
  onOpen,
}: WeekGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const nameOf = useWeekdayName();
  return (
    <RowGroup>
      <View style={styles.scale}>
        <TrackScale />
      </View>
      {WEEK.map(weekday => {
        const day = nameOf(weekday);
        const own = slots.filter(slot => slot.weekday === weekday);
        return (
          <View key={weekday} style={styles.day}>
            <Text
              variant="strong"
              color={own.length > 0 ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {nameOf(weekday, 'weekdayShort')}
            </Text>
            <Stack grow style={styles.hours}>
              <Row wrap style={styles.times}>
                {own.map(slot => (
                  <Tappable
                    key={slot.id}
                    aria-label={t('availability.editSlot', {
                      day,
                      times: rangeOf(slot),
                    })}
                    disabled={disabled}
                    style={styles.time}
                    onPress={() => onOpen(slot)}
                  >
                    <Text variant="label" maxFontSizeMultiplier={TIMES_SCALE}>
                      {rangeOf(slot) === rangeOf(PRESETS.allDay)
                        ? t('availability.presets.allDay')
                        : rangeOf(slot)}
                    </Text>
                    {!disabled && <Icon glyph={Pencil} size={12} />}
                  </Tappable>
                ))}
                {own.length === 0 && (
                  <Text
                    variant="detail"
                    color="muted"
                    maxFontSizeMultiplier={TIMES_SCALE}
                  >
                    {t('availability.unavailable')}
                  </Text>
                )}
              </Row>
              <DayTrack slots={own} />
            </Stack>
            <IconButton
              icon={Plus}
              color="accent"
              label={t('availability.addOn', { day })}
              disabled={disabled}
              onPress={() => onOpen({ weekday })}
            />
          </View>
        );
      })}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  scale: {
    paddingVertical: space.sm,
    paddingLeft: space.lg + NAME_WIDTH,
    paddingRight: TARGET + space.sm,
  },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  name: { minWidth: NAME_WIDTH, flexShrink: 0 },
  hours: { paddingBottom: space.lg, paddingRight: space.xs },
  // Each time's target reaches down over the track.
  times: {
    minHeight: TARGET,
    alignContent: 'center',
    rowGap: 0,
    columnGap: space.md,
    marginBottom: -space.sm,
  },
  time: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
