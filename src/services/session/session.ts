import {
  type Cause,
  endpoints,
  type SignInResult,
  wordRefusal,
} from '@callmark/contract';
import pLimit from 'p-limit';
import { preferencesChanged } from '../../redux/reducers/preferences';
import { foundNotInvited } from '../../redux/reducers/session';
import { selectLanguage } from '../../redux/selectors/preferences';
import { RefusalError } from '../api/errors';
import type { BodyInput } from '../commands/body-input';
import type { Context } from '../context';
import type { SessionManager } from './session-manager';

/** Each way of signing in ends with the status `signed_in` or `not_invited`, or rejects. */
export interface SessionCommands {
  /** The refusal `choose_agency` lists `agencies`: call again with one's slug. */
  signIn: (credentials: BodyInput<'login'>) => Promise<void>;
  /** Changes nothing when the person closes the sheet. */
  signInWithSso: (agencySlug: string) => Promise<void>;
  /** Refuses where no mail is set up, which the server's own answer never shows. */
  requestCode: (email: string) => Promise<void>;
  /** Accepts an invitation or resets a password, and signs in. */
  setPassword: (details: BodyInput<'setPassword'>) => Promise<void>;
  /** Works offline, and never rejects. Unsent work waits for its owner's return. */
  signOut: () => Promise<void>;
}

const SSO_CAUSES = {
  unknown_agency: 'sso_not_set_up',
  failed: 'sso_failed',
} as const;

export function createSession(
  { api, device, store }: Context,
  sessionManager: SessionManager,
): SessionCommands {
  const serially = pLimit(1);

  const refuse = (cause: Cause): RefusalError =>
    new RefusalError(wordRefusal(cause, selectLanguage(store.getState())));

  const enter = (result: SignInResult): Promise<void> =>
    serially(async () => {
      if (result.profile) {
        await sessionManager.begin(result);
      } else {
        await sessionManager.end({ expired: false });
        store.dispatch(foundNotInvited());
      }
    });

  return {
    signIn: body => api.call(endpoints.login, { body }).then(enter),
    setPassword: body => api.call(endpoints.setPassword, { body }).then(enter),
    signOut: () => serially(() => sessionManager.end({ expired: false })),

    async requestCode(email) {
      if (!(await api.call(endpoints.signInOptions, {})).mailsCodes) {
        throw refuse('no_mail');
      }
      await api.call(endpoints.requestPasswordCode, { body: { email } });
    },

    async signInWithSso(typed) {
      const agencySlug = typed.trim().toLowerCase();
      const answer = await device.browserSignIn.authorize(agencySlug);
      if (answer.outcome === 'authorized') {
        store.dispatch(preferencesChanged({ agencySlug }));
        const body = { code: answer.code, code_verifier: answer.codeVerifier };
        await api.call(endpoints.ssoToken, { body }).then(enter);
      } else if (answer.outcome !== 'cancelled') {
        throw refuse(SSO_CAUSES[answer.outcome]);
      }
    },
  };
}
