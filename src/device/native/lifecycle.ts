import { AppState } from 'react-native';
import type { Lifecycle } from '../network';
import { onlyChanges } from './logic/subscriptions';

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

export const lifecycle: Lifecycle = {
  isInBackground,
  onChange(listener) {
    const tell = onlyChanges(
      listener,
      isInBackground() ? 'background' : 'foreground',
    );
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under Face ID and its other prompts.
      if (state !== 'inactive') {
        tell(state === 'background' ? 'background' : 'foreground');
      }
    });
    return () => subscription.remove();
  },
};
