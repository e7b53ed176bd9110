import {
  type Endpoint,
  endpoints,
  type Media,
  type RefusalBody,
  type ReplyOf,
  type RequestOf,
  type Session,
  wordRefusal,
} from '@callmark/contract';
import type { KeptFile } from '../../device/files';
import type { Tokens } from '../../device/vault';
import { selectLanguage } from '../../redux/selectors/preferences';
import { singleFlight } from '../../utils/concurrency';
import { RefusalError } from './errors';
import { addTokenInterceptors } from './token-interceptors';
import {
  createTransport,
  type Parts,
  type SendOptions,
  type Transport,
  type TransportContext,
} from './transport';

interface SessionListener {
  /** Saves the new tokens, and answers whether it could. */
  onRotated: (tokens: Tokens) => Promise<boolean>;
  onExpired: (refusal: RefusalBody) => void;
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
  /** Serves the endpoints that allow a background token, until a session is opened. */
  openLocked: (token: string, onExpired: () => void) => void;
  canSendOutbox: () => boolean;
  /** Forgets the tokens. No reply to an earlier call gets through after this. */
  close: () => void;
}

interface Credential {
  /** Its interceptors add the token. */
  transport: Transport;
}

interface OpenSession extends Credential {
  tokens: Tokens;
}

export function createApi(context: TransportContext): Api {
  const { device, store } = context;
  const publicTransport = createTransport(context);
  let current: OpenSession | null = null;
  let locked: Credential | null = null;

  const credentialFor = ({ permission }: Endpoint): Credential | null =>
    current ?? (permission === 'background' ? locked : null);

  const refuse = (cause: 'unauthenticated' | 'unknown_media'): RefusalError =>
    new RefusalError(wordRefusal(cause, selectLanguage(store.getState())));

  function assertCurrent(session: Credential | null): asserts session {
    if (!session || (session !== current && session !== locked)) {
      throw refuse('unauthenticated');
    }
  }

  async function rotate(
    session: OpenSession,
    listener: SessionListener,
  ): Promise<void> {
    const body = { refreshToken: session.tokens.refreshToken };
    try {
      const reply = await publicTransport.send(endpoints.refresh, { body });
      const { accessToken, refreshToken } = reply as Session;
      assertCurrent(session);
      const saved = await listener.onRotated({ accessToken, refreshToken });
      // Using an unsaved refresh token would end the one that the next launch needs.
      session.tokens = {
        accessToken,
        refreshToken: saved ? refreshToken : body.refreshToken,
      };
    } catch (error) {
      assertCurrent(session);
      if (error instanceof RefusalError && error.status === 401) {
        listener.onExpired(error.refusal);
      }
      throw error;
    }
  }

  async function send(
    endpoint: Endpoint,
    parts: Parts,
    options?: SendOptions,
    session = credentialFor(endpoint),
  ): Promise<unknown> {
    if (endpoint.access === 'public') {
      return publicTransport.send(endpoint, parts, options);
    }
    assertCurrent(session);
    return session.transport
      .send(endpoint, parts, options)
      .finally(() => assertCurrent(session));
  }

  return {
    call: <E extends Endpoint>(
      endpoint: E,
      request: RequestOf<E>,
      options?: SendOptions,
    ) => send(endpoint, request as Parts, options) as Promise<ReplyOf<E>>,

    async upload(file, options) {
      const session = credentialFor(endpoints.uploadMedia);
      // Android reports a missing file as a network error.
      if (!(await device.files.exists(file.name))) {
        throw refuse('unknown_media');
      }
      const body = await device.files.multipart(file);
      return (await send(
        endpoints.uploadMedia,
        { body },
        options,
        session,
      )) as Media;
    },

    download: key =>
      send(endpoints.getMedia, { params: { key } }) as Promise<string>,

    tokens: () => current?.tokens ?? null,

    open(tokens, listener) {
      const session: OpenSession = {
        tokens,
        transport: createTransport(context),
      };
      addTokenInterceptors(session.transport.http, {
        accessToken: () => session.tokens.accessToken,
        refresh: singleFlight(() => rotate(session, listener)),
      });
      current = session;
    },

    openLocked(token, onExpired) {
      const credential = { transport: createTransport(context) };
      addTokenInterceptors(credential.transport.http, {
        accessToken: () => token,
        async refresh() {
          assertCurrent(credential);
          locked = null;
          onExpired();
          throw refuse('unauthenticated');
        },
      });
      locked = credential;
    },

    canSendOutbox: () => current !== null || locked !== null,

    close() {
      locked?.transport.abortAll();
      locked = null;
      current?.transport.abortAll();
      current = null;
      publicTransport.abortAll();
    },
  };
}
