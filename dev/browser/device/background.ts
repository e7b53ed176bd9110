import type {
  BackgroundRuns,
  BackgroundTokens,
} from '../../../src/device/background';
import { changeWorld, readWorld, watchWorld } from '../world';

export const backgroundRuns: BackgroundRuns = {
  setTask(task) {
    function runIfDue(): void {
      if (readWorld().backgroundRun === 'running') {
        void task().then(() => changeWorld({ backgroundRun: 'idle' }));
      }
    }
    runIfDue();
    watchWorld('backgroundRun', runIfDue);
  },
};

async function setToken(userId: string, token?: string): Promise<void> {
  changeWorld({
    backgroundTokens: { ...readWorld().backgroundTokens, [userId]: token },
  });
}

export const backgroundTokens: BackgroundTokens = {
  read: async userId => readWorld().backgroundTokens[userId] ?? null,
  save: setToken,
  clear: setToken,
};
