import { endpoints, SSO_CLIENT } from '@callmark/contract';
import type { BrowserSignIn } from '../../../src/device/browser-sign-in';
import { PREVIEW_PATHS } from '../addresses';
import { BrowserSheet } from '../system/BrowserSheet';
import { present } from '../system/present';

function base64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

async function challengeFor(verifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(verifier),
  );
  return base64Url(new Uint8Array(digest));
}

export function createBrowserSignIn(apiUrl: string): BrowserSignIn {
  return {
    async authorize(agency) {
      const codeVerifier = base64Url(
        crypto.getRandomValues(new Uint8Array(32)),
      );
      const state = crypto.randomUUID();
      const returnTo = window.location.origin + PREVIEW_PATHS.ssoReturn;
      const query = new URLSearchParams({
        agency,
        client_id: SSO_CLIENT.id,
        response_type: 'code',
        redirect_uri: returnTo,
        state,
        code_challenge: await challengeFor(codeVerifier),
        code_challenge_method: 'S256',
      });

      const url = `${apiUrl}${endpoints.ssoAuthorize.path}?${query}`;
      const reply = await present<URLSearchParams | null>(close => (
        <BrowserSheet url={url} onClose={close} />
      ));
      if (!reply) {
        return { outcome: 'cancelled' };
      }
      const code = reply.get('code');
      if (code && reply.get('state') === state) {
        return { outcome: 'authorized', code, codeVerifier };
      }
      return {
        outcome:
          reply.get('error') === 'sso_not_set_up' ? 'unknown_agency' : 'failed',
      };
    },
  };
}
