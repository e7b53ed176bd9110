import type {
  AuthorizationResult,
  GeoError,
  GeoPosition,
} from 'react-native-geolocation-service';
import type { PickerErrorCode } from 'react-native-image-crop-picker';
import type { BIOMETRY_TYPE, ERROR_CODE } from 'react-native-keychain';
import type { PermissionStatus } from 'react-native-permissions';
import type { Located } from '../../location';
import type { PermissionState } from '../../permissions';
import type { Biometry } from '../../vault';

interface NativeError {
  code: string;
  message: string;
}

/** Native modules reject with objects that need not be instances of `Error`. */
function nativeError(rejection: unknown): NativeError {
  const { code = '', message = '' }: Record<string, unknown> =
    Object(rejection);
  return { code: String(code), message: String(message) };
}

type VaultFailure = 'empty' | 'cancelled' | 'failed' | 'locked_out';

const VAULT_FAILURES: Record<string, VaultFailure> = {
  E_AUTH_CANCELED: 'cancelled',
  E_BIOMETRIC_LOCKOUT: 'locked_out',
  E_BIOMETRIC_LOCKOUT_PERMANENT: 'locked_out',
  E_AUTH_INVALIDATED: 'empty',
  E_BIOMETRIC_NOT_ENROLLED: 'empty',
  E_PASSCODE_NOT_SET: 'empty',
} satisfies Partial<Record<`${ERROR_CODE}`, VaultFailure>>;

export function vaultFailure(rejection: unknown): VaultFailure {
  return VAULT_FAILURES[nativeError(rejection).code] ?? 'failed';
}

export function biometryOf(type: `${BIOMETRY_TYPE}` | null): Biometry | null {
  if (type === null) {
    return null;
  }
  return type === 'TouchID' || type === 'Fingerprint' ? 'fingerprint' : 'face';
}

type PickFailure = 'cancelled' | 'denied' | 'unreadable' | 'no_room';

const PICK_FAILURES: Record<string, PickFailure> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'denied',
  E_NO_LIBRARY_PERMISSION: 'denied',
  E_CANNOT_SAVE_IMAGE: 'no_room',
  OPERATION_CANCELED: 'cancelled',
  // A second tap while the first one's picker is opening.
  ASYNC_OP_IN_PROGRESS: 'cancelled',
} satisfies Partial<
  Record<
    PickerErrorCode | 'OPERATION_CANCELED' | 'ASYNC_OP_IN_PROGRESS',
    PickFailure
  >
>;

/** Android has no code for a full phone, but quotes the system's error. */
const NO_ROOM = /ENOSPC|No space left/;

export function pickFailure(rejection: unknown): PickFailure {
  const { code, message } = nativeError(rejection);
  return (
    PICK_FAILURES[code] ?? (NO_ROOM.test(message) ? 'no_room' : 'unreadable')
  );
}

export function hasNoViewer(rejection: unknown): boolean {
  return nativeError(rejection).code === 'UNABLE_TO_OPEN_FILE_TYPE';
}

/**
 * AppAuth has no code for a cancel. Android words it in English; iOS names its
 * error -3 inside a sentence in the phone's language.
 */
const SIGN_IN_CANCELLED =
  /^User cancelled flow|^Data intent is null|org\.openid\.appauth\.general\D*3\b|-3\D*org\.openid\.appauth\.general/;

export function signInFailure(
  rejection: unknown,
): 'cancelled' | 'unknown_agency' | 'failed' {
  const { code, message } = nativeError(rejection);
  // An error outside OAuth's own list is Android's code, but iOS's message.
  if ([code, message].includes('sso_not_set_up')) {
    return 'unknown_agency';
  }
  return SIGN_IN_CANCELLED.test(message) ? 'cancelled' : 'failed';
}

export function locatedAt({ coords, mocked = false }: GeoPosition): Located {
  // Core Location marks a position as invalid with a negative accuracy.
  if (coords.accuracy < 0) {
    return { outcome: 'no_fix' };
  }
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { outcome: 'fixed', fix: { lat, lng, accuracyM, mocked } };
}

const GEO = { denied: 1, unavailable: 2, settings: 5 };

export function locationFailure(
  { code, message }: GeoError,
  os: string,
): Located {
  if (code === GEO.denied) {
    return { outcome: 'denied' };
  }
  // iOS also says "unavailable" when location is on but finds nothing.
  const off =
    os === 'ios'
      ? message === 'Location service is turned off'
      : code === GEO.unavailable || code === GEO.settings;
  return { outcome: off ? 'off' : 'no_fix' };
}

/** One state for permissions of which any will do, such as precise and approximate location. */
export function permissionState(statuses: PermissionStatus[]): PermissionState {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'askable' : 'blocked';
}

/** iOS reports Location Services being off as a refusal. Once refused, `authorize` tells them apart without a prompt. */
export async function iosLocationState(
  state: PermissionState,
  authorize: () => Promise<AuthorizationResult>,
): Promise<PermissionState> {
  return state === 'blocked' && (await authorize()) === 'disabled'
    ? 'switched_off'
    : state;
}
