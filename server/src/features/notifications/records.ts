import { type InboxNotification, notificationSchema } from '@callmark/contract';
import { jsonOf } from '../../platform/db/json';
import type { ListSpec } from '../../platform/lists/spec';
import { notifications } from './tables';

export const notificationJson = jsonOf(notifications, notificationSchema);

export const notificationList: ListSpec<InboxNotification> = {
  table: notifications,
  json: notificationJson,
};
