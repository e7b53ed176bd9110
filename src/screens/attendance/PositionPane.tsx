import type { FlagReason } from '@callmark/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Stack } from '../../components/layout/Stack';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import type { Fix } from '../../device/location';
import { useMeasures } from '../../hooks/useMeasures';
import { space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { PANE } from './pane';
import type { Position } from './usePosition';

interface ReadingProps {
  label: string;
  value: string | null;
  doubtful: boolean;
}

function Reading({ label, value, doubtful }: ReadingProps): React.JSX.Element {
  return (
    <Stack accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        color={doubtful ? 'warning' : 'text'}
      >
        {value ?? '–'}
      </Text>
    </Stack>
  );
}

interface PositionPaneProps {
  position: Position;
  looking: boolean;
  fix: Fix | null;
  distanceM: number | null;
  flags: readonly FlagReason[];
}

export function PositionPane({
  position,
  looking,
  fix,
  distanceM,
  flags,
}: PositionPaneProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { distance } = useMeasures();
  const { located, locate } = position;
  const trouble = located?.outcome === 'fixed' ? undefined : located?.outcome;
  const again = trouble ? 'common.tryAgain' : 'attendance.relocate';
  return (
    <View style={[PANE, { backgroundColor: colors.card }]}>
      {trouble ? (
        <Stack gap="sm" style={[styles.readings, styles.trouble]}>
          <Icon glyph={MapPinOff} size={32} color="warning" />
          <Text variant="label" centered>
            {t(`attendance.position.${trouble}.title`)}
          </Text>
        </Stack>
      ) : (
        <Stack gap="md" style={styles.readings}>
          <Reading
            label={t('attendance.distance')}
            value={distanceM === null ? null : distance(distanceM)}
            doubtful={flags.includes('distance')}
          />
          <Reading
            label={t('attendance.accuracy')}
            value={fix && `±${distance(fix.accuracyM)}`}
            doubtful={flags.includes('accuracy')}
          />
        </Stack>
      )}
      <Button
        small
        variant="quiet"
        label={t(located ? again : 'attendance.locating')}
        busy={looking}
        disabled={!looking && !located}
        onPress={locate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  trouble: { alignItems: 'center' },
  readings: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
  },
});
