import { type StaffAccount, staffEndpoints } from '@callmark/contract';
import type { Request, Response } from 'express';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createStaffCookie } from '../../platform/http/staff-cookie';
import { Refusal } from '../../platform/refusal';
import type { Accounts } from '../accounts/accounts';
import {
  changePassword,
  requirePassword,
  setPassword,
} from '../accounts/passwords';
import { createRateLimits } from '../accounts/rate-limits';
import { requestReset } from '../accounts/reset-request';
import { signIn } from '../accounts/sign-in';
import {
  checkAuthenticator,
  confirmAuthenticator,
  removeAuthenticator,
  startAuthenticator,
} from './authenticator';
import { editOwnDetails } from './manage';
import { readStaffAccount } from './records';
import {
  endStaffSession,
  endStaffSessionsOf,
  type StaffSession,
  startStaffSession,
} from './sessions';

/** A staff member's own session and account. */
export function staffAccountRoutes(route: Route, context: Context): void {
  const { db, pool, settings } = context;
  const limits = createRateLimits(pool, 'staff');
  const cookie = createStaffCookie(settings);
  const accounts: Accounts<StaffSession> = {
    kind: 'staff',
    checkSecondFactor: (id, totp) =>
      checkAuthenticator(context, limits, id, totp),
    startSession: startStaffSession,
    endSessions: endStaffSessionsOf,
    answerClosed() {
      throw new Refusal('account_closed');
    },
  };

  async function withCookie(
    { request, response }: { request: Request; response: Response },
    startSession: () => Promise<StaffSession>,
  ): Promise<StaffAccount> {
    cookie.refuseOtherSites(request);
    const { token, account } = await startSession();
    cookie.set(response, token);
    return account;
  }

  route(staffEndpoints.login, call =>
    withCookie(call, () => signIn(db, limits, accounts, call.body)),
  );
  route(staffEndpoints.setPassword, call =>
    withCookie(call, () => setPassword(db, limits, accounts, call.body)),
  );
  route(staffEndpoints.requestPasswordCode, ({ body }) =>
    requestReset(context, limits, 'staff', body.email),
  );
  route(staffEndpoints.logout, async ({ request, response }) => {
    const token = cookie.read(request);
    if (token) {
      await endStaffSession(db, token);
      cookie.clear(response);
    }
  });

  route(staffEndpoints.getMe, ({ caller }) =>
    readStaffAccount(db, caller.staffId),
  );
  route(staffEndpoints.editMe, ({ caller, body }) =>
    editOwnDetails(db, caller, body),
  );
  route(staffEndpoints.changePassword, ({ caller, body }) => {
    const session = { accountId: caller.staffId, sessionId: caller.sessionId };
    return changePassword(db, limits, accounts, session, body);
  });

  route(staffEndpoints.startAuthenticator, ({ caller }) =>
    startAuthenticator(context, caller),
  );
  route(staffEndpoints.confirmAuthenticator, ({ caller, body }) =>
    confirmAuthenticator(context, caller, body.totp),
  );
  route(staffEndpoints.removeAuthenticator, async ({ caller, body }) => {
    await requirePassword(db, limits, 'staff', caller.staffId, [body.password]);
    return removeAuthenticator(db, caller);
  });
}
