import type { RealtimeEvent } from '@callmark/contract';
import type { Subscribe } from './subscription';

export interface PushGateway {
  requestPermission: () => Promise<boolean>;
  getToken: () => Promise<string | null>;
  onMessage: Subscribe<RealtimeEvent>;
}
