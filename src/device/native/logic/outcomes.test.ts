import { describe, expect, it } from 'vitest';
import {
  biometryOf,
  iosLocationState,
  locatedAt,
  locationFailure,
  permissionState,
  pickFailure,
  signInFailure,
  vaultFailure,
} from './outcomes';

it.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'locked_out'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'locked_out'],
  ['E_AUTH_INVALIDATED', 'empty'],
  ['E_BIOMETRIC_NOT_ENROLLED', 'empty'],
  ['E_AUTH_ERROR', 'failed'],
  ['E_STORAGE_ACCESS_ERROR', 'failed'],
])("reads the keychain's %s as %s", (code, outcome) => {
  expect(vaultFailure({ code })).toBe(outcome);
});

it.each([
  ['FaceID', 'face'],
  ['Iris', 'face'],
  ['TouchID', 'fingerprint'],
  ['Fingerprint', 'fingerprint'],
  [null, null],
])('calls the biometry %s %s', (type, biometry) => {
  expect(biometryOf(type)).toBe(biometry);
});

it.each([
  [{ code: 'E_PICKER_CANCELLED' }, 'cancelled'],
  [{ code: 'OPERATION_CANCELED' }, 'cancelled'],
  [{ code: 'E_NO_CAMERA_PERMISSION' }, 'denied'],
  [{ code: 'E_NO_LIBRARY_PERMISSION' }, 'denied'],
  [{ code: 'E_NO_IMAGE_DATA_FOUND' }, 'unreadable'],
  [{ code: 'E_CANNOT_SAVE_IMAGE' }, 'no_room'],
  [new Error('write failed: ENOSPC (No space left on device)'), 'no_room'],
  [undefined, 'unreadable'],
])("reads a picker's %o as %s", (rejection, outcome) => {
  expect(pickFailure(rejection)).toBe(outcome);
});

it.each([
  ['sso_not_set_up', 'No such agency', 'unknown_agency'],
  ['authentication_failed', 'sso_not_set_up', 'unknown_agency'],
  ['authentication_error', 'User cancelled flow', 'cancelled'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    'cancelled',
  ],
  [
    'authentication_failed',
    'No se ha podido completar la operación. (Error de org.openid.appauth.general -3).',
    'cancelled',
  ],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -13.)',
    'failed',
  ],
  ['access_denied', 'access_denied', 'failed'],
  ['browser_not_found', '', 'failed'],
])("reads the sign-in sheet's %s, “%s”, as %s", (code, message, outcome) => {
  expect(signInFailure({ code, message })).toBe(outcome);
});

describe('location', () => {
  const coords = { latitude: 51.5, longitude: -0.12, accuracy: 12 };

  it('passes on a mocked position, which only Android reports', () => {
    const fix = { lat: 51.5, lng: -0.12, accuracyM: 12 };
    expect(locatedAt({ coords }).fix).toEqual({ ...fix, mocked: false });
    expect(locatedAt({ coords, mocked: true }).fix).toEqual({
      ...fix,
      mocked: true,
    });
  });

  it('takes no position that iOS marks as invalid', () => {
    expect(locatedAt({ coords: { ...coords, accuracy: -1 } })).toEqual({
      outcome: 'no_fix',
    });
  });

  it.each([
    ['android', 1, '', 'denied'],
    ['android', 2, '', 'off'],
    ['android', 5, '', 'off'],
    ['android', 3, '', 'no_fix'],
    ['android', -1, '', 'no_fix'],
    ['ios', 1, '', 'denied'],
    ['ios', 2, 'Location service is turned off', 'off'],
    [
      'ios',
      2,
      'Unable to retrieve location due to a network failure',
      'no_fix',
    ],
  ])("reads %s's code %i, “%s”, as %s", (os, code, message, outcome) => {
    expect(locationFailure({ code, message }, os)).toEqual({ outcome });
  });
});

it.each([
  [['blocked', 'granted'], 'granted'],
  [['limited'], 'granted'],
  [['blocked', 'denied'], 'askable'],
  [['blocked', 'blocked'], 'blocked'],
  [['unavailable'], 'blocked'],
])('reads the permissions %o as %s', (statuses, state) => {
  expect(permissionState(statuses)).toBe(state);
});

it.each([
  ['blocked', 'disabled', 'switched_off'],
  ['blocked', 'denied', 'blocked'],
  ['blocked', 'restricted', 'blocked'],
])(
  'takes %s on iOS, which Core Location calls %s, for %s',
  async (state, answer, expected) => {
    expect(await iosLocationState(state, async () => answer)).toBe(expected);
  },
);

it('never prompts for location while it only checks', async () => {
  const prompt = () => Promise.reject(new Error('prompted'));
  expect(await iosLocationState('askable', prompt)).toBe('askable');
});
