import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconDisc } from '../../components/badges/IconDisc';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { StoredImage } from '../../components/media/StoredImage';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMeasures } from '../../hooks/useMeasures';
import type { MediaSource } from '../../hooks/useMediaUri';
import { radius, TARGET } from '../../themes/metrics';

interface ClockingDetailsProps {
  direction: 'in' | 'out';
  at: string;
  distanceM: number | null;
  accuracyM: number | null;
  photo: MediaSource | null;
  note: string;
}

/** All that one check-in or check-out recorded. */
export function ClockingDetails({
  direction,
  at,
  distanceM,
  accuracyM,
  photo,
  note,
}: ClockingDetailsProps): React.JSX.Element {
  const { t } = useTranslation();
  const format = useFormat();
  const { distance } = useMeasures();
  const place =
    distanceM === null
      ? t('attendance.receipt.noPosition')
      : t('attendance.receipt.distance', { distance: distance(distanceM) });
  const margin = accuracyM === null ? '' : ` (±${distance(accuracyM)})`;
  return (
    <Row top gap="md">
      {photo ? (
        <StoredImage
          source={photo}
          label={t(`attendance.${direction}.photo`)}
          style={styles.photo}
        />
      ) : (
        <IconDisc steady icon={LogOut} tone="muted" />
      )}
      <Stack grow>
        <Row spread wrap gap="xs">
          <Text variant="strong">
            {t(`attendance.${direction}.at`, { time: format.time(at) })}
          </Text>
          <Text variant="detail" color="muted">
            {format.date(at, 'bare')}
          </Text>
        </Row>
        <Text variant="detail" color="muted">
          {place + margin}
        </Text>
        {note ? <Text variant="detail">“{note}”</Text> : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: TARGET, height: TARGET, borderRadius: radius.pill },
});
