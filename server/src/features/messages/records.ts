import { type Message, messageSchema } from '@callmark/contract';
import { sql } from 'drizzle-orm';
import { jsonArray, jsonObject, jsonOf } from '../../platform/db/json';
import { type ListSpec, matching } from '../../platform/lists/spec';
import { IS_MESSAGE, notifications } from '../notifications/tables';
import { shifts } from '../shifts/tables';
import { talent } from '../talent/tables';
import { messages } from './tables';

const recipients = jsonArray(
  jsonObject({
    talentId: talent.id,
    name: sql`trim(${talent.firstName} || ' ' || ${talent.lastName})`,
    read: notifications.read,
  }),
  sql`from ${notifications} join ${talent} on ${talent.id} = ${notifications.talentId}
    where ${IS_MESSAGE} and ${notifications.recordId} = ${messages.id}
    order by ${talent.searchText}`,
);

const EVENT_ID = sql.placeholder('eventId');

export const messageList: ListSpec<Message> = {
  table: messages,
  json: jsonOf(messages, messageSchema, { recipients }),
  filters: {
    ...matching(messages, 'shiftId'),
    eventId: sql`${messages.eventId} = ${EVENT_ID} or ${messages.shiftId} = any(array(
      select ${shifts.id} from ${shifts} where ${shifts.eventId} = ${EVENT_ID}))`,
  },
};
