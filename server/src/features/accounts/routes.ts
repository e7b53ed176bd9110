import { endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { changePassword, setPassword } from './passwords';
import { createRateLimits } from './rate-limits';
import { requestReset } from './reset-request';
import { endSession, refreshSession } from './sessions';
import { signIn } from './sign-in';

export function accountRoutes(route: Route, context: Context): void {
  const { db, pool, mailer } = context;
  const limits = createRateLimits(pool);

  route(endpoints.login, ({ body }) => signIn(db, limits, body));
  route(endpoints.refresh, ({ body }) => refreshSession(db, body.refreshToken));
  route(endpoints.logout, ({ body }) => endSession(db, body.refreshToken));
  route(endpoints.signInOptions, async () => ({ mailsCodes: mailer !== null }));
  route(endpoints.requestPasswordCode, ({ body }) =>
    requestReset(context, limits, body.email),
  );
  route(endpoints.setPassword, ({ body }) => setPassword(db, limits, body));
  route(endpoints.changePassword, ({ caller, body }) =>
    changePassword(db, limits, caller, body),
  );
}
