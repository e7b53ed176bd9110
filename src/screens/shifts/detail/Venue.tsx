import { type Shift, venueOf } from '@callmark/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Stack } from '../../../components/layout/Stack';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { ShiftMap } from '../../../components/map/ShiftMap';
import { Text } from '../../../components/text/Text';
import { useDevice } from '../../../hooks/useDevice';
import { useLink } from '../../../hooks/useLink';

interface VenueProps {
  shift: Shift;
  withDirections: boolean;
}

export function Venue({
  shift,
  withDirections,
}: VenueProps): React.JSX.Element {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { follow, error } = useLink();
  return (
    <RowGroup>
      <ShiftMap shift={shift} style={styles.map} />
      <Card>
        <Stack>
          <Text variant="heading">{shift.venueName}</Text>
          <Text selectable variant="detail" color="muted">
            {shift.venueAddress}
          </Text>
        </Stack>
        {withDirections && (
          <Button
            small
            variant="secondary"
            icon={Navigation}
            label={t('shifts.detail.directions')}
            onPress={() =>
              follow(
                links.directions(venueOf(shift)),
                t('shifts.detail.noMaps'),
              )
            }
          />
        )}
        <Notice message={error} />
      </Card>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: { height: 148 },
});
