import { endpoints } from '@callmark/contract';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { registerDeviceToken } from './device-tokens';
import { notificationList } from './records';
import { notifications } from './tables';

export function notificationRoutes(route: Route, { db }: Context): void {
  route(endpoints.listNotifications, createList(db, notificationList));
  route(endpoints.readNotifications, async ({ caller, body }) => {
    await db
      .update(notifications)
      .set({ read: true })
      .where(
        and(
          eq(notifications.talentId, caller.talentId),
          inArray(notifications.id, body.ids),
          not(notifications.read),
        ),
      );
  });
  route(endpoints.registerDeviceToken, ({ caller, body }) =>
    registerDeviceToken(db, caller, body),
  );
}
