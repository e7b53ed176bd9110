import { endpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { registerDeviceToken } from './device-tokens';
import { markRead } from './mark-read';
import { readNews } from './news';
import { notificationList } from './records';

export function notificationRoutes(route: Route, { db }: Context): void {
  route(endpoints.listNotifications, createList(db, notificationList));
  route(endpoints.getNews, ({ caller }) => readNews(db, caller));
  route(endpoints.readNotifications, ({ caller, body }) =>
    markRead(db, caller, body.ids),
  );
  route(endpoints.registerDeviceToken, ({ caller, body }) =>
    registerDeviceToken(db, caller, body),
  );
}
