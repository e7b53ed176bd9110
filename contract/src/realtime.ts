import * as z from 'zod';
import {
  type InboxNotification,
  notificationSchema,
} from './schemas/notification';

export const REALTIME = {
  path: '/realtime',
  /** Each side sends a ping this often, and hangs up on a silence of two. */
  heartbeatMs: 25_000,
  /** The close code for a token that is refused or a session that has ended. */
  unauthenticated: 4401,
} as const;

const pingSchema = z.object({ type: z.literal('ping') });

export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  pingSchema,
]);
export type AppMessage = z.infer<typeof appMessageSchema>;

const eventSchema = z.object({
  type: z.enum(['booked', 'shift_changed', 'shift_cancelled', 'review_done']),
  shiftId: z.string().nullable(),
  notification: notificationSchema,
});
export type RealtimeEvent = z.infer<typeof eventSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /** `/sync` has something new for this person. */
  z.object({ type: z.literal('changed') }),
  pingSchema,
  eventSchema,
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

export function eventFor(notification: InboxNotification): RealtimeEvent {
  const own = eventSchema.shape.type.safeParse(notification.kind);
  return {
    type: own.data ?? 'review_done',
    shiftId: notification.shiftId,
    notification,
  };
}

/** New shifts are announced to everyone at once, and each phone has its own turn to fetch them. */
export function callsForSync({ notification }: RealtimeEvent): boolean {
  return notification.kind !== 'new_shifts';
}
