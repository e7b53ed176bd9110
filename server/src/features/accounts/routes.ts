import { endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import { languageOf } from '../../platform/http/errors';
import type { Route } from '../../platform/http/route';
import { createBackgroundToken } from './background-tokens';
import { INVITATION_PAGE_POLICY, invitationPage } from './invitation-page';
import { changePassword, setPassword } from './passwords';
import { createRateLimits } from './rate-limits';
import { requestReset } from './reset-request';
import { endSession, refreshSession } from './sessions';
import { signIn } from './sign-in';
import { talentAccounts as accounts } from './talent-accounts';

export function accountRoutes(route: Route, context: Context): void {
  const { db, pool, reserved, admission, mailer } = context;
  const limits = createRateLimits(pool, 'talent');

  route(endpoints.login, ({ body }) => signIn(db, limits, accounts, body));
  // Most check-ins begin with an expired token.
  route(endpoints.refresh, ({ body }) =>
    admission.clockings.run('tokens', () =>
      refreshSession(reserved.db, body.refreshToken),
    ),
  );
  route(endpoints.logout, ({ body }) => endSession(db, body.refreshToken));
  route(endpoints.createBackgroundToken, ({ caller }) =>
    createBackgroundToken(db, caller),
  );
  route(endpoints.signInOptions, async () => ({ mailsCodes: mailer !== null }));
  route(endpoints.requestPasswordCode, ({ body }) =>
    requestReset(context, limits, 'talent', body.email),
  );
  route(endpoints.setPassword, ({ body }) =>
    setPassword(db, limits, accounts, body),
  );
  route(endpoints.changePassword, ({ caller, body }) => {
    const session = { accountId: caller.talentId, sessionId: caller.sessionId };
    return changePassword(db, limits, accounts, session, body);
  });
  route(endpoints.invitationPage, async ({ request, response }) => {
    response
      .set('Content-Security-Policy', INVITATION_PAGE_POLICY)
      .type('html')
      .send(invitationPage(languageOf(request)));
  });
}
