import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { endpoints } from '@callmark/contract';
import Provider, {
  type ClientMetadata,
  type Configuration,
} from 'oidc-provider';
import type { SsoProvider } from '../../server/src/features/sso/providers';
import { CLAIM_NAMES, type ClaimsOf, standardClaims } from './claims';
import { createMemoryStore } from './memory-store';
import { choicePage, errorPage } from './page';
import { LINKED_PERSON, type ProviderPerson, UNLINKED_PERSON } from './people';

export interface LocalProvider extends SsoProvider {
  /** Changes take effect at the next sign-in. */
  people: ProviderPerson[];
  close: () => Promise<void>;
}

const LIFE_S = 900;

function configure(
  client: ClientMetadata,
  people: ProviderPerson[],
  claimsOf: ClaimsOf,
): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: () => createMemoryStore(),
    clients: [client],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { email: CLAIM_NAMES },
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false } },
    ttl: {
      AccessToken: LIFE_S,
      Grant: LIFE_S,
      IdToken: LIFE_S,
      Interaction: LIFE_S,
      Session: LIFE_S,
    },
    findAccount(_context, sub) {
      const person = people.find(({ subject }) => subject === sub);
      return (
        person && {
          accountId: sub,
          claims: place => ({ sub, ...claimsOf(person, place) }),
        }
      );
    },
    renderError(context, { error, error_description }) {
      context.type = 'html';
      context.body = errorPage(error_description ?? error);
    },
  };
}

/** One tap stands for both the password and the consent. */
async function takeChoice(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const accountId = new URLSearchParams(await text(request)).get('subject');
  if (!accountId) {
    return provider.interactionFinished(request, response, {
      error: 'access_denied',
    });
  }
  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({
    accountId,
    clientId: String(params.client_id),
  });
  grant.addOIDCScope(String(params.scope));
  return provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** An agency's OpenID provider, on a free port unless given one, for the Callmark server at `publicUrl`. */
export async function startLocalProvider(
  publicUrl: string,
  port = 0,
  claimsOf = standardClaims,
): Promise<LocalProvider> {
  const http = createServer().listen(port, 'localhost');
  await once(http, 'listening');
  const issuer = `http://localhost:${(http.address() as AddressInfo).port}`;
  const people = [LINKED_PERSON, UNLINKED_PERSON];
  const client = {
    client_id: 'callmark-server',
    client_secret: randomUUID(),
    redirect_uris: [publicUrl + endpoints.ssoCallback.path],
    token_endpoint_auth_method: 'client_secret_post',
  } satisfies ClientMetadata;
  const provider = new Provider(issuer, configure(client, people, claimsOf));
  const serveProtocol = provider.callback();

  http.on('request', (request, response) => {
    const show = (status: number, html: string): unknown =>
      response.writeHead(status, { 'Content-Type': 'text/html' }).end(html);
    if (!request.url?.startsWith('/interaction/')) {
      serveProtocol(request, response);
    } else if (request.method === 'POST') {
      takeChoice(provider, request, response).catch(() =>
        show(
          400,
          errorPage('This sign-in has expired. Start again from the app.'),
        ),
      );
    } else {
      show(200, choicePage(people));
    }
  });

  return {
    issuer,
    people,
    clientId: client.client_id,
    clientSecret: client.client_secret,
    async close() {
      const closed = once(http.close(), 'close');
      http.closeAllConnections();
      await closed;
    },
  };
}
