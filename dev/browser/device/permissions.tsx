import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../../../src/device/permissions';
import { ask } from '../system/ask';
import { present } from '../system/present';
import { SettingsDialog } from '../system/SettingsDialog';
import { changeWorld, readWorld } from '../world';

const QUESTIONS: Record<PermissionName, string> = {
  location: 'Allow Callmark to use your location?',
  camera: 'Allow Callmark to use the camera?',
  notifications: 'Allow Callmark to send you notifications?',
};

function stateOf(name: PermissionName): PermissionState {
  const world = readWorld();
  return name === 'location' &&
    world.platform === 'ios' &&
    world.position === 'off'
    ? 'switched_off'
    : world[name];
}

export const permissions: Permissions = {
  check: async name => stateOf(name),
  async request(name) {
    if (stateOf(name) === 'askable') {
      const answer = await ask<'granted' | 'blocked'>({
        name: 'Permission prompt',
        title: QUESTIONS[name],
        answers: [
          ['granted', 'Allow'],
          ['blocked', 'Don’t allow'],
        ],
      });
      changeWorld({ [name]: answer });
    }
    return stateOf(name);
  },
  async openSettings() {
    changeWorld({ lifecycle: 'background' });
    void present<void>(close => <SettingsDialog onClose={close} />).then(() =>
      changeWorld({ lifecycle: 'foreground' }),
    );
  },
};
