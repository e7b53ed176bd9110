import {
  hasEnded,
  type InboxNotification,
  knownDetails,
  NEWS,
  type Shift,
} from '@callmark/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { createListSelector } from './list-selector';
import { selectNotifications } from './records';
import { selectApplicationByShift, selectCommitments } from './shifts';

export const selectInbox = createSelector([selectNotifications], all =>
  [...all].sort((a, b) => (a.createdAt > b.createdAt ? -1 : 1)),
);

export const selectUnreadIds = createSelector([selectNotifications], all =>
  all.filter(({ read }) => !read).map(({ id }) => id),
);

/** The newest first. */
export const selectUnreadNews = createSelector([selectNotifications], all =>
  all
    .filter(({ read, kind }) => !read && NEWS.kinds.includes(kind))
    .sort((a, b) => (a.createdAt + a.id > b.createdAt + b.id ? -1 : 1))
    .slice(0, NEWS.count),
);

/** What the agency wrote to the crew of one shift, or of a whole event. */
interface CrewMessage extends Pick<
  InboxNotification,
  'id' | 'createdAt' | 'read' | 'shiftId'
> {
  eventId: string | null;
  body: string;
}

function messageIn(notification: InboxNotification): CrewMessage | undefined {
  const details = knownDetails(notification);
  return details?.kind === 'message'
    ? { ...notification, eventId: details.eventId, body: details.body }
    : undefined;
}

const selectMessages = createSelector(
  [
    createListSelector([selectInbox], all =>
      all.filter(({ kind }) => kind === 'message'),
    ),
  ],
  all => all.flatMap(each => messageIn(each) ?? []),
);

/** The newest first. An event's messages show on those of its shifts that the person is booked on. */
export const selectMessagesOfShift = createSelector(
  [
    selectMessages,
    selectApplicationByShift,
    (_state: RootState, shift: Shift) => shift,
  ],
  (messages, applications, { id, eventId }) => {
    const inCrew = eventId !== null && applications[id]?.status === 'booked';
    return messages.filter(
      message =>
        message.shiftId === id || (inCrew && message.eventId === eventId),
    );
  },
);

/** A message to an event's crew is about the person's next shift there, or else their last. */
export function selectShiftIdOfNotification(
  state: RootState,
  notification: InboxNotification,
  now: number,
): string | null {
  const eventId = messageIn(notification)?.eventId;
  const atEvent = selectCommitments(state).booked.filter(
    shift => eventId && shift.eventId === eventId,
  );
  const shift = atEvent.find(each => !hasEnded(each, now)) ?? atEvent.at(-1);
  return shift?.id ?? notification.shiftId;
}
