import {
  type Cause,
  endpoints,
  type SignInResult,
  wordRefusal,
} from '@callmark/contract';
import pLimit from 'p-limit';
import { otherThan } from '../../device/slots';
import { preferencesChanged } from '../../redux/reducers/preferences';
import { signInShown } from '../../redux/reducers/session';
import { selectOtherAgency, selectSlot } from '../../redux/selectors/agencies';
import { selectLanguage } from '../../redux/selectors/preferences';
import { selectEndedSession } from '../../redux/selectors/session';
import { isRefusal, RefusalError } from '../api/errors';
import type { BodyInput } from '../commands/body-input';
import type { Context } from '../context';
import type { Slots } from '../slots/slots';
import { admit } from './admit';
import type { Logouts } from './logouts';
import type { SessionManager } from './session-manager';

/** Each way of signing in shows a slot whose status is `signed_in`, `not_invited` or `closed`, or rejects. */
export interface SessionCommands {
  /** The refusal `choose_agency` lists `agencies`: call again with one's slug. */
  signIn: (credentials: BodyInput<'login'>) => Promise<void>;
  /** Changes nothing when the person closes the sheet. */
  signInWithSso: (agencySlug: string) => Promise<void>;
  /** Refuses where no mail is set up, which the server's own answer never shows. */
  requestCode: (email: string) => Promise<void>;
  /** Accepts an invitation or resets a password, and signs in. */
  setPassword: (details: BodyInput<'setPassword'>) => Promise<void>;
  /** Leaves this agency, and shows the other if there is one. It works offline, and never rejects. Unsent work waits for its owner's return. */
  signOut: () => Promise<void>;
  /** From `not_invited` or `closed`. */
  backToSignIn: () => void;
}

const SSO_CAUSES = {
  unknown_agency: 'sso_not_set_up',
  failed: 'sso_failed',
} as const;

export function createSession(
  context: Context,
  sessionManager: SessionManager,
  shared: { slots: Slots; logouts: Logouts },
): SessionCommands {
  const { api, device, store } = context;
  const serially = pLimit(1);

  const refuse = (cause: Cause): RefusalError =>
    new RefusalError(wordRefusal(cause, selectLanguage(store.getState())));

  const enter = (result: SignInResult, endedOthers = false): Promise<void> =>
    serially(() => admit(context, shared, result, endedOthers));

  /** The server prefers an open account, so one that the screen says is closed is asked for by name first. */
  function logIn(body: BodyInput<'login'>): Promise<SignInResult> {
    const at = (agency = body.agency): Promise<SignInResult> =>
      api.call(endpoints.login, { body: { ...body, agency } });
    const ended = selectEndedSession(store.getState());
    if (body.agency || ended?.cause !== 'closed' || !ended.agencySlug) {
      return at();
    }
    return at(ended.agencySlug).catch(error =>
      isRefusal(error, 'bad_credentials') ? at() : Promise.reject(error),
    );
  }

  return {
    signIn: body => logIn(body).then(enter),
    setPassword: async body =>
      enter(await api.call(endpoints.setPassword, { body }), true),
    backToSignIn: () => store.dispatch(signInShown()),

    signOut: () =>
      serially(async () => {
        const state = store.getState();
        if (selectOtherAgency(state)) {
          await shared.slots.show(otherThan(selectSlot(state)));
        }
        await sessionManager.end();
      }),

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
