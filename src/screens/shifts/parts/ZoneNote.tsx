import { clocksDiffer, type Moment } from '@callmark/contract';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../components/text/Fact';
import { useDevice } from '../../../hooks/useDevice';
import { useFormat } from '../../../hooks/useFormat';

function cityOf(zone: string): string {
  return zone.replace(/.*\//, '').replace(/_/g, ' ');
}

interface ZoneNoteProps {
  at: Moment;
}

/** Names the agency's zone, when the phone's clock would show another time. */
export function ZoneNote({ at }: ZoneNoteProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const { locale } = useDevice();
  return clocksDiffer(at, zone, locale.timeZone()) ? (
    <Fact icon={Globe}>{t('shifts.zone', { place: cityOf(zone) })}</Fact>
  ) : null;
}
