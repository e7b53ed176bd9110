import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { Biometry } from '../device/vault';
import { selectBiometry } from '../redux/selectors/session';
import { useAppSelector } from './useAppSelector';

interface BiometryLook {
  /** `unknown`: the phone no longer says, as after a lockout. */
  kind: Biometry | 'unknown';
  icon: LucideIcon;
}

export function useBiometry(): BiometryLook {
  const kind = useAppSelector(selectBiometry) ?? 'unknown';
  return { kind, icon: kind === 'face' ? ScanFace : FingerprintPattern };
}
