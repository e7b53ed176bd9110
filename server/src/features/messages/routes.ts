import { agencyEndpoints } from '@callmark/contract';
import type { Context } from '../../platform/context';
import type { Route } from '../../platform/http/route';
import { createList } from '../../platform/lists/list';
import { messageList } from './records';
import { sendMessage } from './send-message';

export function messageRoutes(route: Route, { db }: Context): void {
  route(agencyEndpoints.listMessages, createList(db, messageList));
  route(agencyEndpoints.sendMessage, ({ caller, body }) =>
    sendMessage(db, caller, body),
  );
}
