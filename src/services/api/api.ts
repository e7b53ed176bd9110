import {
  type Endpoint,
  endpoints,
  type Media,
  type ReplyOf,
  type RequestOf,
  type Session,
  wordRefusal,
} from '@callmark/contract';
import type { KeptFile } from '../../device/files';
import type { Tokens } from '../../device/vault';
import { selectLanguage } from '../../redux/selectors/preferences';
import { share } from '../../utils/turns';
import { isRefusal, RefusalError } from './errors';
import {
  createTransport,
  type Parts,
  type SendOptions,
  type TransportNeeds,
} from './transport';

interface SessionListener {
  /** Saves the new tokens, and answers whether it could. */
  onRotated: (tokens: Tokens) => Promise<boolean>;
  onExpired: () => void;
}

/** Each call rejects with a `RefusalError` or an `UnreachableError`. */
export interface Api {
  call: <E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options?: SendOptions,
  ) => Promise<ReplyOf<E>>;
  upload: (file: KeptFile, options?: SendOptions) => Promise<Media>;
  /** One of the person's own files, as a data URI. */
  download: (key: string) => Promise<string>;
  /** Null while there is no session to call with. */
  tokens: () => Tokens | null;
  open: (tokens: Tokens, listener: SessionListener) => void;
  /** Forgets the tokens. No reply to an earlier call gets through after this. */
  close: () => void;
}

interface Bearer {
  tokens: Tokens;
  refresh: () => Promise<void>;
}

export function createApi(needs: TransportNeeds): Api {
  const { device, store } = needs;
  const transport = createTransport(needs);
  let current: Bearer | null = null;

  const refuse = (cause: 'unauthenticated' | 'unknown_media'): RefusalError =>
    new RefusalError(wordRefusal(cause, selectLanguage(store.getState())));

  function assertCurrent(bearer: Bearer | null): asserts bearer {
    if (!bearer || bearer !== current) {
      throw refuse('unauthenticated');
    }
  }

  async function rotate(
    bearer: Bearer,
    listener: SessionListener,
  ): Promise<void> {
    const body = { refreshToken: bearer.tokens.refreshToken };
    try {
      const reply = await transport.send(endpoints.refresh, { body });
      const { accessToken, refreshToken } = reply as Session;
      assertCurrent(bearer);
      const saved = await listener.onRotated({ accessToken, refreshToken });
      // Using an unsaved refresh token would end the one that the next launch needs.
      bearer.tokens = {
        accessToken,
        refreshToken: saved ? refreshToken : body.refreshToken,
      };
    } catch (error) {
      assertCurrent(bearer);
      if (error instanceof RefusalError && error.status === 401) {
        listener.onExpired();
      }
      throw error;
    }
  }

  async function send(
    endpoint: Endpoint,
    parts: Parts,
    options?: SendOptions,
    bearer = current,
  ): Promise<unknown> {
    if (endpoint.access === 'public') {
      return transport.send(endpoint, parts, options);
    }
    assertCurrent(bearer);
    const attempt = (token: string): Promise<unknown> => {
      assertCurrent(bearer);
      return transport
        .send(endpoint, parts, { ...options, token })
        .finally(() => assertCurrent(bearer));
    };

    const { accessToken } = bearer.tokens;
    try {
      return await attempt(accessToken);
    } catch (error) {
      if (bearer !== current || !isRefusal(error, 'unauthenticated')) {
        throw error;
      }
    }
    if (bearer.tokens.accessToken === accessToken) {
      await bearer.refresh();
    }
    return attempt(bearer.tokens.accessToken);
  }

  return {
    call: <E extends Endpoint>(
      endpoint: E,
      request: RequestOf<E>,
      options?: SendOptions,
    ) => send(endpoint, request as Parts, options) as Promise<ReplyOf<E>>,

    async upload(file, options) {
      const bearer = current;
      // Android reports a missing file as a network error.
      if (!(await device.files.exists(file.name))) {
        throw refuse('unknown_media');
      }
      const body = await device.files.multipart(file);
      return (await send(
        endpoints.uploadMedia,
        { body },
        options,
        bearer,
      )) as Media;
    },

    download: key =>
      send(endpoints.getMedia, { params: { key } }) as Promise<string>,

    tokens: () => current?.tokens ?? null,

    open(tokens, listener) {
      const bearer: Bearer = {
        tokens,
        refresh: share(() => rotate(bearer, listener)),
      };
      current = bearer;
    },

    close() {
      current = null;
      transport.abortAll();
    },
  };
}
