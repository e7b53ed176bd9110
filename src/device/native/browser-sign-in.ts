import { endpoints, SSO_CLIENT } from '@callmark/contract';
import { authorize } from 'react-native-app-auth';
import type { BrowserSignIn } from '../browser-sign-in';
import { signInFailure } from './logic/outcomes';

export function createBrowserSignIn(apiUrl: string): BrowserSignIn {
  return {
    async authorize(agency) {
      try {
        const { authorizationCode: code, codeVerifier } = await authorize({
          clientId: SSO_CLIENT.id,
          redirectUrl: SSO_CLIENT.redirectUri,
          serviceConfiguration: {
            authorizationEndpoint: apiUrl + endpoints.ssoAuthorize.path,
            tokenEndpoint: apiUrl + endpoints.ssoToken.path,
          },
          additionalParameters: { agency },
          scopes: [],
          useNonce: false,
          skipCodeExchange: true,
          // The provider's cookie must not sign in the next person on this phone.
          iosPrefersEphemeralSession: true,
          androidPrefersEphemeralSession: true,
        });
        return code && codeVerifier
          ? { outcome: 'authorized', code, codeVerifier }
          : { outcome: 'failed' };
      } catch (rejection) {
        return { outcome: signInFailure(rejection) };
      }
    },
  };
}
