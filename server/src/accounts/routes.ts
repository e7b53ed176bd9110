import { endpoints } from '@callmark/contract';
import type { Context } from '../context';
import type { Route } from '../http/route';
import { setPassword, signIn } from './passwords';
import { endSession, refreshSession } from './sessions';

export function accountRoutes(route: Route, { db }: Context): void {
  route(endpoints.login, ({ body }) => signIn(db, body));
  route(endpoints.setPassword, ({ body }) => setPassword(db, body));
  route(endpoints.refresh, ({ body }) => refreshSession(db, body.refreshToken));
  route(endpoints.logout, ({ body }) => endSession(db, body.refreshToken));
}
