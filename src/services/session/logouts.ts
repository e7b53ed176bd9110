import { endpoints } from '@callmark/contract';
import pLimit from 'p-limit';
import type { BackgroundTokens } from '../../device/background';
import { isFinalRefusal } from '../api/errors';
import type { Context } from '../context';

const NAME = 'abandoned';

/** Ends, on the server, the sessions that this phone has left, however many launches it takes to find a signal. Neither call rejects. */
export interface Logouts {
  /** Takes the session's refresh token, or its background token. */
  add: (token: string, context: Context) => Promise<void>;
  send: (context: Context) => Promise<void>;
}

export function createLogouts(secrets: BackgroundTokens): Logouts {
  const serially = pLimit(1);
  const tokens = new Set<string>();
  let loaded = false;

  const load = (): Promise<void> =>
    serially(async () => {
      if (!loaded) {
        const stored = await secrets.read(NAME);
        stored?.split(' ').forEach(token => tokens.add(token));
        loaded = true;
      }
    });

  async function save(): Promise<void> {
    await load();
    await serially(() =>
      tokens.size > 0
        ? secrets.save(NAME, [...tokens].join(' '))
        : secrets.clear(NAME),
    );
  }

  async function logOut(refreshToken: string, { api }: Context): Promise<void> {
    await api
      .call(endpoints.logout, { body: { refreshToken } })
      .catch(error => isFinalRefusal(error) || Promise.reject(error));
    if (tokens.delete(refreshToken)) {
      await save();
    }
  }

  async function send(context: Context): Promise<void> {
    await load().catch(context.report);
    await Promise.all(
      [...tokens].map(token => logOut(token, context).catch(context.report)),
    );
  }

  return {
    send,
    async add(token, context) {
      tokens.add(token);
      await save().catch(context.report);
      void send(context);
    },
  };
}
