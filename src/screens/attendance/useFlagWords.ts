import {
  checkInRadiusOf,
  type FlagReason,
  MAX_ACCURACY_M,
  type Shift,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useMeasures } from '../../hooks/useMeasures';
import { useSignedIn } from '../../hooks/useSignedIn';

/** The same sentences warn of a flag beforehand, and explain it afterwards. */
export function useFlagWords(
  shift: Shift,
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
        radius: distance(checkInRadiusOf(shift, agency)),
        accuracy: distance(MAX_ACCURACY_M),
      }),
    )
    .join(' ');
}
