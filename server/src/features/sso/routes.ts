import { endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { beginSignIn, finishSignIn } from './flow';
import { redeemGrant } from './grants';

export function ssoRoutes(route: Route, context: Context): void {
  route(endpoints.ssoAuthorize, async ({ query, response }) =>
    response.redirect(await beginSignIn(context, query)),
  );
  route(endpoints.ssoCallback, async ({ query, request, response }) => {
    const { search } = new URL(request.url, context.settings.PUBLIC_URL);
    response.redirect(await finishSignIn(context, query.state, search));
  });
  route(endpoints.ssoToken, ({ body }) => redeemGrant(context.db, body));
}
