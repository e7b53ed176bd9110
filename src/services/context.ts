import type { Device } from '../device/device';
import type { AppStore, PersistedStore } from '../redux/store/store';
import type { Api } from './api/api';
import type { Clock } from './clock';

/** What every service is built from. */
export interface Context {
  device: Device;
  clock: Clock;
  store: AppStore;
  flush: PersistedStore['flush'];
  api: Api;
  /** For work that nobody waits on. Refusals and lost signal are not reported. */
  report: (error: unknown) => void;
}
