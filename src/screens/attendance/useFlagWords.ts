import { type FlagReason, MAX_ACCURACY_M } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useMeasures } from '../../hooks/useMeasures';
import { useSignedIn } from '../../hooks/useSignedIn';

/** The same sentences warn of a flag beforehand, and explain it afterwards. */
export function useFlagWords(
  reasons: readonly FlagReason[],
  distanceM: number | null,
): string {
  const { t } = useTranslation();
  const { distance } = useMeasures();
  const { agency } = useSignedIn();
  return reasons
    .map(reason =>
      t(`attendance.flags.${reason}`, {
        distance: distance(distanceM ?? 0),
        radius: distance(agency.checkInRadiusM),
        accuracy: distance(MAX_ACCURACY_M),
      }),
    )
    .join(' ');
}
