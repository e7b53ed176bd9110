import type { AxiosAdapter } from 'axios';
import type { Subscribe } from './subscription';

export interface SocketListener {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also after a failure to connect. */
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export interface Network {
  /** Carries every HTTP request. */
  adapter: AxiosAdapter;
  openSocket: (url: string, listener: SocketListener) => Socket;
  /** Whether the system thinks that it is connected, reported at once and on each change. It can be wrong. */
  onConnectivity: Subscribe<boolean>;
}

export interface Lifecycle {
  /** Also true when the system has started the app with no screen. */
  isInBackground: () => boolean;
  /** A biometric prompt is not `background`. On Android a permission prompt or a picker is. */
  onChange: Subscribe<'foreground' | 'background'>;
}
