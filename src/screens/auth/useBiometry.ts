import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { Glyph } from '../../components/text/Icon';
import type { Biometry } from '../../device/vault';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectBiometry } from '../../redux/selectors/session';

interface BiometryLook {
  /** `unknown`: the phone no longer says, as after a lockout. */
  kind: Biometry | 'unknown';
  icon: Glyph;
}

export function useBiometry(): BiometryLook {
  const kind = useAppSelector(selectBiometry) ?? 'unknown';
  return { kind, icon: kind === 'face' ? ScanFace : FingerprintPattern };
}
