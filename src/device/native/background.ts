import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRuns } from '../background';
import { isInBackground, lifecycle } from './lifecycle';

const CONFIG = {
  minimumFetchInterval: 15,
  // The rest apply only to Android.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

function finish(taskId: string): void {
  BackgroundFetch.finish(taskId);
}

export const backgroundRuns: BackgroundRuns = {
  setTask(task) {
    const run = (taskId: string): Promise<void> =>
      task().finally(() => finish(taskId));

    function schedule(): void {
      // iOS rejects this while Background App Refresh is switched off.
      BackgroundFetch.configure(CONFIG, run, finish).catch(() => {});
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : run(taskId),
    );

    if (Platform.OS === 'android' && isInBackground()) {
      // A job may have started the app, and Android stops a job that is scheduled again while it runs.
      const unsubscribe = lifecycle.onChange(() => {
        unsubscribe();
        schedule();
      });
    } else {
      schedule();
    }
  },
};
