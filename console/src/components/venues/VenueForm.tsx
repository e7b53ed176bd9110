import {
  faultSentence,
  isRoughPosition,
  type PositionReading,
  readPosition,
  type Venue,
} from '@callmark/contract';
import { Button, Group, NumberInput, Stack, TextInput } from '@mantine/core';
import { ExternalLink } from 'lucide-react';
import { useState } from 'react';
import { api } from '../../api';
import { useFormat } from '../../lib/format';
import { useSession } from '../../lib/session';
import { Notice } from '../feedback/Notice';
import { useApiForm } from '../forms/api-form';
import { Form } from '../forms/Form';
import { unitSection } from '../inputs/unit';
import { useT } from './locale';
import { LocateButton } from './LocateButton';
import { VenuePlan } from './VenuePlan';

interface VenueFormProps {
  /** The venue to edit. Without one, the form adds a venue. */
  venue?: Venue;
  /** What is already known of a new one. */
  draft?: { name?: string; address?: string };
  onSaved?: (venue: Venue) => void;
}

/** Goes in a `RouteDrawer` or a `Dialog`, which it closes once it is saved. */
export function VenueForm({
  venue,
  draft,
  onSaved,
}: VenueFormProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const { checkInRadiusM: agencyRadius } = useSession().agency;
  const [fix, setFix] = useState<{ text: string; accuracy: number }>();
  const { name = '', address = '' } = venue ?? draft ?? {};
  const storedPosition = venue ? `${venue.lat}, ${venue.lng}` : '';
  const read = (text: string): PositionReading =>
    venue && text === storedPosition ? { value: venue } : readPosition(text);

  const form = useApiForm({
    endpoint: venue ? api.editVenue : api.createVenue,
    seen: venue?.updatedAt,
    values: {
      name,
      address,
      mapLink: storedPosition,
      checkInRadiusM: venue?.checkInRadiusM ?? '',
    },
    labels: {
      name: t('common.name'),
      address: t('address'),
      mapLink: t('position'),
      checkInRadiusM: t('radius'),
    },
    check({ mapLink }) {
      const { fault } = read(mapLink);
      return { mapLink: fault && faultSentence(fault, format.language) };
    },
    request({ mapLink, checkInRadiusM, ...words }) {
      const { lat, lng } = read(mapLink).value ?? {};
      return {
        params: { id: venue?.id },
        body: {
          ...words,
          lat,
          lng,
          checkInRadiusM: checkInRadiusM === '' ? null : Number(checkInRadiusM),
        },
      };
    },
    done: saved =>
      venue ? t('common.saved') : t('added', { name: saved.name }),
    onSaved,
  });
  const { mapLink, checkInRadiusM } = form.values;
  const point = read(mapLink).value;
  const radiusM = Number(checkInRadiusM) || agencyRadius;
  const isRough =
    fix?.text === mapLink
      ? fix.accuracy > radiusM
      : point && isRoughPosition(point);

  function place({
    latitude,
    longitude,
    accuracy,
  }: GeolocationCoordinates): void {
    const text = `${latitude.toFixed(6)}, ${longitude.toFixed(6)}`;
    setFix({ text, accuracy });
    form.setFieldValue('mapLink', text);
  }

  return (
    <Form form={form} submitLabel={venue ? undefined : t('add')}>
      <TextInput data-autofocus {...form.getInputProps('name')} />
      <TextInput
        description={t('addressHint')}
        {...form.getInputProps('address')}
      />
      <Stack gap="xs">
        <TextInput
          autoComplete="off"
          description={
            fix?.text === mapLink
              ? t('located', { distance: format.distance(fix.accuracy) })
              : t('positionHint')
          }
          {...form.getInputProps('mapLink')}
        />
        {isRough && (
          <Notice tone="warning" role="status">
            {t('rough')}
          </Notice>
        )}
        <Group gap="xs">
          <LocateButton
            onFound={place}
            onFailed={sentence => form.setFieldError('mapLink', sentence)}
          />
          {point && (
            <Button
              component="a"
              size="xs"
              variant="subtle"
              color="muted"
              target="_blank"
              rel="noreferrer"
              href={`https://www.openstreetmap.org/?mlat=${point.lat}&mlon=${point.lng}#map=17/${point.lat}/${point.lng}`}
              leftSection={<ExternalLink size={14} />}
            >
              {t('check')}
            </Button>
          )}
        </Group>
      </Stack>
      <NumberInput
        placeholder={String(agencyRadius)}
        description={t('radiusHint', {
          distance: format.distance(agencyRadius),
        })}
        {...unitSection('m')}
        {...form.getInputProps('checkInRadiusM')}
      />
      <VenuePlan point={point} radiusM={radiusM} />
      {venue &&
        ['name', 'address', 'mapLink'].some(field => form.isDirty(field)) && (
          <Notice tone="info">{t('follows')}</Notice>
        )}
    </Form>
  );
}
